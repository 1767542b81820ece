import { isNull } from 'drizzle-orm';
import { boolean, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const ROLL_CALL_KINDS = ['real', 'drill'] as const;
export const ENTRY_STATUSES = ['unconfirmed', 'safe', 'needsHelp'] as const;

/** Instants are corrected to the server's clock, because several phones' actions are compared. */
export const rollCalls = pgTable(
  'roll_calls',
  {
    ...createRecordColumns(),
    kind: text({ enum: ROLL_CALL_KINDS }).notNull(),
    /** `id` and the id of each start that joined; a phone's queued actions name any of them. */
    startIds: uuid().array().notNull(),
    startedAt: createInstantColumn().notNull(),
    startedById: uuid()
      .notNull()
      .references(() => users.id),
    startedByName: text().notNull(),
    receivedAt: createInstantColumn().notNull(),
    /** Null while only administrators have been alerted. */
    workersAlertedAt: createInstantColumn(),
    endedAt: createInstantColumn(),
    endedById: uuid().references(() => users.id),
    endedByName: text(),
  },
  table => [
    index().on(table.siteId, table.version),
    uniqueIndex('roll_calls_one_open_per_site').on(table.siteId).where(isNull(table.endedAt)),
  ],
);

export type RollCallRow = typeof rollCalls.$inferSelect;

/** One row per member and roll call. */
export const rollCallEntries = pgTable(
  'roll_call_entries',
  {
    ...createRecordColumns(),
    rollCallId: uuid()
      .notNull()
      .references(() => rollCalls.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    crew: text(),
    isExpected: boolean().notNull(),
    status: text({ enum: ENTRY_STATUSES }).notNull().default('unconfirmed'),
    markedAt: createInstantColumn(),
    markedById: uuid().references(() => users.id),
    markedByName: text(),
    /** Kept after an administrator clears `needsHelp`. */
    helpRequestedAt: createInstantColumn(),
  },
  table => [
    unique().on(table.rollCallId, table.userId),
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.userId, table.version),
  ],
);

export type EntryRow = typeof rollCallEntries.$inferSelect;
