import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from './connection.js';

/** Returns a function that calls `prepareQuery` once per database, so its SQL is built once. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Queryable) => Query,
): (database: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return database => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}

/**
 * A parameter of a prepared statement. The subquery hides its value from the planner, which would
 * otherwise plan the statement again for each value.
 */
export function createParameter(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}
