import { useCallback, useMemo, useState } from 'react';
import type { RecordOf } from '../../../shared/api/types';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { groupBy } from '../../../shared/utils/collections';
import { useDailyWorks } from '../../dailyWorks';
import { findWorkLog, useSignatureRequests, type SignedDocument } from '../../signatures';
import { countSignedAttendees, selectDocuments } from '../services/progress';

interface SignedDocumentsViewModel {
  date: string;
  setDate(date: string): void;
  documents: SignedDocument[];
  worksWithoutLog: RecordOf<'dailyWork'>[];
  getSignedCount(document: SignedDocument): number;
  loadState: LoadState;
}

export function useSignedDocumentsViewModel(): SignedDocumentsViewModel {
  const { api, cache } = useUserServices();
  const { siteId } = useSite();
  const today = useToday();
  const [chosenDate, setDate] = useState<string>();
  const date = chosenDate ?? today;
  const allDocuments = useRecords('signedDocument');
  const requests = useSignatureRequests();
  const works = useDailyWorks(date);
  const requestsByDocumentId = useMemo(
    () => groupBy(requests, request => request.docId),
    [requests],
  );
  const fetchDocuments = useCallback(async () => {
    const query = { siteId, date };
    const [documents, dateRequests] = await Promise.all([
      api.get('/signed-documents', { query }),
      api.get('/signature-requests', { query }),
    ]);
    await cache.saveRecords('signatureRequest', dateRequests.items);
    return documents.items;
  }, [api, cache, date, siteId]);

  return {
    date,
    setDate,
    documents: selectDocuments(allDocuments, date, today),
    worksWithoutLog:
      date === today ? works.filter(work => !findWorkLog(allDocuments, work.id)) : [],
    getSignedCount: document =>
      countSignedAttendees(document, requestsByDocumentId.get(document.id) ?? []),
    loadState: useFetchedRecords(
      'signedDocument',
      isBeforeSnapshot(date, today) ? fetchDocuments : null,
    ),
  };
}
