import { useCallback, useMemo } from 'react';
import { fetchIfExists } from '../../../shared/api/fetchIfExists';
import { useApi, useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecord, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import type { SignedDocument } from '../services/documents';
import { hasEveryAttendee, type SignatureRequest } from '../services/signatureRequests';
import { useSignatureRequests } from './useSignatureRequests';

interface SignedDocumentState {
  document?: SignedDocument;
  /** For a worker, only their own. Until `loadState` is loaded, signed ones may be missing. */
  requests: SignatureRequest[];
  loadState: LoadState;
}

/** A document from the cache. One that the feed does not cover is fetched with its requests and notes. */
export function useSignedDocument(id: string): SignedDocumentState {
  const api = useApi();
  const { cache } = useUserServices();
  const document = useRecord('signedDocument', id);
  const allRequests = useSignatureRequests();
  const today = useToday();
  const { role } = useSite();
  const requests = useMemo(
    () => allRequests.filter(request => request.docId === id),
    [allRequests, id],
  );

  const fetchDocument = useCallback(
    () =>
      fetchIfExists(async () => {
        const params = { id };
        const [fetched, fetchedRequests, notes] = await Promise.all([
          api.get('/signed-documents/{id}', { params }),
          api.get('/signed-documents/{id}/signature-requests', { params }),
          api.get('/signed-documents/{id}/notes', { params }),
        ]);
        await cache.saveRecords('signatureRequest', fetchedRequests.items);
        await cache.saveRecords('documentNote', notes.items);
        return fetched;
      }),
    [api, cache, id],
  );
  const isCoveredByFeed =
    document !== undefined &&
    !isBeforeSnapshot(document.date, today) &&
    (role === 'worker' || hasEveryAttendee(document, requests));
  const loadState = useFetchedRecords('signedDocument', isCoveredByFeed ? null : fetchDocument);
  return { document, requests, loadState };
}
