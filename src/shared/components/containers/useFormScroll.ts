import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from '../../theme';

interface Bounds {
  top: number;
  bottom: number;
}

interface FormScroll {
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  /** The value of `InvalidFieldsContext`. */
  invalidFields: Set<View>;
}

/** Resolves to no bounds when `view` is not inside `content`, as for an input of another screen. */
function measureBounds(view: Pick<View, 'measureLayout'>, content: View): Promise<Bounds[]> {
  return new Promise(resolve =>
    view.measureLayout(
      content,
      (_left, top, _width, height) => resolve([{ top, bottom: top + height }]),
      () => resolve([]),
    ),
  );
}

async function scrollToOffset(scrollView: ScrollView | null, y: number): Promise<void> {
  const isReduceMotionEnabled = await AccessibilityInfo.isReduceMotionEnabled();
  scrollView?.scrollTo({ y, animated: !isReduceMotionEnabled });
}

/** Scrolls to the first invalid field when `invalidSubmitCount` changes, and to a covered input. */
export function useFormScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
  invalidSubmitCount: number,
): FormScroll {
  const viewport = useRef({ top: 0, height: 0 });
  const [invalidFields] = useState(() => new Set<View>());

  useEffect(() => {
    async function scrollToInvalidField(content: View): Promise<void> {
      const bounds = await Promise.all(
        [...invalidFields].map(view => measureBounds(view, content)),
      );
      const [field] = bounds.flat().sort((first, second) => first.top - second.top);
      if (field) {
        // The error is a field's last line, so a field taller than the viewport shows its bottom.
        const minimumTop = field.bottom + spacing.lg - viewport.current.height;
        await scrollToOffset(scrollRef.current, Math.max(0, field.top - spacing.xxxl, minimumTop));
      }
    }
    if (contentRef.current) {
      void scrollToInvalidField(contentRef.current);
    }
  }, [contentRef, invalidFields, invalidSubmitCount, scrollRef]);

  useEffect(() => {
    // When the keyboard shrinks a scroll view, Android keeps the focused input visible itself.
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', async () => {
      const input = TextInput.State.currentlyFocusedInput();
      const content = contentRef.current;
      const [field] = input && content ? await measureBounds(input, content) : [];
      const minimumTop = field ? field.bottom + spacing.lg - viewport.current.height : 0;
      if (field && minimumTop > viewport.current.top) {
        await scrollToOffset(scrollRef.current, minimumTop);
      }
    });
    return () => subscription.remove();
  }, [contentRef, scrollRef]);

  return {
    invalidFields,
    scrollProps: {
      onLayout: event => void (viewport.current.height = event.nativeEvent.layout.height),
      onScroll: event => void (viewport.current.top = event.nativeEvent.contentOffset.y),
      scrollEventThrottle: 100,
    },
  };
}
