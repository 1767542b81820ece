import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radius } from '../theme';
import { Gradient } from './Gradient';

/** The white hard hat on a blue disc. */
export function BrandMark({ size = 88 }: { size?: number }): ReactNode {
  return (
    <View style={[styles.disc, { width: size, height: size }]} aria-hidden>
      <Gradient name="mark" />
      <View>
        <Svg width={size} height={size} viewBox="0 0 88 88" fill={colors.onDark}>
          <Path d="M25 52c0-10 4.5-17.5 12-21v13h3V29.5a3.5 3.5 0 0 1 3.5-3.5h1a3.5 3.5 0 0 1 3.5 3.5V44h3V31c7.5 3.5 12 11 12 21z" />
          <Rect x="20" y="54.5" width="48" height="7" rx="3.5" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, overflow: 'hidden' },
});
