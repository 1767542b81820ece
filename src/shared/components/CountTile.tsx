import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, useTextColumnStyle } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ThemedText } from './ThemedText';

interface Props {
  icon: IconName;
  count: number;
  label: string;
  /** A `Pill`. */
  badge?: ReactNode;
  onPress(): void;
}

/** Half of a row in Admin home's tile grid. */
export function CountTile({ icon, count, label, badge, onPress }: Props): ReactNode {
  const columnStyle = useTextColumnStyle(130);
  return (
    <Card onPress={onPress} style={[styles.tile, columnStyle]}>
      <View style={styles.corner} />
      <View style={styles.top}>
        <IconBadge icon={icon} isSolid size={36} />
        {badge}
      </View>
      <View>
        <ThemedText variant="title">{count}</ThemedText>
        <ThemedText variant="label" color={colors.textSecondary}>
          {label}
        </ThemedText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, padding: 14 },
  corner: {
    position: 'absolute',
    right: -48,
    bottom: -48,
    width: 96,
    height: 96,
    borderRadius: radius.pill,
    backgroundColor: colors.actionTint,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
