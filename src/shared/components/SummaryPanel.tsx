import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, useTextColumnStyle } from '../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** The translucent panel inside a navy header. */
export function SummaryPanel({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

interface SummaryCountProps {
  count: number;
  label: string;
  /** The colour of a count above 0. */
  tone: 'danger' | 'warning';
  onPress(): void;
}

export function SummaryCount({ count, label, tone, onPress }: SummaryCountProps): ReactNode {
  const columnStyle = useTextColumnStyle(72);
  const toneColor = tone === 'danger' ? colors.onDarkDanger : colors.onDarkWarning;
  return (
    <Touchable aria-label={`${label} ${count}`} onPress={() => onPress()} style={columnStyle}>
      <ThemedText variant="header" color={count > 0 ? toneColor : colors.onDark}>
        {count}
      </ThemedText>
      <ThemedText variant="secondary" color={colors.onDarkSecondary}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.onDarkBorder,
    backgroundColor: colors.onDarkFill,
  },
});
