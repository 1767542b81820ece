import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from these builders. */

export function createInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function createVersionColumn() {
  return bigint({ mode: 'number' }).notNull();
}

/** The columns of every table in the change feed. Index each such table by `(siteId, version)`. */
export function createRecordColumns() {
  return {
    id: uuid().primaryKey().defaultRandom(),
    siteId: uuid().notNull(),
    version: createVersionColumn(),
  };
}
