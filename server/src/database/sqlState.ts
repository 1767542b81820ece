import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Returns the SQLSTATE of a statement that PostgreSQL rejected, and undefined for other errors. */
export function getSqlState(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError && error.cause instanceof pg.DatabaseError
    ? error.cause.code
    : undefined;
}
