import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readRecords } from '../../test/client.js';
import { useTestServer } from '../../test/testServer.js';
import { auditLog } from '../records/tables.js';

const server = useTestServer();

function createRequestBody(siteId) {
  const occurredAt = server.clock.now().toISOString();
  return {
    id: randomUUID(),
    siteId,
    occurredAt,
    description: 'Guardrail removed',
    location: '5F',
    photoIds: [],
  };
}

function sendRequest(member, body, key) {
  return member.post('/stop-work-requests', body).set('Idempotency-Key', key);
}

it('replays the first result for a repeated key', async () => {
  const { siteId, worker } = await server.createSite();
  const [body, key] = [createRequestBody(siteId), randomUUID()];
  const first = await sendRequest(worker, body, key).expect(201);

  const second = await sendRequest(worker, body, key).expect(201);

  expect(second.body).toEqual(first.body);
});

it('raises one alert for concurrent requests with one key', async () => {
  const { siteId, worker, admin } = await server.createSite();
  const [body, key] = [createRequestBody(siteId), randomUUID()];

  await Promise.all([1, 2, 3].map(() => sendRequest(worker, body, key).expect(201)));

  expect(await readRecords(admin, 'alert')).toHaveLength(1);
});

it('answers 422 for a key that is reused with another payload', async () => {
  const { siteId, worker } = await server.createSite();
  const key = randomUUID();
  await sendRequest(worker, createRequestBody(siteId), key).expect(201);

  await sendRequest(worker, createRequestBody(siteId), key).expect(422);
});

it("does not replay another user's result", async () => {
  const { siteId, worker, otherWorker } = await server.createSite();
  const [body, key] = [createRequestBody(siteId), randomUUID()];
  await sendRequest(worker, body, key).expect(201);

  await sendRequest(otherWorker, body, key).expect(409);
});

it('writes one audit entry with the actor and the record', async () => {
  const { siteId, worker } = await server.createSite();
  const body = createRequestBody(siteId);

  await sendRequest(worker, body, randomUUID()).expect(201);

  const entries = await server.database.select().from(auditLog).where(eq(auditLog.siteId, siteId));
  expect(entries).toMatchObject([{ actorId: worker.userId, recordId: body.id }]);
});

it('refuses to delete from the audit log', async () => {
  await expect(server.database.delete(auditLog)).rejects.toMatchObject({
    cause: { code: '23001' },
  });
});
