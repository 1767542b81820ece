import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { groupOpenScans, type ScanGroup } from '../services/scanGroups';
import type { RefusedScan } from '../services/types';

type Decision = 'accept' | 'reject';

export function useOpenScanGroups(): ScanGroup[] {
  return groupOpenScans(useRecords('refusedScan'));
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
