import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { duplicateId, ProblemError, staleVersion } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { addMilliseconds, getSiteDate, MINUTE_MS } from '../../utils/siteTime.js';
import { findMembership, getMemberships } from '../members/index.js';
import { getHealthAnswer, getInjuryAnswer, mergeInjuryAnswers } from './answers.js';
import {
  getCheckInColumns,
  getCheckOutColumns,
  replaceCheckInTimes,
  type EventTimes,
} from './eventTimes.js';
import { flagAnswers } from './healthFlags.js';
import { appendHistory } from './history.js';
import {
  alreadyCheckedIn,
  alreadyCheckedOut,
  attendanceTimeInFuture,
  checkInOnOtherDate,
  checkOutBeforeCheckIn,
  healthConsentRequired,
} from './problems.js';
import { findAttendanceOnDate, insertAttendance, updateAttendance } from './queries.js';
import type { Attendance } from './recordTypes.js';
import type { CorrectionInput, ManualCheckInInput, ManualCheckOutInput } from './schemas.js';
import { attendance, type AttendanceRow } from './tables.js';

/** Administrators enter times in whole minutes. */
const ENTERED_TIME_RESOLUTION_MS = MINUTE_MS;

function getEnteredTimes({ now }: MemberWrite, instant: string): EventTimes {
  const occurredAt = new Date(instant);
  if (occurredAt > addMilliseconds(now, ENTERED_TIME_RESOLUTION_MS)) {
    throw new ProblemError(attendanceTimeInFuture);
  }
  const flags = { isSyncedLate: false, isClockSkewed: false };
  return { occurredAt, correctedAt: occurredAt, receivedAt: now, ...flags };
}

function assertTimeOrder(checkInAt: Date, checkOutAt: Date | null): void {
  if (checkOutAt && addMilliseconds(checkOutAt, ENTERED_TIME_RESOLUTION_MS) <= checkInAt) {
    throw new ProblemError(checkOutBeforeCheckIn);
  }
}

async function assertHealthConsent(write: MemberWrite, userId: string): Promise<void> {
  if (!(await findMembership(write, userId))?.healthConsentAt) {
    throw new ProblemError(healthConsentRequired);
  }
}

async function getRowAtVersion(
  write: MemberWrite,
  id: string,
  version: number,
): Promise<AttendanceRow> {
  const row = getFirstRow(
    await write.transaction.select().from(attendance).where(eq(attendance.id, id)),
  );
  if (row.version !== version) {
    throw new ProblemError(staleVersion);
  }
  return row;
}

export async function checkInManually(
  write: MemberWrite,
  input: ManualCheckInInput,
): Promise<Attendance> {
  const { id, userId, reason } = input;
  const member = getFirstRow(await getMemberships(write.transaction, write.siteId, [userId]));
  if (input.healthStatus && !member.healthConsentAt) {
    throw new ProblemError(healthConsentRequired);
  }
  const times = getEnteredTimes(write, input.checkInAt);
  const day = { userId, workerName: member.name, date: getSiteDate(times.correctedAt) };
  const record = await insertAttendance(write, {
    id,
    ...day,
    ...getCheckInColumns(times),
    ...getHealthAnswer(input),
    history: appendHistory(write, undefined, 'manualCheckIn', reason),
  });
  if (!record) {
    const existing = await findAttendanceOnDate(write, userId, day.date);
    throw new ProblemError(existing ? alreadyCheckedIn : duplicateId);
  }
  await flagAnswers(write, day, times, input);
  announceToUsers(write, [userId]);
  return record;
}

export async function checkOutManually(
  write: MemberWrite,
  id: string,
  input: ManualCheckOutInput,
): Promise<Attendance> {
  const row = await getRowAtVersion(write, id, input.version);
  if (row.checkOutAt) {
    throw new ProblemError(alreadyCheckedOut);
  }
  if (typeof input.injured === 'boolean') {
    await assertHealthConsent(write, row.userId);
  }
  const times = getEnteredTimes(write, input.checkOutAt);
  assertTimeOrder(row.shiftStartedAt, times.correctedAt);
  await flagAnswers(write, row, times, input);
  announceToUsers(write, [row.userId]);
  return updateAttendance(write, id, {
    ...getCheckOutColumns(times),
    ...mergeInjuryAnswers(row, input),
    history: appendHistory(write, row, 'manualCheckOut', input.reason),
  });
}

/** An unchanged time keeps its receipt time and its flags. */
function applyCorrectedTimes(
  write: MemberWrite,
  row: AttendanceRow,
  { checkInAt, checkOutAt }: CorrectionInput,
): AttendanceRow {
  const corrected = { ...row };
  if (Date.parse(checkInAt) !== row.checkInAt.getTime()) {
    Object.assign(corrected, replaceCheckInTimes(row, getEnteredTimes(write, checkInAt)));
  }
  if (checkOutAt === null) {
    Object.assign(corrected, getCheckOutColumns(null));
  } else if (Date.parse(checkOutAt) !== row.checkOutAt?.getTime()) {
    Object.assign(corrected, getCheckOutColumns(getEnteredTimes(write, checkOutAt)));
  }
  if (getSiteDate(corrected.checkInCorrectedAt) !== row.date) {
    throw new ProblemError(checkInOnOtherDate);
  }
  assertTimeOrder(corrected.checkInCorrectedAt, corrected.checkOutCorrectedAt);
  return corrected;
}

export async function correctAttendance(
  write: MemberWrite,
  id: string,
  input: CorrectionInput,
): Promise<Attendance> {
  const row = await getRowAtVersion(write, id, input.version);
  const health = getHealthAnswer(input);
  const injury = getInjuryAnswer(input);
  const hasNewAnswer =
    (health.healthStatus !== null && !isDeepStrictEqual(health, getHealthAnswer(row))) ||
    (injury.injured !== null && !isDeepStrictEqual(injury, getInjuryAnswer(row)));
  if (hasNewAnswer) {
    await assertHealthConsent(write, row.userId);
  }
  // Rewording the note of an answer that is flagged already raises no second alert.
  await flagAnswers(write, row, getEnteredTimes(write, write.now.toISOString()), {
    ...(row.healthStatus !== 'abnormal' && health),
    ...(!row.injured && injury),
  });
  announceToUsers(write, [row.userId]);
  return updateAttendance(write, id, {
    ...applyCorrectedTimes(write, row, input),
    ...health,
    ...injury,
    history: appendHistory(write, row, 'correction', input.reason),
  });
}
