import { and, eq, lte } from 'drizzle-orm';
import { duplicateId, ProblemError, type Problem } from '../../http/problem.js';
import { CommittedRefusal, type MemberWrite } from '../../http/writeRoute.js';
import { getSiteDate } from '../../utils/siteTime.js';
import { getHealthAnswer, getInjuryAnswer, mergeInjuryAnswers } from './answers.js';
import {
  evaluateScan,
  getCheckInColumns,
  getCheckOutColumns,
  type EventTimes,
} from './eventTimes.js';
import { flagAnswers, getActorDay } from './healthFlags.js';
import {
  alreadyCheckedIn,
  alreadyCheckedOut,
  healthConsentRequired,
  invalidSiteCode,
  notCheckedIn,
} from './problems.js';
import {
  findAttendanceOnDate,
  findCheckInInReview,
  findShiftAt,
  insertAttendance,
  updateAttendance,
} from './queries.js';
import type { Attendance } from './recordTypes.js';
import { getScanContext, type ScanContext } from './scanContext.js';
import type { AnswerInput, CheckInInput, CheckOutInput } from './schemas.js';
import { refusedScans, type RefusedScanRow } from './tables.js';
import type { RefusalReason } from './values.js';

interface Scan {
  direction: RefusedScanRow['direction'];
  date: string;
  times: EventTimes;
  answer: AnswerInput;
}

/** Commits a review item. Its answer is stored and flagged only with the worker's consent. */
async function refuseScan(
  write: MemberWrite,
  { direction, date, times, answer }: Scan,
  reason: RefusalReason,
  problem: Problem,
): Promise<CommittedRefusal> {
  const { siteId, version, actor } = write;
  const day = getActorDay(write, date);
  const storedAnswer = actor.hasHealthConsent ? answer : {};
  await write.transaction
    .insert(refusedScans)
    .values({ ...day, ...times, ...storedAnswer, siteId, version, direction, reason });
  await flagAnswers(write, day, times, storedAnswer);
  return new CommittedRefusal(problem);
}

/** Flags the answer of a valid scan, and closes the scans of that date refused before it. */
async function completeScan(write: MemberWrite, context: ScanContext, scan: Scan): Promise<void> {
  await flagAnswers(write, getActorDay(write, scan.date), scan.times, scan.answer);
  if (context.hasOpenRefusals) {
    await write.transaction
      .update(refusedScans)
      .set({ status: 'superseded', closedAt: write.now, version: write.version })
      .where(
        and(
          eq(refusedScans.siteId, write.siteId),
          eq(refusedScans.userId, write.actor.userId),
          eq(refusedScans.status, 'open'),
          eq(refusedScans.date, scan.date),
          lte(refusedScans.correctedAt, scan.times.correctedAt),
        ),
      );
  }
}

async function refuseSecondCheckIn(write: MemberWrite, scan: Scan): Promise<CommittedRefusal> {
  const existing = await findAttendanceOnDate(write, write.actor.userId, scan.date);
  if (!existing) {
    throw new ProblemError(duplicateId);
  }
  if (existing.checkOutCorrectedAt && existing.checkOutCorrectedAt <= scan.times.correctedAt) {
    return refuseScan(write, scan, 'afterCheckOut', alreadyCheckedIn);
  }
  if (scan.answer.healthStatus === 'abnormal') {
    return refuseScan(write, scan, 'repeat', alreadyCheckedIn);
  }
  throw new ProblemError(alreadyCheckedIn);
}

export async function checkIn(
  write: MemberWrite,
  input: CheckInInput,
): Promise<Attendance | CommittedRefusal> {
  const context = await getScanContext(write.transaction, write.actor);
  const { isValid, times } = evaluateScan(write, context, input);
  const date = getSiteDate(times.correctedAt);
  const scan: Scan = { direction: 'checkIn', date, times, answer: getHealthAnswer(input) };
  if (!isValid) {
    return refuseScan(write, scan, 'invalidCode', invalidSiteCode);
  }
  if (!write.actor.hasHealthConsent) {
    return refuseScan(write, scan, 'noConsent', healthConsentRequired);
  }
  const record = await insertAttendance(write, {
    id: input.id,
    ...getActorDay(write, date),
    ...getCheckInColumns(times),
    ...scan.answer,
  });
  if (!record) {
    return refuseSecondCheckIn(write, scan);
  }
  await completeScan(write, context, scan);
  return record;
}

export async function checkOut(
  write: MemberWrite,
  input: CheckOutInput,
): Promise<Attendance | CommittedRefusal> {
  const context = await getScanContext(write.transaction, write.actor);
  const { isValid, times } = evaluateScan(write, context, input);
  const { userId } = write.actor;
  const shift = await findShiftAt(write, userId, times.correctedAt);
  const checkInInReview = await findCheckInInReview(write, userId, times.correctedAt, shift);
  const date = (checkInInReview ?? shift)?.date ?? getSiteDate(times.correctedAt);
  const scan: Scan = { direction: 'checkOut', date, times, answer: getInjuryAnswer(input) };
  if (!isValid) {
    return refuseScan(write, scan, 'invalidCode', invalidSiteCode);
  }
  if (!shift || checkInInReview) {
    return refuseScan(write, scan, 'noCheckIn', notCheckedIn);
  }
  if (!write.actor.hasHealthConsent) {
    return refuseScan(write, scan, 'noConsent', healthConsentRequired);
  }
  if (shift.checkOutAt && input.injured) {
    return refuseScan(write, scan, 'repeat', alreadyCheckedOut);
  }
  if (shift.checkOutAt) {
    throw new ProblemError(alreadyCheckedOut);
  }
  await completeScan(write, context, scan);
  return updateAttendance(write, shift.id, {
    ...getCheckOutColumns(times),
    ...mergeInjuryAnswers(shift, input),
  });
}
