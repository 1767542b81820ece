import { and, eq, gt, gte, isNull, lte, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { createParameter, definePreparedQuery } from '../../database/preparedQuery.js';
import { getFirstRow } from '../../database/rows.js';
import type { Member, Role, Viewer } from '../../records/member.js';
import { buildVisibilityFilter } from '../../records/recordQueries.js';
import type { RecordType } from '../../records/recordType.js';
import { siteCounters, tombstones } from '../../records/tables.js';
import { createConcurrencyLimit } from '../../utils/concurrencyLimit.js';
import type { Cursor } from './cursor.js';

export const PAGE_SIZE = 2000;
const PAGE_LIMIT = sql.raw(String(PAGE_SIZE));
/** A page ends with the record that reaches this size, so that it arrives on a weak signal. */
export const PAGE_BYTE_COUNT = 2_000_000;
const PAGE_BYTE_LIMIT = sql.raw(String(PAGE_BYTE_COUNT));
/** Leaves pool connections free, so that a write or an administrator never queues behind 1,000 workers. */
const MAX_CONCURRENT_WORKER_QUERIES = 3;
/** A separate limit, so that a worker's alert never queues behind other workers' first syncs. */
const MAX_CONCURRENT_WORKER_SNAPSHOTS = 2;

export interface Change {
  version: number;
  type: string;
  id: string;
  /** Null for a deletion. */
  record: object | null;
  /** True for the change that reaches the page's row or byte limit; more may follow it. */
  isPageFull: boolean;
}

type Position = Pick<Cursor, 'lastRow' | 'snapshot'> & { version: number | SQL };

interface FeedFilter {
  member: Viewer;
  cursor?: Position;
  /** The first date of the snapshot, during a first sync. */
  firstDate?: string;
}

type PreparedFeed = ReturnType<ReturnType<typeof selectFeed>['prepare']>;

export type QueryFeed = (
  database: Queryable,
  request: FeedFilter & { member: Member; cursor?: Cursor },
) => Promise<{ epoch: string; siteVersion: number; changes: Change[] }>;

/** Orders by version, type and id, so that a page can end inside one version and skip nothing. */
function isAfterCursor(
  cursor: Position | undefined,
  version: SQLWrapper,
  type: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  if (!cursor?.lastRow) {
    // The upper bound excludes no row. It makes the planner expect few rows, and use the index.
    return cursor && and(gt(version, cursor.version), lte(version, siteCounters.version));
  }
  return and(
    gte(version, cursor.version),
    sql`(${version}, ${type} collate "C", ${id}) > (${cursor.version}, ${cursor.lastRow.type}, ${cursor.lastRow.id})`,
  );
}

/** A row that changes while the snapshot is paged is delivered whatever its date. */
function buildSnapshotFilter(
  type: RecordType,
  { member, cursor, firstDate }: FeedFilter,
): SQL | undefined {
  if (!firstDate || !type.isInSnapshot) {
    return undefined;
  }
  return or(
    sql`(${type.isInSnapshot(firstDate, member) ?? sql`true`})`,
    cursor?.snapshot && gt(type.table.version, cursor.snapshot.version),
  );
}

function selectChangedRecords(type: RecordType, feedFilter: FeedFilter): SQL {
  const { version, id } = type.table;
  const typeName = sql`${type.name}::text`;
  const snapshotFilter = buildSnapshotFilter(type, feedFilter);
  const filter = and(
    buildVisibilityFilter(type, feedFilter.member),
    isAfterCursor(feedFilter.cursor, version, typeName, id),
    snapshotFilter,
  );
  // A snapshot sorts by an expression: a scan in the index's order would read all history first.
  const sortKey = snapshotFilter ? sql`${version} + 0` : version;
  return sql`(select ${version}, ${typeName}, ${id}, row_to_json(record) from ${type.source}
              where ${filter} order by ${sortKey}, ${id} limit ${PAGE_LIMIT})`;
}

function selectTombstones({ member, cursor }: FeedFilter): SQL {
  const { version, recordType, recordId } = tombstones;
  const filter = and(
    eq(tombstones.siteId, member.siteId),
    or(isNull(tombstones.userId), eq(tombstones.userId, member.userId)),
    cursor ? isAfterCursor(cursor, version, recordType, recordId) : sql`false`,
    cursor?.snapshot && gt(version, cursor.snapshot.version),
  );
  return sql`(select ${version}, ${recordType}, ${recordId}, null::json from ${tombstones} where ${filter})`;
}

/** One statement, so the changes and the site's version come from one database snapshot. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type.
function selectFeed(database: Queryable, types: RecordType[], filter: FeedFilter) {
  const branches = [
    ...types.map(type => selectChangedRecords(type, filter)),
    selectTombstones(filter),
  ];
  const changes = sql<Change[]>`(
    select coalesce(json_agg(page), '[]') from (
      select version, type, id, record,
        row_count = ${PAGE_LIMIT} or total_byte_count >= ${PAGE_BYTE_LIMIT} as "isPageFull"
      from (
        select *, row_number() over feed_order as row_count,
          sum(byte_count) over feed_order as total_byte_count
        from (
          select *, coalesce(octet_length(record::text), 0) as byte_count
          from (${sql.join(branches, sql` union all `)}) change (version, type, id, record)
          order by version, type collate "C", id limit ${PAGE_LIMIT}
        ) candidate
        window feed_order as (order by version, type collate "C", id rows unbounded preceding)
      ) measured
      where total_byte_count - byte_count < ${PAGE_BYTE_LIMIT} order by version, type collate "C", id
    ) page)`;
  return database
    .select({ epoch: siteCounters.epoch, siteVersion: siteCounters.version, changes })
    .from(siteCounters)
    .where(eq(siteCounters.siteId, filter.member.siteId));
}

/** Every phone asks for the changes after a whole version all day, so that form is prepared. */
function defineIncrementalFeed(
  types: RecordType[],
  role: Role,
): (database: Queryable) => PreparedFeed {
  return definePreparedQuery(database =>
    selectFeed(database, types, {
      member: {
        role,
        siteId: createParameter('siteId', 'uuid'),
        userId: createParameter('userId', 'uuid'),
      },
      cursor: { version: createParameter('version', 'bigint') },
    }).prepare(`${role}_feed`),
  );
}

export function createFeedQuery(types: RecordType[]): QueryFeed {
  const preparedQueries = {
    admin: defineIncrementalFeed(types, 'admin'),
    worker: defineIncrementalFeed(types, 'worker'),
  };
  const runWorkerQuery = createConcurrencyLimit(MAX_CONCURRENT_WORKER_QUERIES);
  const runWorkerSnapshot = createConcurrencyLimit(MAX_CONCURRENT_WORKER_SNAPSHOTS);

  const executeQuery: QueryFeed = async (database, request) => {
    const { member, cursor, firstDate } = request;
    const rows =
      cursor && !cursor.lastRow && !firstDate
        ? preparedQueries[member.role](database).execute({ ...member, version: cursor.version })
        : selectFeed(database, types, request);
    return getFirstRow(await rows);
  };
  return (database, request) => {
    if (request.member.role === 'admin') {
      return executeQuery(database, request);
    }
    const runQuery = request.firstDate ? runWorkerSnapshot : runWorkerQuery;
    return runQuery(() => executeQuery(database, request));
  };
}
