import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Slot } from '../../../shared/feature/Slot';
import { useSite } from '../../../shared/session/SessionContext';
import { useFeedState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { spacing } from '../../../shared/theme';
import { formatDate } from '../../../shared/utils/siteTime';
import { HomeFrame } from './HomeFrame';

export function AdminHome(): ReactNode {
  // Re-renders the date when the language changes.
  useTranslation();
  const { siteName } = useSite();
  const today = useToday();
  // Before the first sync, a count of 0 would say that nothing is wrong.
  const summary = useFeedState().isLoaded && (
    <>
      <Slot name="adminSummary" />
      <View style={styles.counts}>
        <Slot name="adminCounts" />
      </View>
    </>
  );
  return (
    <HomeFrame
      overline={formatDate(today, 'long')}
      title={siteName}
      settingsIcon="settings"
      summary={summary}
    >
      <Slot name="adminBanners" />
      <Slot name="adminSections" />
      <View style={styles.tiles}>
        <Slot name="adminTiles" />
        <Slot name="adminSecondaryTiles" />
      </View>
      <Slot name="adminLinks" />
    </HomeFrame>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
