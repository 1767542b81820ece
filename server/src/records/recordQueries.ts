import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from '../database/connection.js';
import { getFirstRow } from '../database/rows.js';
import { notFound, ProblemError } from '../http/problem.js';
import { SerializedJson } from '../http/serializedJson.js';
import type { Member, Viewer } from './member.js';
import type { RecordType } from './recordType.js';

export function buildVisibilityFilter(type: RecordType, member: Viewer): SQL | undefined {
  return and(eq(type.table.siteId, member.siteId), sql`(${type.isVisibleTo(member)})`);
}

/** Throws `not_found` for a record that does not exist and for one that `member` may not see. */
export async function getRecord<Schema extends z.ZodObject>(
  database: Queryable,
  type: RecordType<Schema>,
  member: Member,
  id: string,
): Promise<z.output<Schema>> {
  const { rows } = await database.execute<{ record: z.output<Schema> }>(
    sql`select row_to_json(record) as record from ${type.source}
        where ${and(buildVisibilityFilter(type, member), eq(type.table.id, id))}`,
  );
  if (!rows[0]) {
    throw new ProblemError(notFound);
  }
  return rows[0].record;
}

/** Returns `{ items }` of the visible rows that match `filter`. PostgreSQL serializes the JSON. */
export async function listRecords<Schema extends z.ZodObject>(
  database: Queryable,
  type: RecordType<Schema>,
  member: Member,
  filter?: SQL,
): Promise<SerializedJson<{ items: z.output<Schema>[] }>> {
  const { rows } = await database.execute<{ body: string }>(
    sql`select concat('{"items":[', string_agg(row_to_json(record)::text, ','), ']}') as body
        from ${type.source}
        where ${and(buildVisibilityFilter(type, member), filter)}`,
  );
  return new SerializedJson(getFirstRow(rows).body);
}
