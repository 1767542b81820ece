import { appSchema, Database, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Device } from '../device/device';
import { getOrCreate } from '../utils/collections';
import { createJsonModel, JSON_COLUMN, JsonTable } from './JsonTable';

type DatabaseDevice = Pick<Device, 'createDatabaseAdapter'>;

/**
 * WatermelonDB erases a database when its version changes and no migration step covers the change.
 * Raise the cache's version to discard it after a record's shape changes. A new version of the
 * other two needs a migration.
 */
const DEFINITIONS = {
  preferences: {
    version: 1,
    tableNames: ['preferences'],
    migrations: schemaMigrations({ migrations: [] }),
  },
  outbox: {
    version: 1,
    tableNames: ['queued_writes', 'drafts'],
    migrations: schemaMigrations({ migrations: [] }),
  },
  cache: { version: 1, tableNames: ['records', 'feed_positions'], migrations: undefined },
} as const;

type DatabaseKind = keyof typeof DEFINITIONS;

/** A database has one connection and a table one mirror, also across sign-outs. */
const openedByDevice = new Map<
  DatabaseDevice,
  { databases: Map<string, Database>; tables: Map<string, Promise<unknown>> }
>();

function createDatabase(device: DatabaseDevice, kind: DatabaseKind, dbName: string): Database {
  const { version, tableNames, migrations } = DEFINITIONS[kind];
  const tables = tableNames.map(name =>
    tableSchema({ name, columns: [{ name: JSON_COLUMN, type: 'string' }] }),
  );
  return new Database({
    adapter: device.createDatabaseAdapter({
      dbName,
      schema: appSchema({ version, tables }),
      migrations,
    }),
    modelClasses: tableNames.map(createJsonModel),
  });
}

/** The `outbox` and `cache` databases exist once per `userId`. */
export function openTable<Value, Kind extends DatabaseKind = DatabaseKind>(
  device: DatabaseDevice,
  kind: Kind,
  tableName: (typeof DEFINITIONS)[Kind]['tableNames'][number],
  userId?: string,
): Promise<JsonTable<Value>> {
  const dbName = userId ? `${kind}_${userId}` : kind;
  const { databases, tables } = getOrCreate(openedByDevice, device, () => ({
    databases: new Map(),
    tables: new Map(),
  }));
  const tableKey = `${dbName}/${tableName}`;
  const table = getOrCreate(tables, tableKey, async () => {
    const database = getOrCreate(databases, dbName, () => createDatabase(device, kind, dbName));
    return JsonTable.load(database.get(tableName));
  });
  // A failed load is not kept, so that a restart from the error screen tries again.
  table.catch(() => tables.delete(tableKey));
  return table as Promise<JsonTable<Value>>;
}
