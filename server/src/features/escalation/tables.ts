import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../database/columns.js';
import { DEFAULT_TOPIC, ESCALATION_KINDS, ESCALATION_TOPICS } from './kinds.js';

/** The state of the once-a-minute SMS limit, per site, reporter and topic. */
export const escalationThrottles = pgTable(
  'escalation_throttles',
  {
    siteId: uuid().notNull(),
    reporterId: uuid().notNull(),
    topic: text({ enum: ESCALATION_TOPICS }).notNull().default(DEFAULT_TOPIC),
    lastSentAt: createInstantColumn().notNull(),
    /** The most urgent kind that was reported after `lastSentAt` and has not been sent. */
    deferredKind: text({ enum: ESCALATION_KINDS }),
  },
  table => [primaryKey({ columns: [table.siteId, table.reporterId, table.topic] })],
);
