import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { CountTile } from '../../../shared/components/CountTile';
import { Pill } from '../../../shared/components/Pill';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { SummaryCount } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { colors, radius, spacing } from '../../../shared/theme';
import { useTodayCounts } from '../viewmodels/useAttendanceData';

export function AttendanceSummary(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const { workerCount, checkedInCount } = useTodayCounts();
  return (
    <>
      <View style={styles.line}>
        <ThemedText color={colors.onDarkSecondary} style={styles.count}>
          <ThemedText variant="figure" color={colors.onDark}>
            {checkedInCount}
          </ThemedText>
          {` ${t('summary.checkedInOf', { total: workerCount })}`}
        </ThemedText>
        <Button
          label={t('siteCode.title')}
          icon="maximize"
          variant="light"
          size="compact"
          style={styles.button}
          onPress={() => navigation.navigate('SiteCode')}
        />
      </View>
      <ProgressBar value={checkedInCount} max={workerCount} label={t('siteCode.checkedIn')} />
    </>
  );
}

export function FlaggedCount(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  return (
    <SummaryCount
      count={useTodayCounts().flaggedCount}
      label={t('summary.flagged')}
      tone="danger"
      onPress={() => navigation.navigate('AttendanceBoard', { filter: 'flagged' })}
    />
  );
}

export function AttendanceTile(): ReactNode {
  const { t } = useTranslation('attendance');
  const navigation = useStackNavigation();
  const { checkedInCount, flaggedCount } = useTodayCounts();
  return (
    <CountTile
      icon="users"
      count={checkedInCount}
      label={t('board.title')}
      badge={flaggedCount > 0 && <Pill tone="danger" icon="flag" label={String(flaggedCount)} />}
      onPress={() => navigation.navigate('AttendanceBoard')}
    />
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The ratio lets the button grow only when it has a line to itself.
  count: { flexGrow: 1000, lineHeight: 40 },
  button: { flexGrow: 1, borderRadius: radius.pill },
});
