import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing } from '../../../shared/theme';
import { countAnswers, type InspectionDraft } from '../services/drafts';

export function ChecklistProgress({ draft }: { draft: InspectionDraft }): ReactNode {
  const { t } = useTranslation('machinery');
  const answered = countAnswers(draft);
  const total = draft.items.length;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar value={answered} max={total} label={t('answered')} color={colors.onDarkInfo} />
      </View>
      <ThemedText variant="secondary" color={colors.onDarkSecondary}>
        {t('progress', { answered, total })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
