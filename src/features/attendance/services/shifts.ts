import { HOUR_MS } from '../../../shared/utils/siteTime';
import type { Attendance, RefusedScan } from './types';

/** The server closes no record that began earlier than this before the check-out. */
const MAX_SHIFT_DURATION_MS = 20 * HOUR_MS;

/** Converts a time on the phone's clock to the server's. */
export function correctTime(deviceTime: string, clockOffsetMs: number): Date {
  return new Date(Date.parse(deviceTime) + clockOffsetMs);
}

function isWithinShiftDuration(instant: string, now: Date): boolean {
  return now.getTime() - Date.parse(instant) <= MAX_SHIFT_DURATION_MS;
}

/** True while a check-out would close `record`, provided that it is the worker's latest. */
export function isShiftOpen(
  record: Pick<Attendance, 'checkOutAt' | 'shiftStartedAt'>,
  now: Date,
): boolean {
  return !record.checkOutAt && isWithinShiftDuration(record.shiftStartedAt, now);
}

export function isCheckInInReview(scan: RefusedScan, now: Date): boolean {
  return (
    scan.status === 'open' &&
    scan.direction === 'checkIn' &&
    isWithinShiftDuration(scan.correctedAt, now)
  );
}

export function listOpenShifts(records: readonly Attendance[], now: Date): Attendance[] {
  const latestByUserId = new Map<string, Attendance>();
  for (const record of records) {
    if (record.date > (latestByUserId.get(record.userId)?.date ?? '')) {
      latestByUserId.set(record.userId, record);
    }
  }
  return [...latestByUserId.values()].filter(record => isShiftOpen(record, now));
}

/** Workers with an open shift, night shifts included, or a refused check-in that awaits review. */
export function getOnSiteUserIds(
  records: readonly Attendance[],
  scans: readonly RefusedScan[],
  now: Date,
): Set<string> {
  const scansInReview = scans.filter(scan => isCheckInInReview(scan, now));
  return new Set([...listOpenShifts(records, now), ...scansInReview].map(({ userId }) => userId));
}

/** The open records that no scan can close any more. */
export function listMissedCheckOuts(records: readonly Attendance[], now: Date): Attendance[] {
  const openShifts = new Set(listOpenShifts(records, now));
  return records.filter(record => !record.checkOutAt && !openShifts.has(record));
}
