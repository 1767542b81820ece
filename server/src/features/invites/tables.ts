import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { ROLES } from '../../records/member.js';

export const invites = pgTable(
  'invites',
  {
    ...createRecordColumns(),
    /** Stored as text, because administrators read it again to share it. */
    code: text().notNull().unique(),
    role: text({ enum: ROLES }).notNull(),
    useCount: integer().notNull().default(0),
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
    revokedAt: createInstantColumn(),
  },
  table => [index().on(table.siteId, table.version)],
);
