import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DarkScreen } from '../../../shared/components/containers/DarkScreen';
import { SummaryPanel } from '../../../shared/components/SummaryPanel';
import { ThemedText } from '../../../shared/components/ThemedText';
import { useScreenWakeLock } from '../../../shared/device/useScreenWakeLock';
import { useSite } from '../../../shared/session/SessionContext';
import { colors, spacing } from '../../../shared/theme';
import { SiteCodeCard } from '../components/SiteCodeCard';
import { useTodayCounts } from '../viewmodels/useAttendanceData';

/** Workers look at this screen, so it shows no name and no flag. */
export function SiteCodeScreen(): ReactNode {
  const { t } = useTranslation('attendance');
  const { siteName } = useSite();
  const { checkedInCount, workerCount } = useTodayCounts();
  useScreenWakeLock();
  return (
    <DarkScreen header={{ title: t('siteCode.title') }}>
      <View>
        <ThemedText variant="title" color={colors.onDark} align="center">
          {siteName}
        </ThemedText>
        <ThemedText color={colors.onDarkSecondary} align="center">
          {t('siteCode.instruction')}
        </ThemedText>
      </View>
      <SiteCodeCard />
      <SummaryPanel>
        <View style={styles.count}>
          <ThemedText color={colors.onDarkSecondary}>{t('siteCode.checkedIn')}</ThemedText>
          <ThemedText variant="title" color={colors.onDark}>
            {`${checkedInCount} / ${workerCount}`}
          </ThemedText>
        </View>
      </SummaryPanel>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
