import { describe, expect, it } from 'vitest';
import { generatePhone } from '../../../dev/factories.js';
import { signInPhone } from '../../../test/accounts.js';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

async function createSiteWithPhonelessMember() {
  const site = await server.createSite();
  return { ...site, member: await server.addMember(site.siteId, { phone: null }) };
}

function linkPhone({ admin, member }, phone) {
  return admin.put(`/members/${member.membershipId}/phone`, { phone });
}

it('lets the number sign in as the member', async () => {
  const site = await createSiteWithPhonelessMember();

  await linkPhone(site, ' 010-1234-0001 ').expect(200);

  const user = await signInPhone(server, '+821012340001');
  expect(await readRecords({ ...user, siteId: site.siteId }, 'member')).toMatchObject([
    { id: site.member.membershipId },
  ]);
});

it('delivers the number to administrators', async () => {
  const site = await createSiteWithPhonelessMember();
  const { cursor } = await readFeed(site.admin);
  const phone = generatePhone();

  await linkPhone(site, phone).expect(200);

  expect((await readFeed(site.admin, cursor)).records.member).toMatchObject([{ phone }]);
});

it('accepts a repeat with the same number', async () => {
  const site = await createSiteWithPhonelessMember();
  const phone = generatePhone();
  await linkPhone(site, phone).expect(200);

  await linkPhone(site, phone).expect(200);
});

it("does not replace a member's number", async () => {
  const { admin, worker } = await server.createSite();

  const { body } = await linkPhone({ admin, member: worker }, generatePhone());

  expect(body.code).toBe('member_has_phone');
});

it('does not revive a deleted account', async () => {
  const { admin, worker } = await server.createSite();
  await worker.delete('/account').expect(204);

  const { body } = await linkPhone({ admin, member: worker }, generatePhone());

  expect(body.code).toBe('member_removed');
});

describe('a number that has an account', () => {
  it('signs in again as the member if it has joined no site', async () => {
    const site = await createSiteWithPhonelessMember();
    const user = await signInPhone(server);

    await linkPhone(site, user.phone).expect(200);

    await user.get('/account').expect(401);
    expect((await signInPhone(server, user.phone)).userId).toBe(site.member.userId);
  });

  it('is refused, and keeps its session, if it has joined a site', async () => {
    const site = await createSiteWithPhonelessMember();
    const { worker } = await server.createSite();

    const { body } = await linkPhone(site, worker.phone);

    expect(body.code).toBe('phone_in_use');
    await worker.get('/account').expect(200);
  });
});

it('links a number to one of two members in concurrent requests', async () => {
  const sites = [await createSiteWithPhonelessMember(), await createSiteWithPhonelessMember()];
  const phone = generatePhone();

  const responses = await Promise.all(sites.map(site => linkPhone(site, phone)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
});
