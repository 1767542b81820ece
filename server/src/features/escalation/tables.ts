import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../database/columns.js';
import { ESCALATION_KINDS } from './texts.js';

/** The state of the once-a-minute SMS limit, per site and reporter. */
export const escalationThrottles = pgTable(
  'escalation_throttles',
  {
    siteId: uuid().notNull(),
    reporterId: uuid().notNull(),
    lastSentAt: createInstantColumn().notNull(),
    /** The most urgent kind that was reported after `lastSentAt` and has not been sent. */
    deferredKind: text({ enum: ESCALATION_KINDS }),
  },
  table => [primaryKey({ columns: [table.siteId, table.reporterId] })],
);
