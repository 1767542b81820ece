import { useMemo } from 'react';
import { useRecords } from '../../../shared/sync/useRecords';
import { selectWorksOfDate, type DailyWork } from '../services/works';

/** The cached works of `date`, in the order of their registration. */
export function useDailyWorks(date: string): DailyWork[] {
  const works = useRecords('dailyWork');
  return useMemo(() => selectWorksOfDate(works, date), [works, date]);
}
