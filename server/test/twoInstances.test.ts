import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databases.js';
import { alertAdministrators } from '../src/features/alerts/index.js';
import { consumeRateLimit } from '../src/http/rateLimit.js';
import { enqueueJobs } from '../src/jobs/job.js';
import { startJobRunner } from '../src/jobs/jobRunner.js';
import { runSiteWrite } from '../src/records/siteWrite.js';
import { createClient } from './client.js';
import { openAuthenticatedSocket, startInstance } from './instances.js';
import { useTestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const server = useTestServer();

function startTwoInstances(options?) {
  return Promise.all([startInstance(server, options), startInstance(server, options)]);
}

it('delivers an alert to a socket of the other instance', async () => {
  const [first, second] = await startTwoInstances();
  const { siteId, admin } = await server.createSite();
  const socket = await openAuthenticatedSocket(second, admin.token);

  await runSiteWrite(first.dependencies, siteId, write =>
    alertAdministrators(write, { kind: 'example', recordId: randomUUID() }),
  );

  await socket.waitForMessage({ type: 'alert', siteId, kind: 'example' });
});

it('closes a socket whose token is revoked on the other instance', async () => {
  const [first, second] = await startTwoInstances();
  const { worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(second, worker.token);

  await createClient(first.url, worker.token).delete('/auth/session').expect(204);

  expect(await socket.closeCode).toBe(4401);
});

it('sends one verification code when both instances get the request', async () => {
  const instances = await startTwoInstances();

  const responses = await Promise.all(
    instances.map(({ url }) => createClient(url).post('/auth/code', { phone: '010-2345-6789' })),
  );

  expect(responses.map(response => response.status).sort()).toEqual([204, 429]);
  expect(server.smsGateway.messages).toHaveLength(1);
});

it('counts the attempts on both instances against one rate limit', async () => {
  const instances = await startTwoInstances();
  const limit = { name: 'example', maxCount: 5, periodSeconds: 3600 };

  const results = await Promise.allSettled(
    Array.from({ length: 10 }, (_, index) =>
      consumeRateLimit(instances[index % 2].dependencies.database, limit, 'key'),
    ),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(5);
});

it('runs each job once', async () => {
  const instances = await startTwoInstances();
  const payloads = Array.from({ length: 50 }, (_, index) => ({ index }));
  const handledPayloads = [];
  const job = { name: 'example', run: async (_, payload) => void handledPayloads.push(payload) };
  const runners = await Promise.all(
    instances.map(({ dependencies }) => startJobRunner(dependencies, [job])),
  );

  await enqueueJobs(server.database, job, payloads);
  await waitUntil(() => expect(handledPayloads.length).toBeGreaterThanOrEqual(payloads.length));
  await Promise.all(runners.map(runner => runner.stop()));

  expect(handledPayloads.sort((left, right) => left.index - right.index)).toEqual(payloads);
});

it('applies each migration once when both instances start on an empty database', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const fileNames = readdirSync(new URL('../migrations', import.meta.url));

  const [{ dependencies }] = await startTwoInstances({ databaseUrl });

  const { rowCount } = await dependencies.database.execute(
    sql`select 1 from drizzle.__drizzle_migrations`,
  );
  expect(rowCount).toBe(fileNames.filter(name => name.endsWith('.sql')).length);
});
