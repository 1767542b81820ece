import { Logger, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import type { Job } from './job.js';

const CONCURRENCY = 4;

/** graphile-worker logs error messages, which can hold query parameters. */
export const silentJobLogger = new Logger(() => () => {});

export function createRunnerOptions(dependencies: Dependencies, jobs: Job[]): RunnerOptions {
  async function runJob(job: Job, payload: unknown): Promise<void> {
    try {
      await job.run(dependencies, payload);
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
      jobs.map(job => [job.name, (payload: unknown) => runJob(job, payload)]),
    ),
  };
}

export function startJobRunner(dependencies: Dependencies, jobs: Job[]): Promise<Runner> {
  const crontabLines = jobs.flatMap(job => (job.schedule ? [`${job.schedule} ${job.name}`] : []));
  return run({
    ...createRunnerOptions(dependencies, jobs),
    concurrency: CONCURRENCY,
    crontab: `${crontabLines.join('\n')}\n`,
  });
}
