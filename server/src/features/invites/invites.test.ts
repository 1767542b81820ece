import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createInvite } from '../../../test/accounts.js';
import { readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { generateInviteCode } from './service.js';

const server = useTestServer();

it('generates 6-character codes without look-alike characters', () => {
  const codes = Array.from({ length: 1000 }, generateInviteCode);

  expect(codes.filter(code => !/^[^01BILOQSUZ]{6}$/.test(code))).toEqual([]);
});

it('delivers an invite to administrators', async () => {
  const { admin } = await server.createSite();

  const invite = await createInvite(admin);

  expect(await readRecords(admin, 'invite')).toEqual([invite]);
});

it('hides invites from workers', async () => {
  const { admin, worker } = await server.createSite();

  await createInvite(admin, 'admin');

  expect(await readRecords(worker, 'invite')).toEqual([]);
});

it('forbids a worker to create an invite', async () => {
  const { siteId, worker } = await server.createSite();

  await worker.post('/invites', { id: randomUUID(), siteId, role: 'admin' }).expect(403);
});

it('forbids a worker to revoke an invite', async () => {
  const { admin, worker } = await server.createSite();
  const { id } = await createInvite(admin);

  await worker.post(`/invites/${id}/revoke`).expect(403);
});

it("hides an invite from another site's administrator", async () => {
  const { id } = await createInvite((await server.createSite()).admin);
  const { admin } = await server.createSite();

  await admin.post(`/invites/${id}/revoke`).expect(404);
});

it("rejects the id of another site's invite", async () => {
  const { id } = await createInvite((await server.createSite()).admin);
  const { siteId, admin } = await server.createSite();

  await admin.post('/invites', { id, siteId, role: 'worker' }).expect(409);
});
