import { describe, expect, it } from 'vitest';
import { createInvite, readAuditLog } from '../../../test/accounts.js';
import { ABNORMAL, createAttendanceSite } from '../../../test/attendance.js';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function changeRole(admin, member, role) {
  return admin.put(`/members/${member.membershipId}/role`, { role });
}

function postAction(admin, member, action) {
  return admin.post(`/members/${member.membershipId}/${action}`);
}

function requestFeed(member, cursor?) {
  return member.get('/sync', { siteId: member.siteId, cursor });
}

async function createSiteWithTwoAdministrators() {
  const site = await server.createSite();
  return { ...site, otherAdmin: await server.addMember(site.siteId, { role: 'admin' }) };
}

describe.each([
  ['put', 'profile'],
  ['put', 'health-consent'],
  ['put', 'role'],
  ['post', 'remove'],
  ['post', 'reinstate'],
  ['post', 'sign-out'],
])('%s /members/{id}/%s', (method, action) => {
  it('is forbidden to a worker', async () => {
    const { worker } = await server.createSite();

    await worker[method](`/members/${worker.membershipId}/${action}`).expect(403);
  });

  it("is not found for another site's administrator", async () => {
    const { worker } = await server.createSite();
    const { admin } = await server.createSite();

    await admin[method](`/members/${worker.membershipId}/${action}`).expect(404);
  });
});

describe('removal', () => {
  it('ends access to the site', async () => {
    const { admin, worker } = await server.createSite();

    await postAction(admin, worker, 'remove').expect(200);

    await requestFeed(worker).expect(403);
    expect((await worker.get('/account')).body.memberships).toEqual([]);
  });

  it("keeps the member's record for administrators", async () => {
    const { admin, worker } = await server.createSite();

    await postAction(admin, worker, 'remove').expect(200);

    expect(await readRecords(admin, 'member')).toContainEqual(
      expect.objectContaining({ name: worker.name, removalReason: 'removed' }),
    );
  });

  it('is reversed by reinstatement', async () => {
    const { admin, worker } = await server.createSite();
    await postAction(admin, worker, 'remove').expect(200);

    await postAction(admin, worker, 'reinstate').expect(200);

    await requestFeed(worker).expect(200);
  });

  it('does not reinstate a member who left', async () => {
    const { siteId, admin, worker } = await server.createSite();
    await worker.post('/memberships/leave', { siteId }).expect(204);

    await postAction(admin, worker, 'reinstate').expect(409);
  });
});

describe('role change', () => {
  it("invalidates the member's sync cursor", async () => {
    const { admin, otherAdmin } = await createSiteWithTwoAdministrators();
    const { cursor } = await readFeed(otherAdmin);

    await changeRole(admin, otherAdmin, 'worker').expect(200);

    await requestFeed(otherAdmin, cursor).expect(410);
  });

  it("deletes a demoted administrator's contact from workers' caches", async () => {
    const { admin, otherAdmin, worker } = await createSiteWithTwoAdministrators();
    const { cursor } = await readFeed(worker);

    await changeRole(admin, otherAdmin, 'worker').expect(200);

    expect((await readFeed(worker, cursor)).deletions).toMatchObject([
      { type: 'administrator', id: otherAdmin.membershipId },
    ]);
  });

  it('revokes the administrator codes that a demoted administrator has seen', async () => {
    const { admin, otherAdmin } = await createSiteWithTwoAdministrators();
    const { code } = await createInvite(otherAdmin, 'admin');

    await changeRole(admin, otherAdmin, 'worker').expect(200);

    await otherAdmin.post('/memberships', { inviteCode: code }).expect(400);
  });

  it("hides the alerts about a worker's health from a demoted administrator", async () => {
    const site = await createAttendanceSite(server);
    const otherAdmin = await server.addMember(site.siteId, { role: 'admin' });
    await site.checkIn(ABNORMAL);

    await changeRole(site.admin, otherAdmin, 'worker').expect(200);

    expect(await readRecords(otherAdmin, 'alert')).toEqual([]);
    expect(await readRecords(site.admin, 'alert')).toHaveLength(1);
  });

  it('is recorded in the audit log with both roles', async () => {
    const { siteId, admin, worker } = await server.createSite();

    await changeRole(admin, worker, 'admin').expect(200);

    expect(await readAuditLog(server, siteId)).toMatchObject([
      {
        action: 'changeMemberRole',
        actorId: admin.userId,
        recordId: worker.membershipId,
        details: { previousRole: 'worker', role: 'admin' },
      },
    ]);
  });
});

describe('the last administrator', () => {
  it.each([
    ['be demoted', admin => changeRole(admin, admin, 'worker')],
    ['be removed', admin => postAction(admin, admin, 'remove')],
    ['leave', admin => admin.post('/memberships/leave', { siteId: admin.siteId })],
  ])('cannot %s', async (_title, sendRequest) => {
    const { admin } = await server.createSite();

    const { body } = await sendRequest(admin).expect(409);

    expect(body.code).toBe('last_administrator');
  });

  it('remains when two administrators demote each other concurrently', async () => {
    const { admin, otherAdmin, worker } = await createSiteWithTwoAdministrators();

    await Promise.all([
      changeRole(admin, otherAdmin, 'worker'),
      changeRole(otherAdmin, admin, 'worker'),
    ]);

    expect(await readRecords(worker, 'administrator')).toHaveLength(1);
  });
});

describe('sign-out of a lost phone', () => {
  it("revokes the member's token", async () => {
    const { admin, worker } = await server.createSite();

    await postAction(admin, worker, 'sign-out').expect(200);

    await requestFeed(worker).expect(401);
  });

  it('is rejected for a removed member', async () => {
    const { admin, worker } = await server.createSite();
    await postAction(admin, worker, 'remove').expect(200);

    await postAction(admin, worker, 'sign-out').expect(409);
  });
});

it.each(['remove', 'sign-out'])('pushes accessChanged after %s', async action => {
  const { admin, worker } = await server.createSite();

  await postAction(admin, worker, action).expect(200);

  expect(server.pushGateway.messages).toContainEqual({
    userId: worker.userId,
    type: 'accessChanged',
  });
});
