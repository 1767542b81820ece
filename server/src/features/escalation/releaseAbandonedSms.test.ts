import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { useTestServer } from '../../../test/testServer.js';
import { enqueueJobs } from '../../jobs/job.js';
import { releaseAbandonedSmsJob } from './releaseAbandonedSms.js';
import { sendSmsJob } from './smsQueue.js';

const server = useTestServer();

/** Returns the texts that are sent after another worker has held the job for `lockDuration`. */
async function releaseAndRunJobs(lockDuration) {
  const { admin } = await server.createSite();
  await enqueueJobs(server.database, sendSmsJob, [{ userId: admin.userId, text: 'Stop-work' }]);
  await server.database.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = 'other-worker', locked_at = now() - ${lockDuration}::interval`);
  await releaseAbandonedSmsJob.run(server.dependencies);
  await server.runJobs();
  return server.smsGateway.getTextsTo(admin.phone);
}

it('sends an SMS that a killed process had locked', async () => {
  expect(await releaseAndRunJobs('2 minutes')).toEqual(['Stop-work']);
});

it('leaves an SMS that another process is sending', async () => {
  expect(await releaseAndRunJobs('5 seconds')).toEqual([]);
});
