import { useMemo } from 'react';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { selectDocumentsOfDate, type WebDocument } from '../services/documents';

/** Today's documents, those of the registered works first. */
export function useTodayDocuments(): WebDocument[] {
  const today = useToday();
  const documents = useRecords('webDocument');
  const works = useRecords('dailyWork');
  return useMemo(() => {
    const workPlanIds = works.filter(work => work.date === today).map(work => work.workPlanId);
    return selectDocumentsOfDate(documents, today, workPlanIds);
  }, [documents, works, today]);
}
