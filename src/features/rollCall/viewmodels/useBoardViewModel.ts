import { useMemo, useState } from 'react';
import { useToast } from '../../../shared/components/Toast';
import { translateError } from '../../../shared/i18n/errorMessages';
import { useApi } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { getSiteDate } from '../../../shared/utils/siteTime';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { useListLabel } from '../../lists';
import {
  buildBoardItems,
  type BoardFilter,
  type BoardItem,
  type BoardQuery,
} from '../services/boardItems';
import type { RollCall } from '../services/rollCalls';
import { countGroups, type EntryStatus, type Group, type Person } from '../services/roster';
import { useRollCallActions } from './useRollCallActions';
import { useRoster } from './useRollCalls';

interface BoardViewModel {
  items: BoardItem[];
  counts: Record<Group, number>;
  loadState: LoadState;
  query: BoardQuery;
  setFilter(filter: BoardFilter): void;
  setSearchText(searchText: string): void;
  markPerson(person: Person, status: EntryStatus): void;
  endRollCall(): Promise<void>;
}

function createQuery(filter: BoardFilter): BoardQuery {
  return { filter, searchText: '', retainedUserIds: new Set() };
}

function useEntryLoadState({ id, endedAt }: RollCall): LoadState {
  const api = useApi();
  const today = useToday();
  const isOutsideSnapshot = endedAt !== null && isBeforeSnapshot(getSiteDate(endedAt), today);
  const fetchEntries = useMemo(
    () =>
      isOutsideSnapshot
        ? async () => (await api.get('/roll-calls/{id}/entries', { params: { id } })).items
        : null,
    [api, id, isOutsideSnapshot],
  );
  return useFetchedRecords('rollCallEntry', fetchEntries);
}

export function useBoardViewModel(rollCall: RollCall): BoardViewModel {
  const showToast = useToast();
  const actions = useRollCallActions();
  const roster = useRoster(rollCall);
  const getCrewLabel = useListLabel('crews');
  const [query, setQuery] = useState(() =>
    createQuery(rollCall.record?.result?.missingCount === 0 ? 'safe' : 'missing'),
  );
  const matchesSearch = useSearchMatcher(query.searchText);

  return {
    items: buildBoardItems(roster, query, matchesSearch, getCrewLabel),
    counts: countGroups(roster),
    loadState: useEntryLoadState(rollCall),
    query,
    setFilter: filter => setQuery(createQuery(filter)),
    setSearchText: searchText => setQuery(current => ({ ...current, searchText })),
    markPerson({ userId }, status) {
      setQuery(current => ({
        ...current,
        retainedUserIds: new Set([...current.retainedUserIds, userId]),
      }));
      actions
        .markMember(rollCall, userId, status)
        .catch((error: unknown) => showToast(translateError(error), 'error'));
    },
    endRollCall: () => actions.endRollCall(rollCall),
  };
}
