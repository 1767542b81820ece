import i18next from 'i18next';
import { useState } from 'react';
import type { IconName } from '../../../shared/components/Icon';
import type { Feature, QueuedWritePresenter } from '../../../shared/feature/feature';
import { useFeatures } from '../../../shared/feature/Slot';
import { openDestination } from '../../../shared/navigation/openDestination';
import { useStackNavigation, type Destination } from '../../../shared/navigation/routes';
import { useAccount, useSite, useUserServices } from '../../../shared/session/SessionContext';
import type { QueuedPath, QueuedWrite, QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { useAllQueuedWrites } from '../../../shared/sync/useQueue';
import { useFeedState } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';

export interface QueueItem {
  write: QueuedWrite;
  icon: IconName;
  title: string;
  detail?: string;
  /** Set for a write to a site other than the current one. */
  siteName?: string;
  correction?: Destination;
}

interface QueueViewModel {
  /** Refused writes first. */
  items: QueueItem[];
  hasPendingWrites: boolean;
  /** The last attempt to reach the server failed. */
  isDisconnected: boolean;
  /** The write whose dismissal awaits confirmation. */
  dismissedId?: string;
  setDismissedId(id: string | undefined): void;
  dismissWrite(id: string): Promise<void>;
  resendWrite(id: string): Promise<void>;
  openCorrection(destination: Destination): void;
  retryNow(): Promise<void>;
}

function toQueueItem(features: Feature[], currentSiteId: string, write: QueuedWrite): QueueItem {
  const presenter = features
    .map(
      feature =>
        feature.queuedWrites?.[write.path as QueuedPath] as QueuedWritePresenter | undefined,
    )
    .find(Boolean);
  if (!presenter) {
    return { write, icon: 'file', title: i18next.t('queue:unknownWrite') };
  }
  const typedWrite = write as QueuedWriteOf<QueuedPath>;
  const isCorrectable = write.refusalCode && write.siteId === currentSiteId;
  const correction = isCorrectable ? presenter.getCorrectionDestination?.(typedWrite) : undefined;
  return { write, icon: presenter.icon, ...presenter.describeWrite(typedWrite), correction };
}

export function useQueueViewModel(): QueueViewModel {
  const features = useFeatures();
  const navigation = useStackNavigation();
  const { queue } = useUserServices();
  const { siteId } = useSite();
  const otherSites = useAccount().memberships.filter(membership => membership.siteId !== siteId);
  const { errorCode, reload } = useFeedState();
  const writes = useAllQueuedWrites();
  const [dismissedId, setDismissedId] = useState<string>();
  return {
    items: sortBy(writes, write => (write.refusalCode ? 0 : 1)).map(write => ({
      ...toQueueItem(features, siteId, write),
      siteName: otherSites.find(site => site.siteId === write.siteId)?.siteName,
    })),
    isDisconnected: errorCode !== undefined,
    hasPendingWrites: writes.some(write => !write.refusalCode),
    dismissedId,
    setDismissedId,
    dismissWrite: id => queue.dismissWrite(id),
    resendWrite: id => queue.resendWrite(id),
    openCorrection: destination => openDestination(navigation, destination),
    retryNow: reload,
  };
}
