import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, spacing, useTextColumnStyle } from '../../../shared/theme';
import type { BoardFilter } from '../services/boardItems';

const FILTERS: BoardFilter[] = ['missing', 'unknown', 'safe'];

interface Props {
  counts: Record<BoardFilter, number>;
  /** Null during a search, which covers every group. */
  value: BoardFilter | null;
  onChange(value: BoardFilter): void;
}

/** Equal columns keep every count on screen, and a changing count moves nothing. */
export function GroupFilters({ counts, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('rollCall');
  const columnStyle = useTextColumnStyle(80);
  return (
    <View style={styles.row}>
      {FILTERS.map(filter => {
        const isSelected = filter === value;
        const label = t(`group.${filter}`);
        const color = isSelected ? colors.onDark : colors.text;
        return (
          <Touchable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label} ${counts[filter]}`}
            onPress={() => onChange(filter)}
            style={[styles.filter, columnStyle, isSelected && styles.selected]}
          >
            <ThemedText variant="header" color={color}>
              {counts[filter]}
            </ThemedText>
            <ThemedText variant="pill" color={color} align="center">
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  filter: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
