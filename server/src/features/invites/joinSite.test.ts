import { expect, it } from 'vitest';
import { createInvite, readAuditLog, signInPhone } from '../../../test/accounts.js';
import { readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';

const server = useTestServer();

async function createSiteWithInvite(role) {
  const site = await server.createSite();
  const invite = await createInvite(site.admin, role);
  return { ...site, invite, code: invite.code, user: await signInPhone(server) };
}

function joinSite(user, inviteCode) {
  return user.post('/memberships', { inviteCode });
}

it.each(['worker', 'admin'])('gives the role %s that the code carries', async role => {
  const { siteId, user, code } = await createSiteWithInvite(role);

  const { body } = await joinSite(user, code).expect(201);

  expect(body).toEqual({ siteId, siteName: 'Test site', role });
  expect((await user.get('/account')).body.memberships).toEqual([body]);
});

it('ignores case, spaces and hyphens', async () => {
  const { user, code } = await createSiteWithInvite('worker');

  await joinSite(user, ` ${code.slice(0, 3).toLowerCase()} - ${code.slice(3)} `).expect(201);
});

it('ignores the dashes and invisible characters of a pasted code', async () => {
  const { user, code } = await createSiteWithInvite('worker');

  await joinSite(user, `\u200e${code.slice(0, 3)}\u2013${code.slice(3)}\u200b`).expect(201);
});

it('requires a session', async () => {
  const { code } = await createSiteWithInvite('worker');

  await joinSite(server.anonymous, code).expect(401);
});

it('rejects an unknown code', async () => {
  const { body } = await joinSite(await signInPhone(server), '000000').expect(400);

  expect(body.code).toBe('unknown_invite');
});

it('admits several users with one worker code', async () => {
  const { admin, user, code } = await createSiteWithInvite('worker');

  await joinSite(user, code).expect(201);
  await joinSite(await signInPhone(server), code).expect(201);

  expect(await readRecords(admin, 'invite')).toMatchObject([{ useCount: 2 }]);
});

it('admits one of two concurrent users with an administrator code', async () => {
  const { user, code } = await createSiteWithInvite('admin');
  const otherUser = await signInPhone(server);

  const responses = await Promise.all([joinSite(user, code), joinSite(otherUser, code)]);

  expect(responses.map(response => response.status).sort()).toEqual([201, 400]);
});

it.each([
  ['worker', 7 * DAY_MS - 1, 201],
  ['worker', 7 * DAY_MS, 400],
  ['admin', DAY_MS - 1, 201],
  ['admin', DAY_MS, 400],
])('answers a %s code that is %i ms old with %i', async (role, ageMs, expectedStatus) => {
  const { user, code } = await createSiteWithInvite(role);
  server.clock.advanceTime(ageMs);

  await joinSite(user, code).expect(expectedStatus);
});

it.each(['worker', 'admin'])('rejects a revoked %s code', async role => {
  const { admin, user, invite } = await createSiteWithInvite(role);
  await admin.post(`/invites/${invite.id}/revoke`).expect(200);

  const { body } = await joinSite(user, invite.code).expect(400);

  expect(body.code).toBe('invite_expired');
});

it('returns the same membership when a join is repeated', async () => {
  const { user, code } = await createSiteWithInvite('admin');
  const { body } = await joinSite(user, code).expect(201);

  await joinSite(user, code).expect(201, body);
});

it('keeps the role of an administrator who enters a worker code', async () => {
  const { admin, code } = await createSiteWithInvite('worker');

  expect((await joinSite(admin, code).expect(201)).body.role).toBe('admin');
});

it('promotes a worker who enters an administrator code', async () => {
  const { worker, code } = await createSiteWithInvite('admin');

  expect((await joinSite(worker, code).expect(201)).body.role).toBe('admin');
});

it('rejects a correct code after 10 wrong attempts', async () => {
  const { user, code } = await createSiteWithInvite('worker');
  await Promise.all(Array.from({ length: 10 }, () => joinSite(user, '000000').expect(400)));

  const { body } = await joinSite(user, code).expect(429);

  expect(body.retryAfterSeconds).toBeGreaterThan(0);
});

it('does not count a successful attempt', async () => {
  const { user, code } = await createSiteWithInvite('worker');
  await Promise.all(Array.from({ length: 10 }, () => joinSite(user, code).expect(201)));

  await joinSite(user, code).expect(201);
});

it('rejects a member whom an administrator removed', async () => {
  const { admin, worker, code } = await createSiteWithInvite('worker');
  await admin.post(`/members/${worker.membershipId}/remove`).expect(200);

  const { body } = await joinSite(worker, code).expect(409);

  expect(body.code).toBe('join_refused');
});

it('admits a member who left', async () => {
  const { siteId, worker, code } = await createSiteWithInvite('worker');
  await worker.post('/memberships/leave', { siteId }).expect(204);

  await joinSite(worker, code).expect(201);

  expect(await readRecords(worker, 'member')).toMatchObject([{ removedAt: null }]);
});

it('copies the name, and not the consent, to a second site', async () => {
  const { worker } = await server.createSite();
  const { siteId, code } = await createSiteWithInvite('worker');

  await joinSite(worker, code).expect(201);

  expect(await readRecords({ ...worker, siteId }, 'member')).toMatchObject([
    { name: 'Kim Minsu', healthConsentAt: null },
  ]);
});

it('records a join in the audit log', async () => {
  const { siteId, user, invite } = await createSiteWithInvite('worker');

  await joinSite(user, invite.code).expect(201);

  expect((await readAuditLog(server, siteId)).at(-1)).toMatchObject({
    action: 'joinSite',
    actorId: user.userId,
    recordId: invite.id,
  });
});
