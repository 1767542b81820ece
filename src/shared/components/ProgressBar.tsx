import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../theme';

interface Props {
  value: number;
  max: number;
  label: string;
  color?: string;
  /** Default: a navy background. */
  isOnLight?: boolean;
}

export function ProgressBar({
  value,
  max,
  label,
  color = colors.onDarkSuccess,
  isOnLight,
}: Props): ReactNode {
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={[styles.track, { backgroundColor: isOnLight ? colors.border : colors.onDarkBorder }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill },
});
