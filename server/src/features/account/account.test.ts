import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { writeAsMember } from '../../../dev/factories.js';
import { createInvite, readAuditLog, signInPhone } from '../../../test/accounts.js';
import { readFeed } from '../../../test/client.js';
import { uploadPdf, uploadPhoto } from '../../../test/files.js';
import { useTestServer } from '../../../test/testServer.js';
import { claimFiles } from '../files/index.js';
import { files } from '../files/tables.js';

const server = useTestServer();

function claimFile(member, fileId, accepts) {
  return writeAsMember(server.dependencies, member, server.clock.now(), write =>
    claimFiles(write, [fileId], accepts),
  );
}

async function findTablesContaining(text) {
  const { rows } = await server.database.execute(sql`
    select tablename from pg_tables where schemaname = 'public' and strpos(
      query_to_xml(format('select * from public.%I', tablename), false, false, '')::text, ${text}) > 0`);
  return rows.map(row => row.tablename).sort();
}

it('revokes the token', async () => {
  const { worker } = await server.createSite();

  await worker.delete('/account').expect(204);

  await worker.get('/account').expect(401);
});

it('erases the phone number from every table', async () => {
  const { siteId, worker } = await server.createSite();
  const consent = { siteId, healthConsentVersion: 1, occurredAt: server.clock.now() };
  await server.anonymous.post('/auth/code', { phone: worker.phone }).expect(204);
  await worker.post('/profile/health-consent', consent).set('Idempotency-Key', randomUUID());
  expect(await findTablesContaining(worker.phone)).toHaveLength(3);

  await worker.delete('/account').expect(204);

  expect(await findTablesContaining(worker.phone)).toEqual([]);
});

it("erases the profile from administrators' caches", async () => {
  const { siteId, admin } = await server.createSite();
  const worker = await server.addMember(siteId, { licenseNo: '12-345' });
  const { cursor } = await readFeed(admin);

  await worker.delete('/account').expect(204);

  expect((await readFeed(admin, cursor)).records.member).toMatchObject([
    { name: '', phone: null, upperJob: null, licenseNo: null, removalReason: 'accountDeleted' },
  ]);
});

it('erases a certificate and its stored object', async () => {
  const { admin, worker } = await server.createSite();
  const fileId = await uploadPdf(worker);
  await claimFile(worker, fileId, 'imageOrPdf');
  const [{ storageKey }] = await server.database.select().from(files).where(eq(files.id, fileId));

  await worker.delete('/account').expect(204);
  await server.runJobs();

  await admin.get(`/files/${fileId}`).expect(404);
  expect(server.fileStorage.objects.has(storageKey)).toBe(false);
});

it("keeps a safety record's photo", async () => {
  const { admin, worker } = await server.createSite();
  const fileId = await uploadPhoto(worker);
  await claimFile(worker, fileId, 'image');

  await worker.delete('/account').expect(204);

  await admin.get(`/files/${fileId}`).expect(200);
});

it('creates a new user when the phone number signs in again', async () => {
  const { worker } = await server.createSite();
  await worker.delete('/account').expect(204);

  expect((await signInPhone(server, worker.phone)).userId).not.toBe(worker.userId);
});

it('changes no site when the user is the last administrator of one', async () => {
  const { worker } = await server.createSite();
  const { siteId, admin } = await server.createSite();
  const { code } = await createInvite(admin, 'admin');
  await worker.post('/memberships', { inviteCode: code }).expect(201);
  await admin.post('/memberships/leave', { siteId }).expect(204);

  const { body } = await worker.delete('/account').expect(409);

  expect(body.code).toBe('last_administrator');
  expect((await worker.get('/account')).body.memberships).toHaveLength(2);
});

it('cannot be reversed by an administrator', async () => {
  const { admin, worker } = await server.createSite();
  await worker.delete('/account').expect(204);
  await admin.post(`/members/${worker.membershipId}/remove`).expect(200);

  await admin.post(`/members/${worker.membershipId}/reinstate`).expect(409);
});

it('is recorded in the audit log', async () => {
  const { siteId, worker } = await server.createSite();

  await worker.delete('/account').expect(204);

  expect(await readAuditLog(server, siteId)).toMatchObject([
    { action: 'deleteAccount', actorId: worker.userId },
  ]);
});
