import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** Equals `column in (subquery)`, but PostgreSQL can use an index for it inside an `or`. */
export function isInSubquery(column: PgColumn, subquery: SQL): SQL {
  return sql`${column} = any(array(${subquery}))`;
}

/** `month` is `YYYY-MM`. A range, so that an index on `dateColumn` applies. */
export function isInMonth(dateColumn: PgColumn, month: string): SQL {
  const firstDate = sql`${`${month}-01`}::date`;
  return sql`(${dateColumn} >= ${firstDate} and ${dateColumn} < (${firstDate} + interval '1 month')::date)`;
}
