import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createUnreachableError } from '../src/database/connection.js';

export const devDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/musahi_dev';

const DUPLICATE_DATABASE = '42P04';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.toString();
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeOnServer(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: unknown) => {
    throw createUnreachableError(error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeOnServer(
      databaseUrl,
      `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE)) {
      throw error;
    }
  }
}

/** Creates a database with a random name beside the dev database, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    devDatabaseUrl,
    `musahi_test_${randomBytes(6).toString('hex')}`,
  );
  const template = templateUrl ? getQuotedName(templateUrl) : 'template0';
  await executeOnServer(
    databaseUrl,
    `create database ${getQuotedName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeOnServer(databaseUrl, `drop database ${getQuotedName(databaseUrl)} with (force)`);
}
