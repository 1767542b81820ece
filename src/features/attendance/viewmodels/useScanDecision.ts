import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import type { ScanSeries } from '../services/scanGroups';
import type { RefusedScan } from '../services/types';

type Decision = 'accept' | 'reject';

interface ScanDecision {
  /** The decision that awaits confirmation. */
  decision?: Decision;
  setDecision(decision: Decision | undefined): void;
  submitDecision(decision: Decision): Promise<void>;
}

export function useScanDecision(series: ScanSeries): ScanDecision {
  const { t } = useTranslation('attendance');
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const [decision, setDecision] = useState<Decision>();
  return {
    decision,
    setDecision,
    async submitDecision(confirmed) {
      const closedScans: RefusedScan[] = [];
      // In order, because the first accepted scan sets the record's time.
      for (const { id } of series) {
        closedScans.push(await api.post(`/refused-scans/{id}/${confirmed}`, { params: { id } }));
      }
      await cache.saveRecords('refusedScan', closedScans);
      showToast(t(`review.statuses.${confirmed}ed`));
      // Accepting also changes the attendance record.
      await feed.pullSite(siteId);
    },
  };
}
