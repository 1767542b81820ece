import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { listRecords } from '../records/recordQueries.js';
import type { RecordType } from '../records/recordType.js';
import { defineRoute, type Route, type SiteAccess } from './route.js';
import { createListSchema, siteDateQuerySchema } from './schemas.js';

interface DateListDefinition extends Pick<Route, 'name' | 'summary' | 'path'> {
  access: SiteAccess;
  type: RecordType;
  dateColumn: PgColumn;
}

/** Declares `GET path?siteId&date`, which serves the dates that a first sync leaves out. */
export function defineDateListRoute({
  type,
  dateColumn,
  ...declaration
}: DateListDefinition): Route {
  return defineRoute({
    ...declaration,
    method: 'get',
    query: siteDateQuerySchema,
    status: 200,
    response: createListSchema(type.schema),
    handle: ({ dependencies, caller, query }) =>
      listRecords(dependencies.database, type, caller, eq(dateColumn, query.date)),
  });
}
