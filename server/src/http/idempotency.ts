import { inArray } from 'drizzle-orm';
import type { Request } from 'express';
import { defineBatchedQuery } from '../database/batchedQuery.js';
import { buildBulkInsert } from '../database/bulkInsert.js';
import type { SiteWrite } from '../records/siteWrite.js';
import { idempotencyKeys } from '../records/tables.js';
import { computeSha256 } from '../utils/secrets.js';
import { idempotencyKeyReused, ProblemError, type Problem } from './problem.js';
import { idSchema, parseInput } from './schemas.js';

export type Outcome<Result> = { result: Result } | { problem: Problem };

type StoredOutcome = typeof idempotencyKeys.$inferSelect;

const findStoredOutcome = defineBatchedQuery<string, StoredOutcome | undefined>(
  async (transaction, keys) => {
    const rows = await transaction
      .select()
      .from(idempotencyKeys)
      .where(inArray(idempotencyKeys.key, keys));
    return keys.map(key => rows.find(row => row.key === key));
  },
);

const storeOutcome = defineBatchedQuery<StoredOutcome, void>(async (transaction, rows) => {
  await transaction.execute(buildBulkInsert(idempotencyKeys, rows));
  return rows.map(() => undefined);
});

/**
 * Returns the stored outcome of a replayed `Idempotency-Key`, or executes the write and stores its
 * outcome in the same transaction. The site's counter lock serializes concurrent replays.
 */
export async function runOncePerKey<Result>(
  { transaction, now }: SiteWrite,
  userId: string,
  request: Request,
  executeWrite: () => Promise<Outcome<Result>>,
): Promise<Outcome<Result>> {
  const header = parseInput(idSchema.optional(), request.get('Idempotency-Key'), 'Idempotency-Key');
  if (!header) {
    return executeWrite();
  }
  const key = `${userId}:${header}`;
  const requestHash = computeSha256(JSON.stringify([request.method, request.url, request.body]));
  const stored = await findStoredOutcome(transaction, key);
  if (stored) {
    if (stored.requestHash !== requestHash) {
      throw new ProblemError(idempotencyKeyReused);
    }
    return stored.outcome as Outcome<Result>;
  }
  const outcome = await executeWrite();
  await storeOutcome(transaction, { key, requestHash, outcome, createdAt: now });
  return outcome;
}
