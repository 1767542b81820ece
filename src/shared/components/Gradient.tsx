import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../theme';

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export const Gradient = memo(function Gradient({
  name,
}: {
  name: keyof typeof gradients;
}): ReactNode {
  const id = useId().replace(/\W/g, '');
  const { stops, direction } = gradients[name];
  return (
    <View style={[styles.fill, { backgroundColor: stops[0] }]} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2={direction === 'diagonal' ? '1' : '0'} y2="1">
            {stops.map((color, index) => (
              <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
