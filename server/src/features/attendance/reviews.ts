import { and, eq } from 'drizzle-orm';
import { ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { getHealthAnswer, mergeInjuryAnswers } from './answers.js';
import { getCheckInColumns, getCheckOutColumns, replaceCheckInTimes } from './eventTimes.js';
import { appendHistory } from './history.js';
import { notCheckedIn, scanAlreadyReviewed } from './problems.js';
import {
  findAttendanceOnDate,
  findCheckInInReview,
  findShiftAt,
  insertAttendance,
  updateAttendance,
} from './queries.js';
import { refusedScanType, type RefusedScan } from './recordTypes.js';
import { refusedScans, type RefusedScanRow } from './tables.js';

async function closeScan(
  write: MemberWrite,
  id: string,
  status: 'accepted' | 'rejected',
): Promise<RefusedScanRow> {
  const [scan] = await write.transaction
    .update(refusedScans)
    .set({
      status,
      reviewerId: write.actor.userId,
      reviewerName: write.actor.name,
      closedAt: write.now,
      version: write.version,
    })
    .where(and(eq(refusedScans.id, id), eq(refusedScans.status, 'open')))
    .returning();
  if (!scan) {
    throw new ProblemError(scanAlreadyReviewed);
  }
  announceToUsers(write, [scan.userId]);
  return scan;
}

/** Creates the record. An existing one gets an earlier time, an abnormal answer, or is reopened. */
async function applyCheckIn(write: MemberWrite, scan: RefusedScanRow): Promise<void> {
  const { userId, workerName, date, correctedAt } = scan;
  const record = await findAttendanceOnDate(write, userId, date);
  const history = appendHistory(write, record, 'acceptedCheckIn');
  if (!record) {
    const columns = { ...getCheckInColumns(scan), ...getHealthAnswer(scan) };
    await insertAttendance(write, { userId, workerName, date, history, ...columns });
    return;
  }
  const isReentry = !!record.checkOutCorrectedAt && record.checkOutCorrectedAt <= correctedAt;
  await updateAttendance(write, record.id, {
    history,
    ...(correctedAt < record.checkInCorrectedAt && replaceCheckInTimes(record, scan)),
    ...(scan.healthStatus === 'abnormal' && getHealthAnswer(scan)),
    ...(isReentry && { ...getCheckOutColumns(null), shiftStartedAt: correctedAt }),
  });
}

/** Closes the record. One that is closed already keeps its time and gets only an injury. */
async function applyCheckOut(write: MemberWrite, scan: RefusedScanRow): Promise<void> {
  const { userId, correctedAt } = scan;
  const record = await findShiftAt(write, userId, correctedAt);
  if (!record || (await findCheckInInReview(write, userId, correctedAt, record))) {
    throw new ProblemError(notCheckedIn);
  }
  const isOpen = !record.checkOutAt;
  await updateAttendance(write, record.id, {
    history: appendHistory(write, record, 'acceptedCheckOut'),
    ...(isOpen && getCheckOutColumns(scan)),
    ...((isOpen || scan.injured) && mergeInjuryAnswers(record, scan)),
  });
}

export async function acceptScan(write: MemberWrite, id: string): Promise<RefusedScan> {
  const scan = await closeScan(write, id, 'accepted');
  await (scan.direction === 'checkIn' ? applyCheckIn(write, scan) : applyCheckOut(write, scan));
  return getRecord(write.transaction, refusedScanType, write.actor, id);
}

export async function rejectScan(write: MemberWrite, id: string): Promise<RefusedScan> {
  await closeScan(write, id, 'rejected');
  return getRecord(write.transaction, refusedScanType, write.actor, id);
}
