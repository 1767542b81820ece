import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Viewer } from './member.js';

export type RecordTable = PgTable & { id: PgColumn; siteId: PgColumn; version: PgColumn };

/** Extend this for the schema of every record type. */
export const recordSchema = z.object({ id: z.uuid(), siteId: z.uuid(), version: z.int() });

interface RecordTypeDefinition<Schema extends z.ZodObject> {
  /** The key under `records` in the change feed. */
  name: string;
  table: RecordTable;
  /** Each field is read from the column of the same name, unless `computedFields` has it. */
  schema: Schema;
  computedFields?: Partial<Record<keyof Schema['shape'], SQL>>;
  /** The one visibility rule, for the feed and the `GET` routes. */
  isVisibleTo(member: Viewer): SQL | undefined;
  /** Limits a first sync to rows from `firstDate` on and rows still open. Default: every row. */
  isInSnapshot?(firstDate: string, member: Viewer): SQL | undefined;
}

export interface RecordType<Schema extends z.ZodObject = z.ZodObject> extends Omit<
  RecordTypeDefinition<Schema>,
  'computedFields'
> {
  /** A `from` clause in which `record` is the row in the shape of `schema`. */
  source: SQL;
}

export function defineRecordType<Schema extends z.ZodObject>({
  computedFields,
  ...definition
}: RecordTypeDefinition<Schema>): RecordType<Schema> {
  const expressions: Record<string, PgColumn | SQL | undefined> = {
    ...getTableColumns(definition.table),
    ...computedFields,
  };
  const fields = Object.keys(definition.schema.shape).map(field => {
    if (!expressions[field]) {
      throw new Error(`Field ${field} of record type ${definition.name} has no column`);
    }
    return sql`${expressions[field]} as ${sql.identifier(field)}`;
  });
  const source = sql`${definition.table}, lateral (select ${sql.join(fields, sql`, `)}) record`;
  return { ...definition, source };
}

export function allowEveryMember(): SQL {
  return sql`true`;
}

export function allowAdministrators(member: Viewer): SQL {
  return member.role === 'admin' ? sql`true` : sql`false`;
}

export function allowAdministratorsAndOwner(member: Viewer, ownerColumn: PgColumn): SQL {
  return member.role === 'admin' ? sql`true` : eq(ownerColumn, member.userId);
}
