import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection.js';
import { ProblemError, rateLimited } from './problem.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  name: string;
  maxCount: number;
  periodSeconds: number;
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.periodSeconds,
  });
}

/** Counts one attempt for `key`, and throws `rate_limited` past the limit. Not for use in a transaction. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
      throw new ProblemError(rateLimited, { retryAfterSeconds });
    }
    throw rejection;
  }
}

export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).reward(key);
}
