import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route.js';
import { instantSchema, siteQuerySchema } from '../../http/schemas.js';
import type { RecordType } from '../../records/recordType.js';
import { cursorExpired } from './cursor.js';
import { createFeedQuery } from './feedQuery.js';
import { readSyncPage, type SyncPage } from './service.js';

export function createSyncRoute(types: RecordType[]): Route {
  const queryFeed = createFeedQuery(types);
  const recordsShape = Object.fromEntries(
    types.map(type => [type.name, z.array(type.schema).optional()]),
  );
  const pageSchema = z
    .object({
      records: z.object(recordsShape).meta({ id: 'SyncRecords' }),
      deletions: z.array(z.object({ type: z.string(), id: z.uuid(), version: z.int() })),
      cursor: z.string(),
      hasMore: z.boolean(),
      serverTime: instantSchema,
    })
    .meta({ id: 'SyncPage' });

  return defineRoute({
    name: 'getSyncPage',
    summary: 'Returns the changes after a cursor, or a snapshot without one',
    method: 'get',
    path: '/sync',
    access: 'member',
    query: siteQuerySchema.extend({ cursor: z.string().max(1000).optional() }),
    status: 200,
    response: pageSchema as z.ZodType<SyncPage>,
    problems: [cursorExpired],
    handle: ({ dependencies, caller, query }) =>
      readSyncPage(dependencies, queryFeed, caller, query.cursor),
  });
}
