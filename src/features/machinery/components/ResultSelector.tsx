import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radius, spacing, tones, type Tone } from '../../../shared/theme';
import type { ItemResult } from '../services/drafts';

export const RESULT_STYLES: Record<ItemResult, { tone: Tone; icon: IconName }> = {
  pass: { tone: 'success', icon: 'check' },
  fail: { tone: 'danger', icon: 'x' },
  na: { tone: 'neutral', icon: 'minus' },
};
const RESULTS: ItemResult[] = ['pass', 'fail', 'na'];

interface Props {
  label: string;
  value: ItemResult | null;
  onChange(result: ItemResult): void;
}

export function ResultSelector({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('machinery');
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {RESULTS.map(result => {
        const { tone, icon } = RESULT_STYLES[result];
        const { accent } = tones[tone];
        const isSelected = result === value;
        const color = isSelected ? colors.onDark : colors.textSecondary;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={t(`results.${result}`)}
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[styles.option, isSelected && { backgroundColor: accent, borderColor: accent }]}
          >
            <Icon name={icon} size={18} color={color} />
            <ThemedText variant="rowTitle" color={color}>
              {t(`results.${result}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
});
