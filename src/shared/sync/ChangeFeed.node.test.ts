import { SITE_ID } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { SqlitePhone, waitUntil } from '../../../test/sqlitePhone';
import { DAY_MS } from '../utils/siteTime';

let phone;
let member;

beforeEach(async () => {
  phone = new SqlitePhone();
  await phone.signIn();
  member = phone.api.saveRecord('member', { name: 'Park Jiho' });
  await phone.pullFeed();
});

afterEach(() => phone.dispose());

it('serves cached records after a restart with no connection', async () => {
  phone.api.isOnline = false;

  await phone.restartApp();

  expect(phone.getRecords('member')).toEqual([member]);
});

it('doubles the timeout after each timeout, up to a limit, until a pull succeeds', async () => {
  phone.api.setHandler('GET /sync', ({ timeoutMs }) => {
    phone.device.clock.time = new Date(phone.device.clock.now().getTime() + timeoutMs);
    throw new Error(`Timeout of ${timeoutMs} ms exceeded`);
  });
  for (let index = 0; index < 3; index++) {
    await phone.pullFeed();
  }
  phone.api.setHandler('GET /sync');

  await phone.pullFeed();
  await phone.pullFeed();

  const timeoutsMs = phone.api.getRequests('GET /sync').map(request => request.timeoutMs);
  expect(timeoutsMs.slice(-5)).toEqual([20_000, 40_000, 80_000, 80_000, 20_000]);
});

it('replaces a changed record', async () => {
  phone.api.saveRecord('member', { id: member.id, name: 'Park Jiwon' });

  await phone.pullFeed();

  expect(phone.getRecords('member')).toMatchObject([{ name: 'Park Jiwon' }]);
});

it('keeps the identity of a record that did not change', async () => {
  const [cachedMember] = phone.getRecords('member');
  phone.api.saveRecord('member', { name: 'Li Wei' });

  await phone.pullFeed();

  expect(phone.getRecords('member')[0]).toBe(cachedMember);
});

it('removes a deleted record', async () => {
  phone.api.deleteRecord('member', member.id);

  await phone.pullFeed();

  expect(phone.getRecords('member')).toEqual([]);
});

it('does not restore a deleted record from a late response', async () => {
  phone.api.deleteRecord('member', member.id);
  await phone.pullFeed();

  await phone.services.cache.saveRecords('member', [member]);

  expect(phone.getRecords('member')).toEqual([]);
});

it('follows hasMore to the last page', async () => {
  const newMember = phone.api.saveRecord('member', { name: 'Li Wei' });
  phone.api.setHandler('GET /sync', (request, respondByDefault) => {
    phone.api.setHandler('GET /sync');
    return {
      status: 200,
      data: {
        ...respondByDefault().data,
        records: {},
        cursor: request.query.cursor,
        hasMore: true,
      },
    };
  });

  await phone.pullFeed();

  expect(phone.getRecords('member')).toEqual([member, newMember]);
});

it('replaces the cache with older versions after a 410', async () => {
  const restoredMember = { ...member, name: 'Restored', version: 0 };
  phone.api.setHandler('GET /sync', (request, respondByDefault) =>
    request.query.cursor
      ? createProblemResponse(410, 'cursor_expired')
      : {
          status: 200,
          data: { ...respondByDefault().data, records: { member: [restoredMember] } },
        },
  );

  await phone.pullFeed();

  expect(phone.getRecords('member')).toEqual([restoredMember]);
});

it('erases the site after a 403', async () => {
  phone.api.account.memberships = [];
  phone.api.setHandler('GET /sync', () => createProblemResponse(403, 'not_a_member'));

  await phone.pullFeed();
  await waitUntil(() => !phone.session.state.getValue().membership);

  expect(phone.getRecords('member')).toEqual([]);
});

it('keeps the cache when a Wi-Fi login page answers 403', async () => {
  phone.api.setHandler('GET /sync', () => ({ status: 403, data: '<html>Blocked</html>' }));

  await phone.pullFeed();

  expect(phone.getRecords('member')).toEqual([member]);
});

it('takes a new snapshot after 7 days', async () => {
  phone.device.clock.time = new Date(phone.device.clock.now().getTime() + 8 * DAY_MS);

  await phone.pullFeed();

  expect(phone.api.getRequests('GET /sync').at(-1).query.cursor).toBeUndefined();
});

it('keeps a record that was accepted while a snapshot was in transit', async () => {
  await phone.services.feed.eraseSite(SITE_ID);
  phone.api.setHandler('GET /sync', async (_request, respondByDefault) => {
    const snapshot = respondByDefault();
    await phone.services.cache.saveRecords('attendance', [phone.api.saveRecord('attendance', {})]);
    return snapshot;
  });

  await phone.pullFeed();

  expect(phone.getRecords('attendance')).toHaveLength(1);
});

it('coalesces pulls that are requested together', async () => {
  phone.api.requests = [];

  await Promise.all([phone.pullFeed(), phone.pullFeed(), phone.pullFeed()]);

  expect(phone.api.getRequests('GET /sync')).toHaveLength(1);
});

it('leaves a draft untouched', async () => {
  await phone.services.drafts.saveDraft('finding', { hazard: 'Open floor' });

  await phone.services.feed.eraseSite(SITE_ID);
  await phone.pullFeed();
  await phone.restartApp();

  expect(phone.services.drafts.observeDraft('finding').getValue()).toEqual({
    hazard: 'Open floor',
  });
});

it('clears the cache at sign-out', async () => {
  await phone.session.signOut();

  await phone.signIn();

  expect(phone.getRecords('member')).toEqual([]);
});
