import { useMemo, useState } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import {
  buildDocumentList,
  type DocumentFilter,
  type DocumentListItem,
} from '../services/documentList';

export interface WebDocumentsViewModel {
  today: string;
  items: DocumentListItem[];
  hasDocuments: boolean;
  filter: DocumentFilter;
  updateFilter(changes: Partial<DocumentFilter>): void;
  loadState: LoadState;
}

export function useWebDocumentsViewModel(): WebDocumentsViewModel {
  const api = useApi();
  const { siteId } = useSite();
  const today = useToday();
  const documents = useRecords('webDocument');
  const [filter, setFilter] = useState<DocumentFilter>({ searchText: '', kind: null, date: null });
  const { date } = filter;
  const matchesSearch = useSearchMatcher(filter.searchText);

  const fetchOlderDocuments = useMemo(
    () =>
      date && isBeforeSnapshot(date, today)
        ? async () => (await api.get('/web-documents', { query: { siteId, date } })).items
        : null,
    [api, siteId, date, today],
  );

  return {
    today,
    items: useMemo(
      () => buildDocumentList(documents, filter, matchesSearch, today),
      [documents, filter, matchesSearch, today],
    ),
    hasDocuments: documents.length > 0,
    filter,
    updateFilter: changes => setFilter(current => ({ ...current, ...changes })),
    loadState: useFetchedRecords('webDocument', fetchOlderDocuments),
  };
}
