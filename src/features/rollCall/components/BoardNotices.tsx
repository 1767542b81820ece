import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Notice } from '../../../shared/components/Notice';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useNow } from '../../../shared/sync/useServerTime';
import { formatDateTime, getSiteDate, MINUTE_MS, SECOND_MS } from '../../../shared/utils/siteTime';
import { useStoreSelector } from '../../../shared/utils/useStore';
import type { RollCall, RollCallKind } from '../services/rollCalls';
import { StartDialog } from './StartDialog';

const AGE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** A sync can hang for 20 s before it fails, so an unsent start also counts as being offline. */
function ListAgeNotice({ isStartQueued }: { isStartQueued: boolean }): ReactNode {
  const { t } = useTranslation('rollCall');
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const syncedAt = useStoreSelector(
    useUserServices().feed.observeState(useSite().siteId),
    ({ errorCode, position }) => (errorCode || isStartQueued ? position?.syncedAt : undefined),
  );
  if (!syncedAt) {
    return null;
  }
  const time = formatDateTime(syncedAt, getSiteDate(now));
  const minutes = Math.max(0, Math.floor((now.getTime() - Date.parse(syncedAt)) / MINUTE_MS));
  return <Notice tone="neutral" icon="clock" text={t('board.listAge', { time, minutes })} />;
}

/** Says who has been alerted to an open roll call, and how old the list is. */
export function BoardNotices({ rollCall }: { rollCall: RollCall }): ReactNode {
  const { t } = useTranslation('rollCall');
  const navigation = useStackNavigation();
  const [dialogKind, setDialogKind] = useState<RollCallKind>();
  const { kind, record, queuedStart } = rollCall;
  const isAlarmDelivered = !!record?.workersAlertedAt && record.kind === kind;
  return (
    <>
      {!isAlarmDelivered && queuedStart && (
        <Banner
          tone="danger"
          icon="bell-off"
          title={t('board.notAlertedTitle')}
          message={t('board.notAlertedMessage')}
        />
      )}
      {!isAlarmDelivered && !queuedStart && (
        <Notice
          tone="danger"
          icon="bell-off"
          text={t('board.workersNotAlerted')}
          action={{ label: t('board.alertNow'), onPress: () => setDialogKind(kind) }}
        />
      )}
      {kind === 'drill' && (
        <Notice
          tone="info"
          icon="info"
          text={t('board.drillNotice')}
          action={{ label: t('board.makeReal'), onPress: () => setDialogKind('real') }}
        />
      )}
      <ListAgeNotice isStartQueued={queuedStart !== undefined} />
      {dialogKind && (
        <StartDialog
          kind={dialogKind}
          openRollCall={rollCall}
          onStarted={rollCallId => navigation.setParams({ rollCallId })}
          onClose={() => setDialogKind(undefined)}
        />
      )}
    </>
  );
}
