import { sql } from 'drizzle-orm';
import { bigint, date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';

export const WEB_DOCUMENT_KINDS = ['workPlan', 'riskAssessment'] as const;

export interface DocumentSection {
  heading: string;
  body: string;
}

export interface RiskRow {
  /** Unique within its document only. */
  id: string;
  hazard: string;
  /** From 1 (lowest) to 5 (highest). */
  level: number;
  control: string;
}

/**
 * The companion web system chooses `id`, so it is unique within a site only. That system also
 * deletes documents at any time, so no foreign key references this table.
 */
export const webDocuments = pgTable(
  'web_documents',
  {
    ...createRecordColumns(),
    id: uuid().notNull(),
    kind: text({ enum: WEB_DOCUMENT_KINDS }).notNull(),
    date: date().notNull(),
    /** The last date of validity. Null: valid on `date` only. */
    validUntil: date(),
    title: text().notNull(),
    sections: jsonb().$type<DocumentSection[]>().notNull(),
    riskRows: jsonb().$type<RiskRow[]>().notNull(),
    trainingContent: text(),
    linkedWorkPlanId: uuid(),
    /** The `version` of the last content change, after a redelivery. Null: `version` itself. */
    contentVersion: bigint({ mode: 'number' }),
    updatedAt: createInstantColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.siteId, table.id] }),
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index().on(table.siteId, table.linkedWorkPlanId),
    index('web_documents_last_date_index').on(
      table.siteId,
      sql`coalesce(${table.validUntil}, ${table.date})`,
    ),
  ],
);
