import { isNull } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const alerts = pgTable(
  'alerts',
  {
    ...createRecordColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().notNull(),
    recordId: uuid().notNull(),
    parameters: jsonb().$type<Record<string, string>>().notNull(),
    createdAt: createInstantColumn().notNull(),
    readAt: createInstantColumn(),
  },
  table => [
    index().on(table.siteId, table.userId, table.version),
    index().on(table.siteId, table.userId, table.createdAt),
    index('alerts_unread_index').on(table.siteId, table.userId).where(isNull(table.readAt)),
  ],
);
