import { useMemo } from 'react';
import { useRecords } from '../../../shared/sync/useRecords';
import { useNow } from '../../../shared/sync/useServerTime';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import { getOnSiteUserIds } from '../services/shifts';

/** Workers with an open shift, night shifts included, or a refused check-in that awaits review. */
export function useOnSiteUserIds(): ReadonlySet<string> {
  const records = useRecords('attendance');
  const scans = useRecords('refusedScan');
  const now = useNow(MINUTE_MS);
  return useMemo(() => getOnSiteUserIds(records, scans, now), [records, scans, now]);
}
