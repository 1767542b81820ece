import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';
import { useIsKeyboardVisible } from '../utils/useIsKeyboardVisible';

/** Pads for the keyboard, because an edge-to-edge Android window is not resized, like one on iOS. */
export function KeyboardPaddingView(props: ViewProps): ReactNode {
  const isKeyboardVisible = useIsKeyboardVisible();
  // Android's `keyboardDidHide` reports a `screenY` without the system bars, so
  // `KeyboardAvoidingView` would keep their height as padding after the keyboard closes.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;
  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...props} />;
}
