import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createSession } from '../src/features/auth/index.js';
import { DAY_MS } from '../src/utils/siteTime.js';
import { createClient } from './client.js';
import { openAuthenticatedSocket, openSocket, startInstance } from './instances.js';
import { useTestServer } from './testServer.js';
import { waitUntil } from './waitUntil.js';

const server = useTestServer();

/** Returns the payload. It also marks a position in a socket's ordered messages. */
async function pushInvalidation(instance, userIds) {
  const payload = { type: 'invalidation', siteId: randomUUID() };
  await instance.dependencies.pushGateway.notify(userIds, payload);
  return payload;
}

it('closes the socket of an unknown token', async () => {
  const socket = await openSocket(await startInstance(server), 'unknown');

  expect(await socket.closeCode).toBe(4401);
  expect(socket.messages).toEqual([]);
});

it('closes the socket of an expired token', async () => {
  const { worker } = await server.createSite();
  server.clock.advanceTime(180 * DAY_MS);

  const socket = await openSocket(await startInstance(server), worker.token);

  expect(await socket.closeCode).toBe(4401);
});

it('closes a socket whose first message is over the size limit', async () => {
  const socket = await openSocket(await startInstance(server), 'x'.repeat(2000));

  expect(await socket.closeCode).toBe(1009);
});

it('does not report a database failure as an invalid token', async () => {
  const instance = await startInstance(server);
  const { worker } = await server.createSite();
  vi.spyOn(instance.dependencies.database, 'execute').mockImplementation(() => {
    throw new Error('connection lost');
  });

  const socket = await openSocket(instance, worker.token);

  expect(await socket.closeCode).toBe(1011);
});

it("does not deliver another user's message", async () => {
  const instance = await startInstance(server);
  const { admin, worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(instance, worker.token);

  const adminPayload = await pushInvalidation(instance, [admin.userId]);
  await socket.waitForMessage(await pushInvalidation(instance, [worker.userId]));

  expect(socket.messages).not.toContainEqual(adminPayload);
});

it('delivers a message that has 1,000 recipients', async () => {
  const instance = await startInstance(server);
  const { worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(instance, worker.token);
  const otherUserIds = Array.from({ length: 999 }, () => randomUUID());

  const payload = await pushInvalidation(instance, [...otherUserIds, worker.userId]);

  await socket.waitForMessage(payload);
});

it("keeps the socket of the user's other phone after a sign-out", async () => {
  const instance = await startInstance(server);
  const { worker } = await server.createSite();
  const otherToken = await createSession(server.database, worker.userId, server.clock.now());
  const socket = await openAuthenticatedSocket(instance, worker.token);
  const otherSocket = await openAuthenticatedSocket(instance, otherToken);

  await createClient(instance.url, worker.token).delete('/auth/session').expect(204);
  await socket.closeCode;

  await otherSocket.waitForMessage(await pushInvalidation(instance, [worker.userId]));
});

it('closes the socket of a member who is removed', async () => {
  const instance = await startInstance(server);
  const { admin, worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(instance, worker.token);

  await createClient(instance.url, admin.token)
    .post(`/members/${worker.membershipId}/remove`)
    .expect(200);

  expect(await socket.closeCode).toBe(4403);
});

it("stops delivering a site's messages to a removed member", async () => {
  const instance = await startInstance(server);
  const { siteId, admin, worker } = await server.createSite();
  const { changeAnnouncer } = instance.dependencies;
  await admin.post(`/members/${worker.membershipId}/remove`).expect(200);
  const socket = await openAuthenticatedSocket(instance, worker.token);

  changeAnnouncer.announceChange(siteId, { includesEveryMember: true, userIds: new Set() });
  await changeAnnouncer.flushInvalidations();
  await socket.waitForMessage(await pushInvalidation(instance, [worker.userId]));

  expect(socket.messages).not.toContainEqual({ type: 'invalidation', siteId });
});

it('delivers messages again after PostgreSQL ends the subscription', async () => {
  const instance = await startInstance(server);
  const { worker } = await server.createSite();
  const socket = await openAuthenticatedSocket(instance, worker.token);
  const payload = { type: 'invalidation', siteId: randomUUID() };

  const { rowCount } = await server.database.execute(sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query = 'listen musahi_push'`);

  expect(rowCount).toBe(1);
  await waitUntil(async () => {
    await instance.dependencies.pushGateway.notify([worker.userId], payload);
    expect(socket.messages).toContainEqual(payload);
  });
});
