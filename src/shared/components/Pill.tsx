import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** A full-width strip inside a card, as for a flag on the board. */
  isStrip?: boolean;
}

export function Pill({ label, tone, icon, isStrip }: Props): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.pill, isStrip && styles.strip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <ThemedText variant={isStrip ? 'label' : 'pill'} color={text} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  strip: { borderRadius: radius.small, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
