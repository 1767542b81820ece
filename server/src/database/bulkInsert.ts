import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Builds an `insert` that sends `rows` as one JSON parameter, where Drizzle's builds a parameter
 * for every value. A column gets its default only when no row has that field.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) =>
    rows.some(row => field in row),
  );
  const columnNames = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const fieldDefinitions = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  return sql`insert into ${table} (${sql.raw(columnNames.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}) input (${sql.raw(fieldDefinitions.join())})`;
}
