import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { SummaryPanel } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { colors, spacing } from '../../../shared/theme';
import { GROUP_STYLES, type Group } from '../services/roster';

type Counts = Record<Group, number>;

/** People whose presence is unknown count only once they answer or are marked. */
export function getProgress(counts: Counts): { safeCount: number; total: number } {
  return { safeCount: counts.safe, total: counts.safe + counts.missing + counts.needsHelp };
}

export function BoardSummary({ counts, isOpen }: { counts: Counts; isOpen: boolean }): ReactNode {
  const { t } = useTranslation('rollCall');
  const progress = getProgress(counts);
  return (
    <SummaryPanel>
      <View style={styles.line}>
        <ThemedText color={colors.onDarkSecondary} style={styles.text}>
          <ThemedText variant="title" color={colors.onDark}>
            {progress.safeCount}
          </ThemedText>{' '}
          {t('board.safeOfTotal', progress)}
        </ThemedText>
        {counts.needsHelp > 0 && (
          <Pill {...GROUP_STYLES.needsHelp} label={`${t('group.needsHelp')} ${counts.needsHelp}`} />
        )}
        {!isOpen && <Pill tone="neutral" icon="flag" label={t('ended')} />}
      </View>
      <ProgressBar
        value={progress.safeCount}
        max={progress.total}
        label={t('board.progress', progress)}
      />
    </SummaryPanel>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1 },
});
