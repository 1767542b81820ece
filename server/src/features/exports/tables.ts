import { boolean, date, index, integer, bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const EXPORT_FORMATS = ['pdf', 'xlsx'] as const;
export const EXPORT_STATUSES = ['queued', 'running', 'ready', 'failed'] as const;

export const recordExports = pgTable(
  'record_exports',
  {
    ...createRecordColumns(),
    format: text({ enum: EXPORT_FORMATS }).notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    includesHealthNotes: boolean().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    requesterName: text().notNull(),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    status: text({ enum: EXPORT_STATUSES }).notNull().default('queued'),
    progressPercentage: integer().notNull().default(0),
    byteCount: bigint({ mode: 'number' }),
    /** New for each attempt, so it also identifies the attempt that may update this row. */
    storageKey: text(),
    attemptCount: integer().notNull().default(0),
    /** Renewed by the running attempt. After it, another attempt starts. */
    leaseExpiresAt: createInstantColumn(),
  },
  table => [index().on(table.siteId, table.version)],
);

export type ExportRow = typeof recordExports.$inferSelect;
