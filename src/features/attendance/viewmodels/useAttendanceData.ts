import { useCallback, useMemo } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, useRecords, type LoadState } from '../../../shared/sync/useRecords';
import {
  isBeforeSnapshot,
  useNow,
  useServerClock,
  useToday,
} from '../../../shared/sync/useServerTime';
import { memoizeLast } from '../../../shared/utils/memoizeLast';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import { buildBoard, countBoard, type BoardCounts } from '../services/board';
import type { Attendance, HealthFlag, Member, RefusedScan } from '../services/types';
import type { AttendanceData, WorkerDay } from '../services/workerDay';

export function useAttendanceData(): AttendanceData {
  const records = useRecords('attendance');
  const flags = useRecords('healthFlag');
  const scans = useRecords('refusedScan');
  return useMemo(() => ({ records, flags, scans }), [records, flags, scans]);
}

/** Server-corrected time to the minute, which is never on an earlier date than `useToday`. */
export function useCurrentTime(): Date {
  const getNow = useServerClock();
  const tick = useNow(MINUTE_MS);
  const today = useToday();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `tick` and `today` say when to read the clock again.
  return useMemo(() => getNow(), [getNow, tick, today]);
}

/** Reads a date that is older than the snapshot into the cache. */
export function useDateLoadState(date: string): LoadState {
  const api = useApi();
  const { siteId } = useSite();
  const isOld = isBeforeSnapshot(date, useToday());
  const input = useMemo(() => ({ query: { siteId, date } }), [siteId, date]);
  const fetchRecords = useCallback(
    async () => (await api.get('/attendance', input)).items,
    [api, input],
  );
  const fetchFlags = useCallback(
    async () => (await api.get('/health-flags', input)).items,
    [api, input],
  );
  const fetchScans = useCallback(
    async () => (await api.get('/refused-scans', input)).items,
    [api, input],
  );
  const states = [
    useFetchedRecords('attendance', isOld ? fetchRecords : null),
    useFetchedRecords('healthFlag', isOld ? fetchFlags : null),
    useFetchedRecords('refusedScan', isOld ? fetchScans : null),
  ];
  return {
    isLoaded: states.every(state => state.isLoaded),
    errorCode: states.find(state => state.errorCode)?.errorCode,
    async reload() {
      await Promise.all(states.map(state => state.reload()));
    },
  };
}

/** Admin home's counts stay mounted under the board. One check-in builds one board for them all. */
const buildSharedBoard = memoizeLast(
  (
    members: readonly Member[],
    records: readonly Attendance[],
    flags: readonly HealthFlag[],
    scans: readonly RefusedScan[],
    date: string,
    epochMinute: number,
  ) => buildBoard(members, { records, flags, scans }, date, new Date(epochMinute * MINUTE_MS)),
);

export function useBoard(date: string): WorkerDay[] {
  const members = useRecords('member');
  const { records, flags, scans } = useAttendanceData();
  const epochMinute = Math.floor(useCurrentTime().getTime() / MINUTE_MS);
  return useMemo(
    () => buildSharedBoard(members, records, flags, scans, date, epochMinute),
    [members, records, flags, scans, date, epochMinute],
  );
}

export function useTodayCounts(): BoardCounts {
  const days = useBoard(useToday());
  return useMemo(() => countBoard(days), [days]);
}
