import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const FINDING_STATUSES = ['open', 'resolved'] as const;

export const findings = pgTable(
  'findings',
  {
    ...createRecordColumns(),
    /** The site date of `createdAt`, corrected for the phone's clock offset. */
    date: date().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    authorName: text().notNull(),
    hazard: text().notNull(),
    location: text().notNull(),
    /** The measure at the time of the finding. It can be empty for an open one. */
    measure: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: text({ enum: FINDING_STATUSES }).notNull(),
    /** On the phone's clock, like `resolvedAt`. */
    createdAt: createInstantColumn().notNull(),
    receivedAt: createInstantColumn().notNull(),
    /** The measure that resolved an open finding. Null for one that was saved as resolved. */
    resolution: text(),
    afterPhotoIds: uuid().array().notNull().default([]),
    resolvedAt: createInstantColumn(),
    resolverId: uuid().references(() => users.id),
    resolverName: text(),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index().on(table.siteId, table.resolvedAt),
    index('findings_open_index')
      .on(table.siteId)
      .where(sql`${table.status} = 'open'`),
  ],
);
