import { index, jsonb, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { createRecordColumns } from '../../database/columns.js';

export const LIST_KINDS = ['crews', 'jobs', 'workTypes', 'machineTypes'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export interface Translations {
  en?: string;
  zh?: string;
  vi?: string;
}

/** Records store a copy of `name`, so editing a list changes no record. */
export interface ListItem {
  name: string;
  translations: Translations;
}

/** `children` are lower jobs, detailed work types or checklist items. A crew has none. */
export interface ListEntry extends ListItem {
  children: ListItem[];
}

export const siteLists = pgTable(
  'site_lists',
  {
    ...createRecordColumns(),
    kind: text({ enum: LIST_KINDS }).notNull(),
    entries: jsonb().$type<ListEntry[]>().notNull(),
  },
  table => [unique().on(table.siteId, table.kind), index().on(table.siteId, table.version)],
);
