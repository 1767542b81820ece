import { useCallback } from 'react';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecord, type LoadState } from '../../../shared/sync/useRecords';
import { useStoreSelector } from '../../../shared/utils/useStore';
import type { WebDocument } from '../services/documents';

export interface WebDocumentState {
  document?: WebDocument;
  /** True once it is known that the web system deleted the document. */
  isUnavailable: boolean;
  loadState: LoadState;
}

/** Returns the cached document. One that the snapshot lacks is read into the cache. */
export function useWebDocument(id: string | null | undefined): WebDocumentState {
  const { api, cache } = useUserServices();
  const { siteId } = useSite();
  const document = useRecord('webDocument', id);
  const isDeleted = useStoreSelector(
    cache.observeRecords(siteId, 'webDocument'),
    () => !!id && cache.isDeleted(siteId, 'webDocument', id),
  );
  const missingId = document || isDeleted ? undefined : id;

  const fetchDocument = useCallback(async () => {
    try {
      return missingId
        ? [await api.get('/web-documents/{id}', { params: { id: missingId }, query: { siteId } })]
        : [];
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        return [];
      }
      throw error;
    }
  }, [api, missingId, siteId]);
  const loadState = useFetchedRecords('webDocument', missingId ? fetchDocument : null);

  return { document, isUnavailable: !!id && !document && loadState.isLoaded, loadState };
}
