import { useState } from 'react';
import { type LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import type { DailyWork } from '../services/works';
import { useDailyWorks, useDailyWorksLoadState } from './useDailyWorks';

interface DailyWorksViewModel {
  today: string;
  date: string;
  selectDate(date: string): void;
  works: DailyWork[];
  loadState: LoadState;
}

export function useDailyWorksViewModel(): DailyWorksViewModel {
  const today = useToday();
  const [pastDate, setPastDate] = useState<string>();
  const date = pastDate ?? today;

  return {
    today,
    date,
    selectDate: newDate => setPastDate(newDate < today ? newDate : undefined),
    works: useDailyWorks(date),
    loadState: useDailyWorksLoadState(date),
  };
}
