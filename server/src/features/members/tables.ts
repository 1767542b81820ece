import { date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { ROLES } from '../../records/member.js';
import { users } from '../auth/tables.js';

export const REMOVAL_REASONS = ['removed', 'left', 'accountDeleted'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

/** A user's role and profile on one site. Removal sets `removedAt` and keeps the row. */
export const memberships = pgTable(
  'memberships',
  {
    ...createRecordColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ROLES }).notNull(),
    accessVersion: integer().notNull().default(1),
    joinedAt: createInstantColumn().notNull(),
    removedAt: createInstantColumn(),
    removalReason: text({ enum: REMOVAL_REASONS }),
    name: text().notNull(),
    crew: text(),
    upperJob: text(),
    lowerJob: text(),
    healthConsentVersion: integer(),
    healthConsentAt: createInstantColumn(),
    eduCertFileId: uuid(),
    licenseFileId: uuid(),
    licenseNo: text(),
    licenseExpiry: date(),
  },
  table => [
    unique().on(table.userId, table.siteId),
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.role),
  ],
);
