import { useCallback, useMemo, useState } from 'react';
import type { SelectOption } from '../../../shared/forms/SelectField';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useRecords, type LoadState } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { sortBy } from '../../../shared/utils/collections';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { useListLabel } from '../../lists';
import { matchesFilter, sortBoard, type BoardFilter } from '../services/board';
import type { WorkerDay } from '../services/workerDay';
import { useBoard, useDateLoadState } from './useAttendanceData';

const PERMANENT_FILTERS: BoardFilter[] = ['all', 'flagged', 'onSite', 'notArrived', 'left'];
const FILTERS: BoardFilter[] = [...PERMANENT_FILTERS, 'inReview', 'noCheckOut'];

interface BoardCriteria {
  searchText: string;
  filter: BoardFilter;
  crew: string | null;
}

export const NO_CRITERIA: BoardCriteria = { searchText: '', filter: 'all', crew: null };

export interface BoardViewModel {
  date: string;
  today: string;
  days: WorkerDay[];
  hasWorkers: boolean;
  hasOpenScans: boolean;
  loadState: LoadState;
  criteria: BoardCriteria;
  filterCounts: { filter: BoardFilter; count: number }[];
  /** From the members, who keep a crew's name after the site's list changes. */
  crews: SelectOption[];
  updateCriteria(changes: Partial<BoardCriteria>): void;
  selectCrew(crew: string | null): void;
  selectDate(date: string): void;
  openWorkerDay(userId: string): void;
}

export function useBoardViewModel(initialFilter: BoardFilter = 'all'): BoardViewModel {
  const navigation = useStackNavigation();
  const today = useToday();
  const getCrewLabel = useListLabel('crews');
  // Null follows today across midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);
  const [criteria, setCriteria] = useState({ ...NO_CRITERIA, filter: initialFilter });
  const date = pastDate ?? today;
  const loadState = useDateLoadState(date);
  const allDays = useBoard(date);
  const sortedDays = useMemo(() => sortBoard(allDays, date), [allDays, date]);

  const matchesSearch = useSearchMatcher(criteria.searchText);
  // Before a date is loaded, every worker would wrongly read as not arrived.
  const searchedDays = (loadState.isLoaded ? sortedDays : []).filter(
    ({ name, member: { crew } }) =>
      (!criteria.crew || crew === criteria.crew) &&
      matchesSearch([name, crew, crew && getCrewLabel(crew)]),
  );
  const filterCounts = FILTERS.map(filter => ({
    filter,
    count: searchedDays.filter(day => matchesFilter(day, filter)).length,
  })).filter(
    ({ filter, count }) =>
      count > 0 || filter === criteria.filter || PERMANENT_FILTERS.includes(filter),
  );

  // The selected crew stays listed after its last member leaves it, so the filter stays visible.
  const crewNames = new Set(
    [criteria.crew, ...allDays.map(day => day.member.crew)].filter(crew => crew !== null),
  );

  return {
    date,
    today,
    days: searchedDays.filter(day => matchesFilter(day, criteria.filter)),
    hasWorkers: allDays.length > 0,
    hasOpenScans: useRecords('refusedScan').some(scan => scan.status === 'open'),
    loadState,
    criteria,
    filterCounts,
    crews: sortBy(
      [...crewNames].map(value => ({ value, label: getCrewLabel(value) })),
      crew => crew.label,
    ),
    updateCriteria: changes => setCriteria(current => ({ ...current, ...changes })),
    selectCrew: useCallback(crew => setCriteria(current => ({ ...current, crew })), []),
    selectDate: newDate => setPastDate(newDate < today ? newDate : null),
    openWorkerDay: useCallback(
      userId => navigation.navigate('WorkerDay', { userId, date }),
      [navigation, date],
    ),
  };
}
