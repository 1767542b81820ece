import { bigint, customType, index, json, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createVersionColumn } from '../database/columns.js';

export const siteCounters = pgTable('site_counters', {
  siteId: uuid().primaryKey(),
  version: createVersionColumn().default(0),
  /** Replaced after a restore, which invalidates every cursor. */
  epoch: uuid().notNull().defaultRandom(),
});

/** A record that was deleted, or that `userId` may no longer see. A null `userId` is every member. */
export const tombstones = pgTable(
  'tombstones',
  {
    siteId: uuid().notNull(),
    version: createVersionColumn(),
    recordType: text().notNull(),
    recordId: uuid().notNull(),
    userId: uuid(),
  },
  table => [index().on(table.siteId, table.version)],
);

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    siteId: uuid().notNull(),
    /** Null for the companion web system, the CLI and jobs. */
    actorId: uuid(),
    action: text().notNull(),
    recordId: uuid(),
    details: jsonb(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [index().on(table.siteId, table.createdAt)],
);

/** In this collation, the primary key's index also serves a prefix search for one user's keys. */
const createByteOrderedText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/**
 * Rows never expire: a phone keeps a write whose response was lost for as long as it is offline or
 * signed out, and without the row that replay would be applied twice or refused.
 */
export const idempotencyKeys = pgTable('idempotency_keys', {
  /** `userId:Idempotency-Key`, so that one user's key never replays another's result. */
  key: createByteOrderedText().primaryKey(),
  requestHash: text().notNull(),
  outcome: json().notNull(),
  createdAt: createInstantColumn().notNull(),
});
