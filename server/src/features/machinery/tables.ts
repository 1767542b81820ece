import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';
import type { Translations } from '../lists/index.js';

export const ITEM_RESULTS = ['pass', 'fail', 'na'] as const;

export interface InspectionItem {
  label: string;
  translations: Translations;
  result: (typeof ITEM_RESULTS)[number];
  note: string;
}

/** Submitted inspections; drafts stay on the phone. A trigger permits only clearing a failure. */
export const machineInspections = pgTable(
  'machine_inspections',
  {
    ...createRecordColumns(),
    date: date().notNull(),
    machineType: text().notNull(),
    machineTypeTranslations: jsonb().$type<Translations>().notNull(),
    regNo: text().notNull(),
    operatorUserId: uuid()
      .notNull()
      .references(() => users.id),
    operatorName: text().notNull(),
    items: jsonb().$type<InspectionItem[]>().notNull(),
    photoIds: uuid().array().notNull(),
    inspectorId: uuid()
      .notNull()
      .references(() => users.id),
    inspectorName: text().notNull(),
    occurredAt: createInstantColumn().notNull(),
    receivedAt: createInstantColumn().notNull(),
    hasFailure: boolean().notNull(),
    /** The failed inspection that this one repeats. */
    reinspectionOfId: uuid().references((): AnyPgColumn => machineInspections.id),
    /** The passed reinspection that ended this inspection's "Do not use". */
    clearedById: uuid().references((): AnyPgColumn => machineInspections.id),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index().on(table.siteId, table.operatorUserId, table.version),
    index('machine_inspections_uncleared_index')
      .on(table.siteId)
      .where(sql`${table.hasFailure} and ${table.clearedById} is null`),
  ],
);
