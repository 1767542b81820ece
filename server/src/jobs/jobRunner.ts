import { sql } from 'drizzle-orm';
import { Logger, run, type JobHelpers, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';

const CONCURRENCY = 4;
const LOCK_CHECK_INTERVAL_MS = 5000;

/** graphile-worker logs error messages, which can hold query parameters. */
export const silentJobLogger = new Logger(() => () => {});

export function createRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  async function runJob(job: Job, payload: unknown, helpers: JobHelpers): Promise<void> {
    try {
      await job.run(dependencies, payload, helpers.abortSignal);
    } catch (error) {
      dependencies.logger.error({ error, jobName: job.name }, 'Job failed');
      throw error;
    }
  }

  return {
    pgPool: dependencies.database.$client,
    logger: silentJobLogger,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        (payload: unknown, helpers: JobHelpers) => runJob(job, payload, helpers),
      ]),
    ),
  };
}

/**
 * graphile-worker keeps the lock of an interrupted job for 4 hours, too long for an urgent SMS.
 * Only a scheduled job can run for a minute, and its next occurrence replaces a lost one.
 */
async function releaseAbandonedJobs({ database }: Dependencies, jobs: Job[]): Promise<void> {
  const jobNames = jobs.filter(job => !job.schedule).map(job => job.name);
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '1 minute' and task_identifier = any(${sql.param(jobNames)})
    having count(*) > 0`);
}

export async function startJobRunner(
  dependencies: Dependencies,
  jobs: Job[],
): Promise<{ stop(): Promise<void> }> {
  const crontabLines = jobs.flatMap(job => (job.schedule ? [`${job.schedule} ${job.name}`] : []));
  const runner = await run({
    ...createRunnerOptions(dependencies, jobs),
    concurrency: CONCURRENCY,
    crontab: `${crontabLines.join('\n')}\n`,
  });
  const lockTimer = setInterval(() => {
    releaseAbandonedJobs(dependencies, jobs).catch((error: unknown) =>
      dependencies.logger.warn({ error }, 'Abandoned jobs were not released'),
    );
  }, LOCK_CHECK_INTERVAL_MS);
  return {
    stop() {
      clearInterval(lockTimer);
      return runner.stop();
    },
  };
}
