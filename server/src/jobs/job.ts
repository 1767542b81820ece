import { sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';

export interface Job<Payload = unknown> {
  name: string;
  /** A crontab schedule in UTC, for a job that recurs with no payload. */
  schedule?: string;
  /**
   * A rejection retries the job with exponential backoff, so `run` must be safe to repeat.
   * `shutdownSignal` aborts a few seconds after the server begins to stop.
   */
  run(dependencies: Dependencies, payload: Payload, shutdownSignal: AbortSignal): Promise<void>;
}

export interface JobOptions {
  runAt?: Date;
  /** Lower numbers run first. Default: 0. */
  priority?: number;
  maxAttempts?: number;
}

/** Adds one job per payload. In a transaction, the jobs commit with their cause. */
export async function enqueueJobs<Payload>(
  database: Queryable,
  job: Job<Payload>,
  payloads: Payload[],
  { runAt, priority, maxAttempts }: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    select 1 from graphile_worker.add_jobs(array(
      select (${job.name}, payload, null, ${runAt ?? null}, ${maxAttempts ?? null}, null,
              ${priority ?? null}, null)::graphile_worker.job_spec
      from json_array_elements(${JSON.stringify(payloads)}::json) payload))`);
}
