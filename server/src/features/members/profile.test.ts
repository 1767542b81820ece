import { expect, it } from 'vitest';
import { readAuditLog } from '../../../test/accounts.js';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { addMilliseconds, HOUR_MS } from '../../utils/siteTime.js';

const server = useTestServer();
const PROFILE = { name: '김민수', upperJob: '골조', lowerJob: '비계', crew: '대한건설' };

function saveProfile(member, fields = {}) {
  return member.put('/profile', { siteId: member.siteId, ...PROFILE, ...fields });
}

function saveConsent(member, healthConsentVersion, occurredAt = server.clock.now()) {
  const { siteId } = member;
  return member.post('/profile/health-consent', { siteId, healthConsentVersion, occurredAt });
}

it("delivers a worker's profile to administrators", async () => {
  const { admin, worker } = await server.createSite();
  const { cursor } = await readFeed(admin);

  await saveProfile(worker).expect(200);

  expect((await readFeed(admin, cursor)).records.member).toMatchObject([PROFILE]);
});

it('trims and normalizes the name', async () => {
  const { worker } = await server.createSite();

  const { body } = await saveProfile(worker, { name: ` ${'김민수'.normalize('NFD')} ` });

  expect(body.name).toBe('김민수');
});

it.each([' ', 'x'.repeat(51), 'a\0b'])('rejects the name %j', async name => {
  const { worker } = await server.createSite();

  await saveProfile(worker, { name }).expect(400);
});

it('ignores a role in the profile', async () => {
  const { worker } = await server.createSite();

  expect((await saveProfile(worker, { role: 'admin' })).body.role).toBe('worker');
});

it("delivers an administrator's new name to workers", async () => {
  const { admin, worker } = await server.createSite();
  const { cursor } = await readFeed(worker);

  await saveProfile(admin, { name: '이수진' }).expect(200);

  expect((await readFeed(worker, cursor)).records).toEqual({
    administrator: [expect.objectContaining({ name: '이수진', phone: admin.phone })],
  });
});

it("hides other members' profiles from a worker", async () => {
  const { worker } = await server.createSite();

  expect(await readRecords(worker, 'member')).toMatchObject([{ userId: worker.userId }]);
});

it('stores the version and time of a consent that syncs late', async () => {
  const { worker } = await server.createSite();
  const occurredAt = addMilliseconds(server.clock.now(), -HOUR_MS);

  const { body } = await saveConsent(worker, 1, occurredAt).expect(200);

  expect(body.healthConsentVersion).toBe(1);
  expect(new Date(body.healthConsentAt)).toEqual(occurredAt);
});

it('never stores a consent time in the future', async () => {
  const { worker } = await server.createSite();

  const { body } = await saveConsent(worker, 1, addMilliseconds(server.clock.now(), HOUR_MS));

  expect(new Date(body.healthConsentAt)).toEqual(server.clock.now());
});

it('rejects an unknown consent version', async () => {
  const { worker } = await server.createSite();

  await saveConsent(worker, 99).expect(400);
});

it('withdraws a consent', async () => {
  const { worker } = await server.createSite();

  const { body } = await saveConsent(worker, null).expect(200);

  expect(body).toMatchObject({ healthConsentVersion: null, healthConsentAt: null });
});

it('keeps a withdrawal when an older consent arrives from another phone', async () => {
  const { worker } = await server.createSite();
  await saveConsent(worker, null).expect(200);

  const { body } = await saveConsent(worker, 1, addMilliseconds(server.clock.now(), -HOUR_MS));

  expect(body).toMatchObject({ healthConsentVersion: null, healthConsentAt: null });
});

it('applies a withdrawal and a later consent that sync together', async () => {
  const { worker } = await server.createSite();
  await saveConsent(worker, null, addMilliseconds(server.clock.now(), -2 * HOUR_MS)).expect(200);

  const { body } = await saveConsent(worker, 1, addMilliseconds(server.clock.now(), -HOUR_MS));

  expect(body.healthConsentVersion).toBe(1);
});

it('keeps each consent decision in the audit log', async () => {
  const { siteId, worker } = await server.createSite();

  await saveConsent(worker, 1).expect(200);
  await saveConsent(worker, null).expect(200);

  expect(await readAuditLog(server, siteId)).toMatchObject([
    { actorId: worker.userId, details: { healthConsentVersion: 1 } },
    { actorId: worker.userId, details: { healthConsentVersion: null } },
  ]);
});

it("lets an administrator edit a member's profile", async () => {
  const { admin, worker } = await server.createSite();
  const [{ id, version }] = await readRecords(worker, 'member');

  await admin.put(`/members/${id}/profile`, { ...PROFILE, version }).expect(200);

  expect(await readRecords(worker, 'member')).toMatchObject([PROFILE]);
});

it("rejects an administrator's edit of a stale version", async () => {
  const { admin, worker } = await server.createSite();
  const [{ id, version }] = await readRecords(worker, 'member');
  await saveProfile(worker).expect(200);

  await admin.put(`/members/${id}/profile`, { ...PROFILE, version }).expect(409);
});
