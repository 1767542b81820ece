import { sql } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import { sendDeferredEscalationJob } from './service.js';
import { sendSmsJob } from './smsQueue.js';

/**
 * graphile-worker keeps the locks of a killed process for 4 hours. A send times out after 10 s, so
 * a worker that has held an SMS job for a minute is dead, and its jobs can run again.
 */
export const releaseAbandonedSmsJob: Job = {
  name: 'releaseAbandonedSms',
  schedule: '* * * * *',
  async run({ database }) {
    await database.execute(sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where task_identifier in (${sendSmsJob.name}, ${sendDeferredEscalationJob.name})
          and locked_at < now() - interval '1 minute'))`);
  },
};
