import { and, eq, gt, gte, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import type { Member } from '../../records/member.js';
import { buildVisibilityFilter } from '../../records/recordQueries.js';
import type { RecordType } from '../../records/recordType.js';
import { siteCounters, tombstones } from '../../records/tables.js';
import type { Cursor } from './cursor.js';

export interface Change {
  version: number;
  type: string;
  id: string;
  /** Null for a deletion. */
  record: object | null;
}

export interface FeedRequest {
  member: Member;
  cursor?: Cursor;
  /** The first date of the snapshot, during a first sync. */
  firstDate?: string;
  maxRowCount: number;
}

type FeedRows = { epoch: string; siteVersion: number; changes: Change[] };

/** Orders by version, type and id, so that a page can end inside one version and skip nothing. */
function isAfterCursor(
  cursor: Cursor | undefined,
  version: SQLWrapper,
  type: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  if (!cursor?.lastRow) {
    return cursor && gt(version, cursor.version);
  }
  return and(
    gte(version, cursor.version),
    sql`(${version}, ${type} collate "C", ${id}) > (${cursor.version}, ${cursor.lastRow.type}, ${cursor.lastRow.id})`,
  );
}

/** A row that changes while the snapshot is paged is delivered whatever its date. */
function buildSnapshotFilter(
  type: RecordType,
  { member, cursor, firstDate }: FeedRequest,
): SQL | undefined {
  if (!firstDate || !type.isInSnapshot) {
    return undefined;
  }
  return or(
    sql`(${type.isInSnapshot(firstDate, member) ?? sql`true`})`,
    cursor?.snapshot && gt(type.table.version, cursor.snapshot.version),
  );
}

function selectChangedRecords(type: RecordType, request: FeedRequest): SQL {
  const { version, id } = type.table;
  const typeName = sql`${type.name}::text`;
  const filter = and(
    buildVisibilityFilter(type, request.member),
    isAfterCursor(request.cursor, version, typeName, id),
    buildSnapshotFilter(type, request),
  );
  return sql`(select ${version}, ${typeName}, ${id}, row_to_json(record) from ${type.source}
              where ${filter} order by ${version}, ${id} limit ${request.maxRowCount})`;
}

function selectTombstones({ member, cursor }: FeedRequest): SQL {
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
export async function queryFeed(
  database: Queryable,
  types: RecordType[],
  request: FeedRequest,
): Promise<FeedRows> {
  const branches = [
    ...types.map(type => selectChangedRecords(type, request)),
    selectTombstones(request),
  ];
  const { rows } = await database.execute<FeedRows>(sql`
    select ${siteCounters.epoch}, ${siteCounters.version}::float8 as "siteVersion", (
      select coalesce(json_agg(page), '[]') from (
        select * from (${sql.join(branches, sql` union all `)}) change (version, type, id, record)
        order by version, type collate "C", id limit ${request.maxRowCount}
      ) page
    ) as changes
    from ${siteCounters} where ${eq(siteCounters.siteId, request.member.siteId)}`);
  return getFirstRow(rows);
}
