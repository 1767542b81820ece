import { sql } from 'drizzle-orm';
import { check, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';

export const STOP_WORK_STATUSES = ['sent', 'acknowledged', 'resolved'] as const;

export interface StopWorkResponse {
  text: string;
  authorId: string;
  authorName: string;
  createdAt: string;
}

export const stopWorkRequests = pgTable(
  'stop_work_requests',
  {
    ...createRecordColumns(),
    date: date().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    requesterName: text().notNull(),
    description: text().notNull(),
    location: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: text({ enum: STOP_WORK_STATUSES }).notNull().default('sent'),
    /** The text of the last element of `responses`. */
    response: text(),
    responses: jsonb().$type<StopWorkResponse[]>().notNull().default([]),
    /** On the requester's clock. Every other instant is on the server's. */
    createdAt: createInstantColumn().notNull(),
    receivedAt: createInstantColumn().notNull(),
    updatedAt: createInstantColumn().notNull(),
    acknowledgedAt: createInstantColumn(),
    acknowledgedById: uuid().references(() => users.id),
    acknowledgedByName: text(),
    resolvedAt: createInstantColumn(),
    resolvedById: uuid().references(() => users.id),
    resolvedByName: text(),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index().on(table.siteId, table.requesterId, table.version),
    index().on(table.siteId, table.updatedAt),
    index('stop_work_requests_open_index')
      .on(table.siteId)
      .where(sql`${table.status} <> 'resolved'`),
    check(
      'stop_work_requests_resolved_has_response',
      sql`${table.status} <> 'resolved' or ${table.response} is not null`,
    ),
  ],
);
