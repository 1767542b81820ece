import { useMemo, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface Zoom {
  gesture: ComposedGesture;
  scale: Animated.Value;
  offset: Animated.ValueXY;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Pinch, double tap and drag. A horizontal drag with no zoom calls `onSwipe`. */
export function useZoomGesture(onSwipe: (direction: 1 | -1) => void): Zoom {
  const { width, height } = useWindowDimensions();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const transform = useRef({ factor: 1, x: 0, y: 0 });

  const gesture = useMemo(() => {
    function updateTransform(scaleChange: number, changeX = 0, changeY = 0): void {
      const factor = clampValue(transform.current.factor * scaleChange, 1, MAX_SCALE);
      const overflow = (factor - 1) / 2;
      const x = clampValue(transform.current.x + changeX, -width * overflow, width * overflow);
      const y = clampValue(transform.current.y + changeY, -height * overflow, height * overflow);
      transform.current = { factor, x, y };
      scale.setValue(factor);
      offset.setValue({ x, y });
    }

    return Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(event => updateTransform(event.scaleChange)),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onStart(() => updateTransform(transform.current.factor > 1 ? 0 : DOUBLE_TAP_SCALE)),
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onChange(event => updateTransform(1, event.changeX, event.changeY))
        .onEnd(({ translationX }, isCompleted) => {
          if (
            isCompleted &&
            transform.current.factor === 1 &&
            Math.abs(translationX) > SWIPE_DISTANCE
          ) {
            onSwipe(translationX < 0 ? 1 : -1);
          }
        }),
    );
  }, [height, offset, onSwipe, scale, width]);

  return { gesture, scale, offset };
}
