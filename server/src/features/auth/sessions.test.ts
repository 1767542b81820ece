import { expect, it } from 'vitest';
import { signInPhone } from '../../../test/accounts.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';

const server = useTestServer();

it('rejects a token after sign-out', async () => {
  const user = await signInPhone(server);

  await user.delete('/auth/session').expect(204);

  await user.get('/account').expect(401);
});

it("keeps the user's other session at sign-out", async () => {
  const user = await signInPhone(server);
  const otherSession = await signInPhone(server, user.phone);

  await user.delete('/auth/session').expect(204);

  await otherSession.get('/account').expect(200);
});

it("revokes every session but the caller's", async () => {
  const user = await signInPhone(server);
  const otherSession = await signInPhone(server, user.phone);

  await user.delete('/auth/other-sessions').expect(204);

  await otherSession.get('/account').expect(401);
  await user.get('/account').expect(200);
});

it('rejects a token after 180 days', async () => {
  const user = await signInPhone(server);

  server.clock.advanceTime(180 * DAY_MS);

  await user.get('/account').expect(401);
});

it("stores the user's language", async () => {
  const user = await signInPhone(server);

  await user.patch('/account', { language: 'vi' }).expect(200);

  expect((await user.get('/account')).body.user.language).toBe('vi');
});
