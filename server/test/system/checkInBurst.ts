import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { insertMembers } from '../../dev/factories.js';
import { createSession } from '../../src/features/auth/index.js';
import { createSite } from '../../src/features/sites/index.js';
import { generateSecret } from '../../src/utils/secrets.js';
import { ABNORMAL } from '../attendance.js';
import { createClient } from '../client.js';

const CONCURRENT_PHONE_COUNT = 200;
const RETRY_DELAY_MS = 250;
const BURST_TIMEOUT_MS = 120_000;

/** Creates a site with an administrator and `workerCount` workers, each with a client for `url`. */
export async function createBusySite(dependencies, url, workerCount) {
  const { database } = dependencies;
  const now = new Date();
  const siteId = await createSite(database, {
    name: 'Site',
    integrationKey: generateSecret(),
    now,
  });
  const fields = [{ role: 'admin' }, ...Array(workerCount).fill({})];
  const [admin, ...workers] = await Promise.all(
    (await insertMembers(dependencies, siteId, fields)).map(async member => ({
      ...member,
      ...createClient(url, await createSession(database, member.userId, now)),
    })),
  );
  return { siteId, admin, workers };
}

/**
 * Checks in every worker, one in ten with abnormal health. As the app's queue does, it repeats a
 * request with the same key until it is answered below 500.
 */
export async function startCheckInBurst({ siteId, admin, workers }) {
  const { body: payloads } = await admin.get('/qr-payloads', { siteId }).expect(200);
  const scan = { siteId, qrPayload: payloads.items[0].payload, occurredAt: new Date() };
  const deadline = performance.now() + BURST_TIMEOUT_MS;
  const burst = { responses: [], failedAttemptCount: 0 };

  async function sendUntilAnswered(worker, body) {
    const key = randomUUID();
    while (performance.now() < deadline) {
      const response = await worker
        .post('/attendance/check-in', body)
        .set('Idempotency-Key', key)
        .timeout(20_000)
        .catch(() => undefined);
      if (response?.status < 500) {
        return response;
      }
      burst.failedAttemptCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`A check-in was not answered within ${BURST_TIMEOUT_MS} ms`);
  }

  const remainingWorkers = workers.entries();
  async function sendRemainingCheckIns() {
    for (const [index, worker] of remainingWorkers) {
      const answer = index % 10 === 0 ? ABNORMAL : { healthStatus: 'normal' };
      burst.responses.push(
        await sendUntilAnswered(worker, { id: randomUUID(), ...scan, ...answer }),
      );
    }
  }
  burst.completion = Promise.all(
    Array.from({ length: CONCURRENT_PHONE_COUNT }, sendRemainingCheckIns),
  );
  return burst;
}
