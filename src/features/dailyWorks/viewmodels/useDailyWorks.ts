import { useCallback, useMemo } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { selectWorksOfDate, type DailyWork } from '../services/works';

/** The cached works of `date`, in the order of their registration. */
export function useDailyWorks(date: string): DailyWork[] {
  const works = useRecords('dailyWork');
  return useMemo(() => selectWorksOfDate(works, date), [works, date]);
}

/** Reads the works of `date` into the cache when it is before the snapshot. */
export function useDailyWorksLoadState(date: string): LoadState {
  const api = useApi();
  const { siteId } = useSite();
  const today = useToday();
  const fetchWorks = useCallback(
    async () => (await api.get('/daily-works', { query: { siteId, date } })).items,
    [api, date, siteId],
  );
  return useFetchedRecords('dailyWork', isBeforeSnapshot(date, today) ? fetchWorks : null);
}
