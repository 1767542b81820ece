import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readAuditLog } from '../../../test/accounts.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function addMember(admin, fields = {}) {
  return admin.post('/members', {
    id: randomUUID(),
    siteId: admin.siteId,
    name: '박영감',
    upperJob: null,
    lowerJob: null,
    crew: null,
    healthConsentVersion: null,
    ...fields,
  });
}

it('adds a worker who has no phone and no consent', async () => {
  const { admin } = await server.createSite();

  const { body } = await addMember(admin).expect(201);

  expect(body).toMatchObject({
    name: '박영감',
    role: 'worker',
    phone: null,
    healthConsentAt: null,
  });
});

it('forbids a worker to add a member', async () => {
  const { worker } = await server.createSite();

  await addMember(worker).expect(403);
});

it('rejects the id of an existing membership', async () => {
  const { admin, worker } = await server.createSite();

  await addMember(admin, { id: worker.membershipId }).expect(409);
});

it('records which administrator entered the consent', async () => {
  const { siteId, admin } = await server.createSite();

  const { body } = await addMember(admin, { healthConsentVersion: 1 }).expect(201);

  expect(await readAuditLog(server, siteId)).toMatchObject([
    { actorId: admin.userId, recordId: body.id, details: { healthConsentVersion: 1 } },
  ]);
});

it('records a later consent of a member without a phone', async () => {
  const { admin } = await server.createSite();
  const { id } = (await addMember(admin)).body;

  const { body } = await admin.put(`/members/${id}/health-consent`, { healthConsentVersion: 1 });

  expect(body.healthConsentVersion).toBe(1);
});

it('rejects a consent entered for a member who has a phone', async () => {
  const { admin, worker } = await server.createSite();

  const { body } = await admin
    .put(`/members/${worker.membershipId}/health-consent`, { healthConsentVersion: 1 })
    .expect(409);

  expect(body.code).toBe('member_has_phone');
});

it('rejects the administrator role for a member without a phone', async () => {
  const { admin } = await server.createSite();
  const { id } = (await addMember(admin)).body;

  const { body } = await admin.put(`/members/${id}/role`, { role: 'admin' }).expect(409);

  expect(body.code).toBe('member_has_no_phone');
});
