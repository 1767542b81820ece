import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createLogger } from '../src/logger.js';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const database = await connectDatabase(templateUrl, createLogger('silent'));
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
