import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { generatePhone } from '../../../dev/factories.js';
import { useTestServer } from '../../../test/testServer.js';
import { MINUTE_MS, SECOND_MS } from '../../utils/siteTime.js';
import { sessions, verificationCodes } from './tables.js';

const server = useTestServer();

async function requestCode(phone = generatePhone()) {
  await server.anonymous.post('/auth/code', { phone }).expect(204);
  const [code] = /\d{6}/.exec(server.smsGateway.getTextsTo(phone).at(-1));
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(phone, code) {
  return server.anonymous.post('/auth/verify', { phone, code });
}

function verifyConcurrently(phone, code, requestCount) {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(phone, code)));
}

it('creates a user with no memberships for a new phone number', async () => {
  const { phone, code } = await requestCode();

  const { body } = await verifyCode(phone, code).expect(200);

  expect(body).toMatchObject({ token: expect.any(String), user: { phone }, memberships: [] });
});

it("returns an existing user's memberships", async () => {
  const { siteId, worker } = await server.createSite();
  const { phone, code } = await requestCode(worker.phone);

  const { body } = await verifyCode(phone, code).expect(200);

  expect(body.memberships).toEqual([{ siteId, siteName: 'Test site', role: 'worker' }]);
});

it('accepts a code with spaces', async () => {
  const { phone, code } = await requestCode();

  await verifyCode(phone, `${code.slice(0, 3)} ${code.slice(3)} `).expect(200);
});

it('rejects a wrong code', async () => {
  const { phone, wrongCode } = await requestCode();

  const { body } = await verifyCode(phone, wrongCode).expect(400);

  expect(body.code).toBe('wrong_code');
});

it("rejects another phone number's code", async () => {
  const { code } = await requestCode();

  await verifyCode(generatePhone(), code).expect(400);
});

it('accepts a code at 3 minutes', async () => {
  const { phone, code } = await requestCode();
  server.clock.advanceTime(3 * MINUTE_MS);

  await verifyCode(phone, code).expect(200);
});

it('rejects a code after 3 minutes', async () => {
  const { phone, code } = await requestCode();
  server.clock.advanceTime(3 * MINUTE_MS + 1);

  const { body } = await verifyCode(phone, code).expect(400);

  expect(body.code).toBe('code_expired');
});

it('accepts a code once, also from concurrent requests', async () => {
  const { phone, code } = await requestCode();

  const responses = await verifyConcurrently(phone, code, 3);

  expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
});

it('rejects a code after a newer one is sent', async () => {
  const { phone, code } = await requestCode();
  server.clock.advanceTime(30 * SECOND_MS);
  await requestCode(phone);

  await verifyCode(phone, code).expect(400);
});

it('accepts the correct code after four wrong attempts', async () => {
  const { phone, code, wrongCode } = await requestCode();
  await verifyConcurrently(phone, wrongCode, 4);

  await verifyCode(phone, code).expect(200);
});

it('rejects the correct code after five wrong attempts', async () => {
  const { phone, code, wrongCode } = await requestCode();
  await verifyConcurrently(phone, wrongCode, 5);

  const { body } = await verifyCode(phone, code).expect(400);

  expect(body.code).toBe('too_many_attempts');
});

it('stores neither the code nor the token', async () => {
  const { phone, code } = await requestCode();

  const { body } = await verifyCode(phone, code).expect(200);

  const rows = [
    ...(await server.database.select().from(verificationCodes)),
    ...(await server.database.select().from(sessions).where(eq(sessions.userId, body.user.id))),
  ];
  const storedValues = rows.flatMap(Object.values);
  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(body.token);
});

it('logs neither the phone number nor the token', async () => {
  const { phone, code } = await requestCode();

  const { body } = await verifyCode(phone, code).expect(200);

  await expect.poll(() => server.logLines.join()).toContain('verifyCode');
  expect(server.logLines.join()).not.toContain(phone.slice(-8));
  expect(server.logLines.join()).not.toContain(body.token);
});
