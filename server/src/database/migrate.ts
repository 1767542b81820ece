import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { silentJobLogger } from '../jobs/jobRunner.js';
import type { Database } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** An advisory lock serializes instances that start at the same time. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query(`select pg_advisory_lock(hashtext('musahi_migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client, logger: silentJobLogger });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
