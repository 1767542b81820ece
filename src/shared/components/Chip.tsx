import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** `checkbox` where several chips can be selected. Default: `radio`. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <ThemedText variant="label" color={isSelected ? colors.onDark : colors.text}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

/** Chips that wrap, for the choices of a form. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

interface FilterChipProps extends Omit<ChipProps, 'onPress'> {
  value: string | null;
  onChange(value: string | null): void;
}

/** Memoized, because a site can have dozens of crews beside a search field. */
const FilterChip = memo(function FilterChip({
  value,
  onChange,
  ...chip
}: FilterChipProps): ReactNode {
  return <Chip {...chip} onPress={() => onChange(value)} />;
});

interface FilterChipsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One scrolling line of filters. It extends over the screen's side padding. */
export function FilterChips<Value extends string | null>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {options.map(option => (
        <FilterChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          value={option.value}
          onChange={onChange}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
