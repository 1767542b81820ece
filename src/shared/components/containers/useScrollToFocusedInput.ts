import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '../../theme';

/**
 * Returns props for the `ScrollView`. When the keyboard's padding shrinks a scroll view, Android
 * keeps the focused input visible and iOS does not.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const minimumTop = top + height + spacing.lg - viewport.current.height;
      if (minimumTop > viewport.current.top) {
        scrollRef.current?.scrollTo({ y: minimumTop });
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // An input of another screen cannot be measured against this content, and is ignored.
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
      }
    });
    return () => subscription.remove();
  }, [contentRef, scrollRef]);

  return {
    onLayout: event => void (viewport.current.height = event.nativeEvent.layout.height),
    onScroll: event => void (viewport.current.top = event.nativeEvent.contentOffset.y),
    scrollEventThrottle: 100,
  };
}
