import { expect, it, onTestFinished } from 'vitest';
import { createClient } from '../../../test/client.js';
import { FakeSmsGateway } from '../../../test/fakes.js';
import { sendStopWorkRequest } from '../../../test/stopWork.js';
import { useTestServer } from '../../../test/testServer.js';
import { startServer } from '../../server.js';
import { MINUTE_MS } from '../../utils/siteTime.js';

const server = useTestServer();
const FIRST_TEXT = '[무사히] 작업중지 요청: Kim Minsu (Test site)';
const REPEAT_TEXT = '[무사히] 미확인 작업중지 요청: Kim Minsu (Test site)';

async function runJobsAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJobs();
}

/** Starts the production server, with its job runner, on the test database. */
function startInstance(smsGateway) {
  const { databaseUrl, dependencies } = server;
  return startServer({ ...dependencies, smsGateway, databaseUrl, host: '127.0.0.1', port: 0 });
}

it('sends one SMS before 2 minutes have passed', async () => {
  const { admin, worker } = await server.createSite();
  await sendStopWorkRequest(worker);

  await runJobsAfter(2 * MINUTE_MS - 1);

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([FIRST_TEXT]);
});

it('repeats the SMS of a request that is unacknowledged after 2 minutes', async () => {
  const { admin, worker } = await server.createSite();
  await sendStopWorkRequest(worker);

  await runJobsAfter(2 * MINUTE_MS);

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([FIRST_TEXT, REPEAT_TEXT]);
});

it('does not repeat the SMS of an acknowledged request', async () => {
  const { admin, worker } = await server.createSite();
  const { id } = await sendStopWorkRequest(worker);
  await admin.post(`/stop-work-requests/${id}/acknowledge`).expect(200);

  await runJobsAfter(2 * MINUTE_MS);

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([FIRST_TEXT]);
});

it('sends an undelivered SMS after a server restart', { timeout: 30_000 }, async () => {
  const { admin, worker } = await server.createSite();
  const unavailableGateway = Object.assign(new FakeSmsGateway(), { isAvailable: false });
  const firstInstance = await startInstance(unavailableGateway);
  await sendStopWorkRequest({ ...worker, ...createClient(firstInstance.url, worker.token) });
  await firstInstance.stop();

  const secondInstance = await startInstance(server.smsGateway);
  onTestFinished(() => secondInstance.stop());

  await expect
    .poll(() => server.smsGateway.getTextsTo(admin.phone), { timeout: 20_000 })
    .toEqual([FIRST_TEXT]);
});
