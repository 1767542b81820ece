import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startupError.js';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 15_000;

export function createUnreachableError(cause: unknown): StartupError {
  const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
  return new StartupError(
    `Cannot connect to PostgreSQL (${reason}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/database.`,
  );
}

/**
 * Drizzle's `transaction` on a pool never releases a client whose `begin` fails, so a restart of
 * PostgreSQL under load would exhaust the pool. Transactions therefore check out their own client.
 */
function createDatabase(pool: pg.Pool): Database {
  const config = { casing: 'snake_case' } as const;
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const database = drizzle(pool, config);
  database.transaction = async (callback, transactionConfig) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, config);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(callback, transactionConfig).finally(() => client.release());
  };
  return database;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL serializes records itself, so the session's zone decides their offset.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // A connection error with no listener ends the process, whether the client is idle or in use.
  const logError = (error: Error): void => logger.warn({ error }, 'PostgreSQL connection lost');
  pool.on('error', logError).on('connect', client => client.on('error', logError));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createUnreachableError(error);
  }
  return createDatabase(pool);
}
