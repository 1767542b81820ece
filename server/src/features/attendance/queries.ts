import { and, desc, eq, gte, isNull, lte, notExists, gt, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { defineBatchedQuery } from '../../database/batchedQuery.js';
import { buildBulkInsert } from '../../database/bulkInsert.js';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import { ACTION_ORDER_TOLERANCE_MS } from '../../http/actionTime.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, getSiteDate, HOUR_MS } from '../../utils/siteTime.js';
import { attendanceType, type Attendance } from './recordTypes.js';
import { attendance, refusedScans, type AttendanceRow, type RefusedScanRow } from './tables.js';

const MAX_SHIFT_DURATION_MS = 20 * HOUR_MS;

type NewAttendance = Omit<typeof attendance.$inferInsert, 'siteId' | 'version'>;

/** Writes a row and reads it as a record in one round trip: the CTE shadows the table's name. */
async function executeReturningRecords(
  transaction: Queryable,
  statement: SQLWrapper,
): Promise<Attendance[]> {
  const { rows } = await transaction.execute<{ record: Attendance }>(
    sql`with ${attendance} as ${statement} select row_to_json(record) as record from ${attendanceType.source}`,
  );
  return rows.map(row => row.record);
}

const insertRow = defineBatchedQuery<typeof attendance.$inferInsert, Attendance | undefined>(
  async (transaction, rows) => {
    const statement = sql`(${buildBulkInsert(attendance, rows)} on conflict do nothing returning *)`;
    const records = await executeReturningRecords(transaction, statement);
    return rows.map(row =>
      records.find(record => record.userId === row.userId && record.date === row.date),
    );
  },
);

/** Returns undefined if the id, or the worker's record for that date, exists already. */
export function insertAttendance(
  { transaction, siteId, version }: SiteWrite,
  values: NewAttendance,
): Promise<Attendance | undefined> {
  return insertRow(transaction, { ...values, siteId, version });
}

export async function updateAttendance(
  write: SiteWrite,
  id: string,
  values: Partial<NewAttendance>,
): Promise<Attendance> {
  const statement = write.transaction
    .update(attendance)
    .set({ ...values, version: write.version })
    .where(eq(attendance.id, id))
    .returning();
  return getFirstRow(await executeReturningRecords(write.transaction, statement));
}

export async function findAttendanceOnDate(
  { transaction, siteId }: SiteWrite,
  userId: string,
  date: string,
): Promise<AttendanceRow | undefined> {
  const [row] = await transaction
    .select()
    .from(attendance)
    .where(
      and(eq(attendance.userId, userId), eq(attendance.siteId, siteId), eq(attendance.date, date)),
    );
  return row;
}

/** Returns the worker's latest record, open or closed, that began in the 20 hours before `instant`. */
export async function findShiftAt(
  { transaction, siteId }: SiteWrite,
  userId: string,
  instant: Date,
): Promise<AttendanceRow | undefined> {
  const earliestStart = addMilliseconds(instant, -MAX_SHIFT_DURATION_MS);
  const [row] = await transaction
    .select()
    .from(attendance)
    .where(
      and(
        eq(attendance.userId, userId),
        eq(attendance.siteId, siteId),
        gte(attendance.date, getSiteDate(earliestStart)),
        gte(attendance.shiftStartedAt, earliestStart),
        lte(attendance.shiftStartedAt, addMilliseconds(instant, ACTION_ORDER_TOLERANCE_MS)),
      ),
    )
    .orderBy(desc(attendance.date))
    .limit(1);
  return row;
}

function isCheckInInReview(siteId: string, earliestStart: Date): SQL | undefined {
  return and(
    eq(refusedScans.siteId, siteId),
    eq(refusedScans.status, 'open'),
    eq(refusedScans.direction, 'checkIn'),
    gte(refusedScans.correctedAt, earliestStart),
  );
}

/**
 * Returns the worker's unreviewed check-in that a check-out at `instant` belongs to. `shift` is the
 * result of `findShiftAt`: an open one takes the check-out, and a closed one precedes the check-in.
 */
export async function findCheckInInReview(
  { transaction, siteId }: SiteWrite,
  userId: string,
  instant: Date,
  shift: AttendanceRow | undefined,
): Promise<RefusedScanRow | undefined> {
  const earliestStart = shift
    ? shift.checkOutCorrectedAt
    : addMilliseconds(instant, -MAX_SHIFT_DURATION_MS);
  if (!earliestStart) {
    return undefined;
  }
  const [row] = await transaction
    .select()
    .from(refusedScans)
    .where(
      and(
        isCheckInInReview(siteId, earliestStart),
        eq(refusedScans.userId, userId),
        lte(refusedScans.correctedAt, addMilliseconds(instant, ACTION_ORDER_TOLERANCE_MS)),
      ),
    )
    .orderBy(desc(refusedScans.correctedAt))
    .limit(1);
  return row;
}

/**
 * Returns who is presumed to be on site at `now`: workers whose latest record is open, and workers
 * with an unreviewed refused check-in, in both cases from the last 20 hours.
 */
export async function listOnSiteUserIds(
  database: Queryable,
  siteId: string,
  now: Date,
): Promise<string[]> {
  const earliestStart = addMilliseconds(now, -MAX_SHIFT_DURATION_MS);
  const later = alias(attendance, 'later');
  const laterRecords = database
    .select({ id: later.id })
    .from(later)
    .where(
      and(
        eq(later.userId, attendance.userId),
        eq(later.siteId, siteId),
        gt(later.date, attendance.date),
      ),
    );
  const refusedCheckIns = database
    .select({ userId: refusedScans.userId })
    .from(refusedScans)
    .where(isCheckInInReview(siteId, earliestStart));
  const rows = await database
    .select({ userId: attendance.userId })
    .from(attendance)
    .where(
      and(
        eq(attendance.siteId, siteId),
        gte(attendance.date, getSiteDate(earliestStart)),
        gte(attendance.shiftStartedAt, earliestStart),
        isNull(attendance.checkOutAt),
        notExists(laterRecords),
      ),
    )
    .union(refusedCheckIns);
  return rows.map(row => row.userId);
}
