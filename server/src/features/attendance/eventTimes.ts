import { MAX_PLAUSIBLE_AGE_MS } from '../../http/actionTime.js';
import { correctDeviceTime, type MemberWrite } from '../../http/writeRoute.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/siteTime.js';
import { findValidWindow, getQrWindow, QR_WINDOW_MS, type QrKey } from './qrPayloads.js';
import type { AttendanceRow } from './tables.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SYNC_DELAY_MS = 10 * MINUTE_MS;
/** Covers the ordinary clock error of a client that sends no `X-Device-Time`. */
const FUTURE_TOLERANCE_MS = 5 * SECOND_MS;

export interface EventTimes {
  /** On the phone's clock. */
  occurredAt: Date;
  /** The same instant on the server's clock. */
  correctedAt: Date;
  receivedAt: Date;
  isSyncedLate: boolean;
  isClockSkewed: boolean;
}

function isPlausibleTime(instant: Date, now: Date): boolean {
  const ageMs = now.getTime() - instant.getTime();
  return ageMs >= -FUTURE_TOLERANCE_MS && ageMs <= MAX_PLAUSIBLE_AGE_MS;
}

function isReceivedLate(window: number, now: Date): boolean {
  return now.getTime() - window * QR_WINDOW_MS > MAX_SYNC_DELAY_MS;
}

/** An implausible time is replaced by the receipt time, so that the event is on today's board. */
export function getEventTimes(write: MemberWrite, occurredAt: string): EventTimes {
  const claimedAt = correctDeviceTime(write, occurredAt);
  const isPlausible = isPlausibleTime(claimedAt, write.now);
  const correctedAt = isPlausible && claimedAt < write.now ? claimedAt : write.now;
  return {
    occurredAt: new Date(occurredAt),
    correctedAt,
    receivedAt: write.now,
    isSyncedLate: isReceivedLate(getQrWindow(correctedAt), write.now),
    isClockSkewed: !isPlausible || Math.abs(write.clockOffsetMs) > MAX_CLOCK_SKEW_MS,
  };
}

export function evaluateScan(
  write: MemberWrite,
  key: QrKey,
  { occurredAt, qrPayload }: { occurredAt: string; qrPayload: string },
): { isValid: boolean; times: EventTimes } {
  const times = getEventTimes(write, occurredAt);
  const window = findValidWindow(key, qrPayload, times.correctedAt);
  if (window === undefined || !isPlausibleTime(correctDeviceTime(write, occurredAt), write.now)) {
    return { isValid: false, times };
  }
  return { isValid: true, times: { ...times, isSyncedLate: isReceivedLate(window, write.now) } };
}

type CheckInColumn = `checkIn${string}` | `isCheckIn${string}` | 'shiftStartedAt';
type CheckOutColumn = `checkOut${string}` | `isCheckOut${string}`;
export type CheckInColumns = Pick<AttendanceRow, keyof AttendanceRow & CheckInColumn>;
export type CheckOutColumns = Pick<AttendanceRow, keyof AttendanceRow & CheckOutColumn>;

export function getCheckInColumns(times: EventTimes): CheckInColumns {
  return {
    checkInAt: times.occurredAt,
    checkInCorrectedAt: times.correctedAt,
    checkInReceivedAt: times.receivedAt,
    isCheckInSyncedLate: times.isSyncedLate,
    isCheckInClockSkewed: times.isClockSkewed,
    shiftStartedAt: times.correctedAt,
  };
}

/** The columns for a new check-in time of `row`. A later re-entry still starts the shift. */
export function replaceCheckInTimes(row: AttendanceRow, times: EventTimes): CheckInColumns {
  const { shiftStartedAt } = row;
  const hasLaterReentry =
    shiftStartedAt > row.checkInCorrectedAt && shiftStartedAt > times.correctedAt;
  return { ...getCheckInColumns(times), ...(hasLaterReentry && { shiftStartedAt }) };
}

/** With null `times`, the columns of an open record. */
export function getCheckOutColumns(times: EventTimes | null): CheckOutColumns {
  return {
    checkOutAt: times?.occurredAt ?? null,
    checkOutCorrectedAt: times?.correctedAt ?? null,
    checkOutReceivedAt: times?.receivedAt ?? null,
    isCheckOutSyncedLate: times?.isSyncedLate ?? false,
    isCheckOutClockSkewed: times?.isClockSkewed ?? false,
  };
}
