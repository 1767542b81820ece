import { useCallback, useState } from 'react';
import { useDraft } from '../../../shared/forms/useDraft';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { isOpenOrRecent } from '../../../shared/sync/isOpenOrRecent';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { type FindingItem, type FindingStatus } from '../services/findingItems';
import { NEW_FINDING_DRAFT } from '../services/findingValues';
import { useFindings } from './useFindings';

export type FindingFilter = FindingStatus | 'all';

interface FindingsViewModel {
  items: FindingItem[];
  counts: Record<FindingFilter, number>;
  loadState: LoadState;
  today: string;
  hasDraft: boolean;
  /** Null shows the open findings and those of the last 7 days. */
  date: string | null;
  setDate(date: string | null): void;
  filter: FindingFilter;
  setFilter(filter: FindingFilter): void;
  searchText: string;
  setSearchText(text: string): void;
}

export function useFindingsViewModel(): FindingsViewModel {
  const api = useApi();
  const { siteId } = useSite();
  const today = useToday();
  const [draft] = useDraft(NEW_FINDING_DRAFT);
  const [date, setDate] = useState<string | null>(null);
  const [filter, setFilter] = useState<FindingFilter>('all');
  const [searchText, setSearchText] = useState('');
  const matchesSearch = useSearchMatcher(searchText);
  const shownDate = date ?? today;
  const fetchFindings = useCallback(
    async () => (await api.get('/findings', { query: { siteId, date: shownDate } })).items,
    [api, siteId, shownDate],
  );
  const loadState = useFetchedRecords(
    'finding',
    isBeforeSnapshot(shownDate, today) ? fetchFindings : null,
  );

  const findings = useFindings().filter(item =>
    date ? item.date === date : isOpenOrRecent(item.resolvedAt, today),
  );
  const openCount = findings.filter(item => item.status === 'open').length;
  return {
    items: findings.filter(
      ({ status, hazard, location }) =>
        (filter === 'all' || status === filter) && matchesSearch([hazard, location]),
    ),
    counts: { all: findings.length, open: openCount, resolved: findings.length - openCount },
    loadState,
    today,
    hasDraft: draft !== undefined,
    date,
    setDate,
    filter,
    setFilter,
    searchText,
    setSearchText,
  };
}
