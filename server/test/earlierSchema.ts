import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { connectDatabase } from '../src/database/connection.js';
import { createLogger } from '../src/logger.js';

/** Returns a database with the migrations that precede `migrationTag`, for the current test. */
export async function createDatabaseBefore(migrationTag) {
  const directory = await mkdtemp(join(tmpdir(), 'musahi-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(new URL('../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.filter(entry => entry.tag < migrationTag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));

  const databaseUrl = await createTemporaryDatabase();
  const database = await connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  await migrate(database, { migrationsFolder: directory });
  return database;
}
