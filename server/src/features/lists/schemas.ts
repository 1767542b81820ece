import { ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { defineRecordType, recordSchema } from '../../records/recordType.js';
import { LIST_KINDS, siteLists, type ListItem } from './tables.js';

const MAX_ENTRY_COUNT = 200;
export const MAX_CHILD_COUNT = 50;

export const listNameSchema = createTextSchema(1, 100);

export const translationsSchema = z
  .object({ en: listNameSchema, zh: listNameSchema, vi: listNameSchema })
  .partial()
  .meta({ id: 'Translations' });

function hasUniqueNames(items: ListItem[]): boolean {
  return new Set(items.map(item => item.name)).size === items.length;
}

const listItemSchema = z.object({ name: listNameSchema, translations: translationsSchema });

const listEntrySchema = listItemSchema
  .extend({
    children: z
      .array(listItemSchema)
      .max(MAX_CHILD_COUNT)
      .refine(hasUniqueNames, 'Expected unique names'),
  })
  .meta({ id: 'ListEntryInput' });

export const siteListType = defineRecordType({
  name: 'siteList',
  table: siteLists,
  schema: recordSchema
    .extend({ kind: z.enum(LIST_KINDS), entries: z.array(listEntrySchema) })
    .meta({ id: 'SiteList' }),
  // An inspection holds its own copy of the checklist, so workers never display machine types.
  isVisibleTo: member => (member.role === 'admin' ? sql`true` : ne(siteLists.kind, 'machineTypes')),
});

export const siteListInputSchema = z
  .object({
    version: z.int().min(0),
    entries: z
      .array(listEntrySchema)
      .max(MAX_ENTRY_COUNT)
      .refine(hasUniqueNames, 'Expected unique names'),
  })
  .meta({ id: 'SiteListInput' });

export type SiteList = z.output<typeof siteListType.schema>;
export type SiteListInput = z.output<typeof siteListInputSchema>;
