import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import type { SiteWrite } from '../records/siteWrite.js';
import { idempotencyKeys } from '../records/tables.js';
import { computeSha256 } from '../utils/secrets.js';
import { idempotencyKeyReused, ProblemError, type Problem } from './problem.js';
import { idSchema, parseInput } from './schemas.js';

export type Outcome<Result> = { result: Result } | { problem: Problem };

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
  const [stored] = await transaction
    .select()
    .from(idempotencyKeys)
    .where(eq(idempotencyKeys.key, key));
  if (stored) {
    if (stored.requestHash !== requestHash) {
      throw new ProblemError(idempotencyKeyReused);
    }
    return stored.outcome as Outcome<Result>;
  }
  const outcome = await executeWrite();
  await transaction.insert(idempotencyKeys).values({ key, requestHash, outcome, createdAt: now });
  return outcome;
}
