import { useMemo } from 'react';
import { fetchIfExists } from '../../../shared/api/fetchIfExists';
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
export function useWebDocument(id: string): WebDocumentState {
  const { api, cache } = useUserServices();
  const { siteId } = useSite();
  const document = useRecord('webDocument', id);
  const isDeleted = useStoreSelector(cache.observeRecords(siteId, 'webDocument'), () =>
    cache.isDeleted(siteId, 'webDocument', id),
  );
  const missingId = document || isDeleted ? undefined : id;

  const fetchDocument = useMemo(
    () =>
      missingId
        ? () =>
            fetchIfExists(() =>
              api.get('/web-documents/{id}', { params: { id: missingId }, query: { siteId } }),
            )
        : null,
    [api, missingId, siteId],
  );
  const loadState = useFetchedRecords('webDocument', fetchDocument);

  return { document, isUnavailable: !document && loadState.isLoaded, loadState };
}
