import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';

export const dailyWorks = pgTable(
  'daily_works',
  {
    ...createRecordColumns(),
    date: date().notNull(),
    workType: text().notNull(),
    detailType: text().notNull(),
    /** Empty when none was entered. */
    location: text().notNull(),
    workPlanId: uuid().notNull(),
    /** A copy, because the web system can delete the plan. */
    workPlanTitle: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [index().on(table.siteId, table.version), index().on(table.siteId, table.date)],
);
