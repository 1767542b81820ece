import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { useSignedInState, useSite, useUserServices } from '../../session/SessionContext';
import { useAllQueuedWrites } from '../../sync/useQueue';
import { useToday } from '../../sync/useServerTime';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/siteTime';
import { useStoreSelector } from '../../utils/useStore';
import { Notice } from '../Notice';

/** A write that is accepted sooner than this never shows the banner. */
const PENDING_DISPLAY_DELAY_MS = 700;

function useIsPendingShown(hasPendingWrites: boolean, isOffline: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!hasPendingWrites) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_DISPLAY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [hasPendingWrites]);
  return hasPendingWrites && (isOffline || hasDelayElapsed);
}

function SiteSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const writes = useAllQueuedWrites();
  const feedState = useUserServices().feed.observeState(useSite().siteId);
  const staleSince = useStoreSelector(
    feedState,
    ({ errorCode, position }) => errorCode && position?.syncedAt,
  );
  const refusedCount = writes.filter(write => write.refusalCode).length;
  const pendingCount = writes.length - refusedCount;
  const isPendingShown = useIsPendingShown(pendingCount > 0, !!staleSince);
  const action = { label: t('view'), onPress: () => navigation.navigate('Queue') };

  if (!isPendingShown && refusedCount === 0 && !staleSince) {
    return null;
  }
  return (
    <View style={styles.banner}>
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={`${t('notAccepted')} · ${refusedCount}`}
          action={action}
        />
      )}
      {isPendingShown && (
        <Notice
          tone="warning"
          icon="cloud-off"
          text={`${t('pendingSync')} · ${pendingCount}`}
          action={action}
        />
      )}
      {!isPendingShown && staleSince && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          text={t('offlineSince', { time: formatDateTime(staleSince, today) })}
        />
      )}
    </View>
  );
}

/** Refused and pending writes, or the age of the cache when the server cannot be reached. */
export function SyncBanner(): ReactNode {
  return useSignedInState()?.membership ? <SiteSyncBanner /> : null;
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
