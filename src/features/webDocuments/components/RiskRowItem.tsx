import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../shared/api/types';
import { Pill } from '../../../shared/components/Pill';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, radius, spacing, tones } from '../../../shared/theme';
import { isHighRisk } from '../services/documents';

const MEDIUM_RISK_LEVEL = 3;

interface Props {
  row: Omit<Schemas['RiskRow'], 'id'>;
  isKey?: boolean;
  /** Shows two lines of the control. Default: all of it, at the item's full width. */
  isSummary?: boolean;
  /** Default: a row of a `RowGroup`. `card` stands alone, as an item of a virtualized list. */
  variant?: 'row' | 'card';
}

function getLevelColors(level: number): { text: string; fill: string } {
  if (isHighRisk({ level })) {
    return { text: colors.onDark, fill: colors.danger };
  }
  return level === MEDIUM_RISK_LEVEL ? tones.warning : tones.neutral;
}

export const RiskRowItem = memo(function RiskRowItem({
  row: { level, hazard, control },
  isKey,
  isSummary,
  variant = 'row',
}: Props): ReactNode {
  const { t } = useTranslation('webDocuments');
  const { text, fill } = getLevelColors(level);
  return (
    <View style={[styles.item, styles[variant]]}>
      <View style={styles.heading}>
        <View
          accessible
          role="img"
          aria-label={t('level', { level })}
          style={[styles.level, { backgroundColor: fill }]}
        >
          <ThemedText variant="rowTitle" color={text}>
            {level}
          </ThemedText>
        </View>
        <View style={styles.text}>
          <View style={styles.title}>
            <ThemedText variant="rowTitle" style={styles.hazard}>
              {hazard}
            </ThemedText>
            {isKey && <Pill tone="danger" label={t('key')} />}
          </View>
          {isSummary && control !== '' && (
            <ThemedText variant="secondary" numberOfLines={2}>
              {control}
            </ThemedText>
          )}
        </View>
      </View>
      {!isSummary &&
        control
          .split('\n')
          .filter(Boolean)
          .map((paragraph, index) => <ThemedText key={index}>{paragraph}</ThemedText>)}
    </View>
  );
});

const styles = StyleSheet.create({
  item: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderColor: colors.border,
  },
  row: { borderTopWidth: 1 },
  card: { borderWidth: 1, borderRadius: radius.card, backgroundColor: colors.card },
  heading: { flexDirection: 'row', gap: spacing.md },
  level: {
    alignSelf: 'flex-start',
    minWidth: 36,
    minHeight: 36,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  hazard: { flexShrink: 1 },
});
