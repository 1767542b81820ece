import { groupBy, sortBy } from '../../../shared/utils/collections';
import { addDays, getSiteDate } from '../../../shared/utils/siteTime';
import { getLicenseStatus } from '../../credentials';
import type { AttendanceStatus, Member } from './types';
import { buildWorkerDay, type AttendanceData, type WorkerDay } from './workerDay';

export type BoardFilter = 'all' | 'flagged' | AttendanceStatus;

export interface BoardCounts {
  workerCount: number;
  checkedInCount: number;
  flaggedCount: number;
}

function isWorkerOnDate({ role, joinedAt, removedAt }: Member, date: string): boolean {
  return (
    role === 'worker' &&
    getSiteDate(joinedAt) <= date &&
    (!removedAt || getSiteDate(removedAt) > date)
  );
}

/** One row per worker of `date`, and per former worker who has anything recorded on it. */
export function buildBoard(
  members: readonly Member[],
  data: AttendanceData,
  date: string,
  now: Date,
): WorkerDay[] {
  const previousDate = addDays(date, -1);
  const groupByUser = <Row extends { userId: string; date: string }>(
    rows: readonly Row[],
  ): Map<string, Row[]> =>
    groupBy(
      rows.filter(row => row.date >= previousDate),
      row => row.userId,
    );
  const records = groupByUser(data.records);
  const flags = groupByUser(data.flags);
  const scans = groupByUser(data.scans);
  return members
    .map(member => {
      const memberData = {
        records: records.get(member.userId) ?? [],
        flags: flags.get(member.userId) ?? [],
        scans: scans.get(member.userId) ?? [],
      };
      return buildWorkerDay(member, memberData, date, now);
    })
    .filter(
      day =>
        day.status !== 'notArrived' || day.flags.length > 0 || isWorkerOnDate(day.member, date),
    );
}

export function matchesFilter(day: WorkerDay, filter: BoardFilter): boolean {
  return filter === 'all' || (filter === 'flagged' ? day.flags.length > 0 : day.status === filter);
}

export function countBoard(days: WorkerDay[]): BoardCounts {
  return {
    workerCount: days.length,
    checkedInCount: days.filter(day => day.record).length,
    flaggedCount: days.filter(day => matchesFilter(day, 'flagged')).length,
  };
}

/** The colour of a row's strip; undefined for a row that needs no attention. */
export function getAttentionTone(day: WorkerDay, date: string): 'danger' | 'warning' | undefined {
  if (day.flags.length > 0) {
    return 'danger';
  }
  const hasOpenScan = day.scans.some(scan => scan.status === 'open');
  return hasOpenScan || getLicenseStatus(day.member, date) === 'expired' ? 'warning' : undefined;
}

/** By attention, then by name, so that an ordinary check-in moves no row. */
export function sortBoard(days: WorkerDay[], date: string): WorkerDay[] {
  const ranks = { danger: 0, warning: 1, none: 2 };
  return sortBy(
    days,
    day =>
      `${ranks[getAttentionTone(day, date) ?? 'none']}${day.name.toLowerCase()} ${day.member.id}`,
  );
}
