import { isNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';
import {
  HEALTH_FLAG_KINDS,
  HEALTH_FLAG_SOURCES,
  HEALTH_STATUSES,
  REFUSAL_REASONS,
  REVIEW_STATUSES,
  SCAN_DIRECTIONS,
  type HistoryEntry,
} from './values.js';

const workerDayColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id),
  workerName: text().notNull(),
  date: date().notNull(),
};

/** Null where no answer was given or the worker has not consented to its storage. */
const answerColumns = {
  healthStatus: text({ enum: HEALTH_STATUSES }),
  healthNote: text(),
  healthPhraseKey: text(),
  injured: boolean(),
  injuryPart: text(),
  injuryNote: text(),
  injuryPhraseKey: text(),
};

/** `checkInAt` and `checkOutAt` are on the phone's clock; every other instant is on the server's. */
export const attendance = pgTable(
  'attendance',
  {
    ...createRecordColumns(),
    ...workerDayColumns,
    ...answerColumns,
    checkInAt: createInstantColumn().notNull(),
    checkInCorrectedAt: createInstantColumn().notNull(),
    checkInReceivedAt: createInstantColumn().notNull(),
    isCheckInSyncedLate: boolean().notNull(),
    isCheckInClockSkewed: boolean().notNull(),
    /** `checkInCorrectedAt`, or the time of an accepted re-entry. The 20-hour limit counts from it. */
    shiftStartedAt: createInstantColumn().notNull(),
    checkOutAt: createInstantColumn(),
    checkOutCorrectedAt: createInstantColumn(),
    checkOutReceivedAt: createInstantColumn(),
    isCheckOutSyncedLate: boolean().notNull().default(false),
    isCheckOutClockSkewed: boolean().notNull().default(false),
    /** What administrators entered or changed, oldest first. A trigger makes it append-only. */
    history: jsonb().$type<HistoryEntry[]>().notNull().default([]),
  },
  table => [
    unique().on(table.userId, table.siteId, table.date),
    index().on(table.userId, table.siteId, table.version),
    index('attendance_open_index').on(table.siteId, table.userId).where(isNull(table.checkOutAt)),
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
  ],
);

export const refusedScans = pgTable(
  'refused_scans',
  {
    ...createRecordColumns(),
    ...workerDayColumns,
    ...answerColumns,
    direction: text({ enum: SCAN_DIRECTIONS }).notNull(),
    reason: text({ enum: REFUSAL_REASONS }).notNull(),
    occurredAt: createInstantColumn().notNull(),
    correctedAt: createInstantColumn().notNull(),
    receivedAt: createInstantColumn().notNull(),
    isSyncedLate: boolean().notNull(),
    isClockSkewed: boolean().notNull(),
    status: text({ enum: REVIEW_STATUSES }).notNull().default('open'),
    reviewerId: uuid().references(() => users.id),
    reviewerName: text(),
    closedAt: createInstantColumn(),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index()
      .on(table.siteId, table.userId)
      .where(sql`${table.status} = 'open'`),
  ],
);

/** One declared illness or injury. It exists whether or not the scan that carried it was valid. */
export const healthFlags = pgTable(
  'health_flags',
  {
    ...createRecordColumns(),
    ...workerDayColumns,
    kind: text({ enum: HEALTH_FLAG_KINDS }).notNull(),
    source: text({ enum: HEALTH_FLAG_SOURCES }).notNull(),
    note: text().notNull(),
    phraseKey: text(),
    injuryPart: text(),
    occurredAt: createInstantColumn().notNull(),
    correctedAt: createInstantColumn().notNull(),
    receivedAt: createInstantColumn().notNull(),
    followUpNote: text(),
    followUpAuthorId: uuid().references(() => users.id),
    followUpAuthorName: text(),
    followUpAt: createInstantColumn(),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index('health_flags_open_index').on(table.siteId).where(isNull(table.followUpAt)),
    // A report is exempt: a worker who reports the same symptom again needs attention again.
    uniqueIndex('health_flags_declaration_unique')
      .on(
        table.userId,
        table.siteId,
        table.date,
        table.kind,
        table.note,
        sql`coalesce(${table.injuryPart}, '')`,
      )
      .where(sql`${table.source} <> 'report'`),
  ],
);

export type AttendanceRow = typeof attendance.$inferSelect;
export type RefusedScanRow = typeof refusedScans.$inferSelect;
