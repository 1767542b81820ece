import { useMemo, useState } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import type { DailyWork } from '../services/works';
import { useDailyWorks } from './useDailyWorks';

interface DailyWorksViewModel {
  today: string;
  date: string;
  selectDate(date: string): void;
  works: DailyWork[];
  loadState: LoadState;
}

export function useDailyWorksViewModel(): DailyWorksViewModel {
  const api = useApi();
  const { siteId } = useSite();
  const today = useToday();
  const [pastDate, setPastDate] = useState<string>();
  const date = pastDate ?? today;

  const fetchOlderWorks = useMemo(
    () =>
      isBeforeSnapshot(date, today)
        ? async () => (await api.get('/daily-works', { query: { siteId, date } })).items
        : null,
    [api, siteId, date, today],
  );

  return {
    today,
    date,
    selectDate: newDate => setPastDate(newDate < today ? newDate : undefined),
    works: useDailyWorks(date),
    loadState: useFetchedRecords('dailyWork', fetchOlderWorks),
  };
}
