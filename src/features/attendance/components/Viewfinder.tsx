import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../shared/theme';

const CORNERS_PATH =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

/** Four corners over the camera's picture. The scanner reads the whole picture. */
export function Viewfinder({
  isBusy,
  hasError,
}: {
  isBusy: boolean;
  hasError: boolean;
}): ReactNode {
  const restingColor = hasError ? colors.onDarkDanger : colors.onDark;
  return (
    <View style={styles.frame} aria-hidden>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={isBusy ? colors.onDarkSuccess : restingColor}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isBusy && <ActivityIndicator size="large" color={colors.onDark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 260,
    height: 260,
    maxHeight: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
