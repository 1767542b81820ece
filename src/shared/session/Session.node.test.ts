import { SqlitePhone, waitUntil } from '../../../test/sqlitePhone';

let phone;

beforeEach(() => {
  phone = new SqlitePhone();
});

afterEach(() => phone.dispose());

it('restores a session with no request', async () => {
  await phone.signIn();

  await phone.restartApp();

  expect(phone.session.state.getValue().status).toBe('signedIn');
  expect(phone.api.requests).toEqual([]);
});

it('deletes a token that survived a reinstall', async () => {
  await phone.device.tokenStore.saveToken('old-token');

  await phone.session.restoreSession();

  expect(await phone.device.tokenStore.readToken()).toBeNull();
});

it('is signed out when the token cannot be read', async () => {
  await phone.signIn();
  await phone.device.tokenStore.deleteToken();

  await phone.restartApp();

  expect(phone.session.state.getValue().status).toBe('signedOut');
});

it('restores the selected site', async () => {
  const otherSite = { siteId: 'other-site', siteName: 'Pangyo', role: 'admin' };
  await phone.signIn({
    ...phone.signInResult,
    memberships: [...phone.signInResult.memberships, otherSite],
  });
  await phone.session.selectSite(otherSite.siteId);

  await phone.restartApp();

  expect(phone.session.state.getValue().membership).toEqual(otherSite);
});

it('signs out with no connection', async () => {
  await phone.signIn();
  phone.api.isOnline = false;

  await phone.session.signOut();

  expect(await phone.device.tokenStore.readToken()).toBeNull();
});

it('ignores an account response that arrives after a newer one', async () => {
  await phone.signIn();
  let sendStaleResponse;
  const staleResponse = { status: 200, data: { ...phone.api.account, memberships: [] } };
  phone.api.setHandler(
    'GET /account',
    () => new Promise(resolve => (sendStaleResponse = () => resolve(staleResponse))),
  );
  const staleRefresh = phone.session.refreshAccount();
  await waitUntil(() => sendStaleResponse);
  phone.api.setHandler('GET /account');
  await phone.session.refreshAccount();

  sendStaleResponse();
  await staleRefresh;

  expect(phone.session.state.getValue().membership).toBeDefined();
});
