import { getSiteDate } from '../../../shared/utils/siteTime';
import { isCheckInInReview, isShiftOpen } from './shifts';
import type { Attendance, AttendanceStatus, HealthFlag, Member, RefusedScan } from './types';

export interface AttendanceData {
  records: readonly Attendance[];
  flags: readonly HealthFlag[];
  scans: readonly RefusedScan[];
}

export interface WorkerDay {
  member: Member;
  name: string;
  status: AttendanceStatus;
  /** On today's date, this can be a night shift that began yesterday. */
  record?: Attendance;
  flags: HealthFlag[];
  scans: RefusedScan[];
}

function findNightShift(records: readonly Attendance[], now: Date): Attendance | undefined {
  const today = getSiteDate(now);
  return records.find(
    record =>
      isShiftOpen(record, now) ||
      (record.checkOutCorrectedAt !== null && getSiteDate(record.checkOutCorrectedAt) === today),
  );
}

function getStatus(
  record: Attendance | undefined,
  { records, scans }: Omit<AttendanceData, 'flags'>,
  now: Date,
): AttendanceStatus {
  if (record && !record.checkOutAt) {
    const isLatest = records.every(({ date }) => date <= record.date);
    return isLatest && isShiftOpen(record, now) ? 'onSite' : 'noCheckOut';
  }
  const openScans = scans.filter(scan => scan.status === 'open');
  if (record) {
    return openScans.some(scan => isCheckInInReview(scan, now)) ? 'inReview' : 'left';
  }
  return openScans.length > 0 ? 'inReview' : 'notArrived';
}

/** `data` holds only the rows of `member`, of any date. */
export function buildWorkerDay(
  member: Member,
  data: AttendanceData,
  date: string,
  now: Date,
): WorkerDay {
  const isToday = date === getSiteDate(now);
  const record =
    data.records.find(candidate => candidate.date === date) ??
    (isToday ? findNightShift(data.records, now) : undefined);
  const isOnDay = (event: HealthFlag | RefusedScan): boolean =>
    event.date === date || event.date === record?.date || getSiteDate(event.correctedAt) === date;
  const flags = data.flags.filter(isOnDay);
  const scans = data.scans.filter(
    scan => isOnDay(scan) || (isToday && isCheckInInReview(scan, now)),
  );
  return {
    member,
    name: member.name || (record ?? flags[0] ?? scans[0])?.workerName || '',
    status: getStatus(record, { records: data.records, scans }, now),
    record,
    flags,
    scans,
  };
}

/** Cached records keep their identity until they change, so references are enough. */
export function isSameWorkerDay(first: WorkerDay, second: WorkerDay): boolean {
  const hasSameItems = (a: object[], b: object[]): boolean =>
    a.length === b.length && a.every((item, index) => item === b[index]);
  return (
    first.member === second.member &&
    first.record === second.record &&
    first.status === second.status &&
    hasSameItems(first.flags, second.flags) &&
    hasSameItems(first.scans, second.scans)
  );
}
