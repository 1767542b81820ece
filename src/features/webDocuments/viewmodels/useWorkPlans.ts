import { useMemo } from 'react';
import { useRecords } from '../../../shared/sync/useRecords';
import { selectDocumentsOfDate, type WebDocument } from '../services/documents';

/** The cached work plans that are valid on `date`. */
export function useWorkPlans(date: string): WebDocument[] {
  const documents = useRecords('webDocument');
  return useMemo(
    () => selectDocumentsOfDate(documents, date).filter(({ kind }) => kind === 'workPlan'),
    [documents, date],
  );
}
