import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { groupBy, sortBy } from '../../../shared/utils/collections';
import type { RefusedScan } from '../services/types';

type Decision = 'accept' | 'reject';

export interface ScanGroup extends Pick<RefusedScan, 'userId' | 'workerName' | 'date'> {
  /** Oldest first, so that a check-in is accepted before its check-out. */
  scans: RefusedScan[];
}

/** The open scans by worker and date, newest date first. */
export function useOpenScanGroups(): ScanGroup[] {
  const openScans = sortBy(
    useRecords('refusedScan').filter(scan => scan.status === 'open'),
    scan => Date.parse(scan.correctedAt),
  );
  const groups = [...groupBy(openScans, scan => `${scan.userId} ${scan.date}`).values()].flatMap(
    scans =>
      scans
        .slice(0, 1)
        .map(({ userId, workerName, date }) => ({ userId, workerName, date, scans })),
  );
  return sortBy(groups, group => group.date, 'desc');
}

interface ScanDecision {
  /** The decision that awaits confirmation. */
  decision?: Decision;
  setDecision(decision: Decision | undefined): void;
  submitDecision(decision: Decision): Promise<void>;
}

export function useScanDecision({ id, siteId }: RefusedScan): ScanDecision {
  const { t } = useTranslation('attendance');
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const [decision, setDecision] = useState<Decision>();
  return {
    decision,
    setDecision,
    async submitDecision(confirmed) {
      const scan = await api.post(`/refused-scans/{id}/${confirmed}`, { params: { id } });
      await cache.saveRecords('refusedScan', [scan]);
      showToast(t(`review.statuses.${scan.status}`));
      // Accepting also changes the attendance record.
      await feed.pullSite(siteId);
    },
  };
}
