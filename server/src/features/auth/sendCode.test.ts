import { like } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { generatePhone } from '../../../dev/factories.js';
import { useTestServer } from '../../../test/testServer.js';
import { rateLimits } from '../../http/tables.js';
import { LANGUAGES } from '../../utils/languages.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/siteTime.js';

const server = useTestServer();

function sendCode(phone, language?) {
  return server.anonymous.post('/auth/code', { phone, language });
}

async function sendCodeEveryMinute(phone, sendCount) {
  for (let index = 0; index < sendCount; index++) {
    await sendCode(phone).expect(204);
    server.clock.advanceTime(MINUTE_MS);
  }
}

async function overrideSettings(settings) {
  const original = { ...server.dependencies.settings, smsAppHash: undefined };
  await server.database.delete(rateLimits);
  Object.assign(server.dependencies.settings, settings);
  onTestFinished(() => void Object.assign(server.dependencies.settings, original));
}

it.each([
  ['01012340001', '+821012340001'],
  ['010-1234-0002', '+821012340002'],
  [' 010 1234 0003 ', '+821012340003'],
  ['+82 10-1234-0004', '+821012340004'],
  ['+82 010 1234 0005', '+821012340005'],
  ['０１０－１２３４－０００６', '+821012340006'],
  ['010.1234.0007', '+821012340007'],
  ['\u202a+82\u202c 10 1234 0008', '+821012340008'],
])('sends the code for "%s" to %s', async (input, expectedPhone) => {
  await sendCode(input).expect(204);

  expect(server.smsGateway.getTextsTo(expectedPhone)).toEqual([expect.stringMatching(/\d{6}/)]);
});

it.each(['', '02-123-4567', '010-1234-567', '010-1234-56789', '+1 202 555 0100', 'abc\0', 1])(
  'rejects the phone number %j',
  async phone => {
    const { body } = await sendCode(phone).expect(400);

    expect(body.fields).toMatchObject([{ path: 'phone' }]);
  },
);

it('rejects a resend within 30 seconds, with the remaining time', async () => {
  const phone = generatePhone();
  await sendCode(phone).expect(204);
  server.clock.advanceTime(19 * SECOND_MS);

  const { body } = await sendCode(phone).expect(429).expect('Retry-After', '11');

  expect(body.retryAfterSeconds).toBe(11);
});

it('accepts a resend after 30 seconds', async () => {
  const phone = generatePhone();
  await sendCode(phone).expect(204);
  server.clock.advanceTime(30 * SECOND_MS);

  await sendCode(phone).expect(204);

  expect(server.smsGateway.getTextsTo(phone)).toHaveLength(2);
});

it('sends one SMS for concurrent requests', async () => {
  const phone = generatePhone();

  await Promise.all([sendCode(phone), sendCode(phone), sendCode(phone)]);

  expect(server.smsGateway.getTextsTo(phone)).toHaveLength(1);
});

it('rejects a sixth send until an hour after the first', async () => {
  const phone = generatePhone();
  await sendCodeEveryMinute(phone, 5);

  const { body } = await sendCode(phone).expect(429);

  expect(body.retryAfterSeconds).toBe(55 * 60);
});

it('accepts a sixth send an hour after the first', async () => {
  const phone = generatePhone();
  await sendCodeEveryMinute(phone, 5);
  server.clock.advanceTime(HOUR_MS - 5 * MINUTE_MS);

  await sendCode(phone).expect(204);
});

it('answers sms_unavailable when the gateway is down', async () => {
  server.smsGateway.isAvailable = false;

  const { body } = await sendCode(generatePhone()).expect(503);

  expect(body.code).toBe('sms_unavailable');
});

it('accepts an immediate retry after a failed send', async () => {
  const phone = generatePhone();
  server.smsGateway.isAvailable = false;
  await sendCode(phone).expect(503);
  server.smsGateway.isAvailable = true;

  await sendCode(phone).expect(204);
});

it('rejects an unknown phone number past the daily budget', async () => {
  await overrideSettings({ unknownPhoneDailyLimit: 1 });
  await sendCode(generatePhone()).expect(204);

  await sendCode(generatePhone()).expect(429);
});

it('sends to a known phone number past the daily budget', async () => {
  const { worker } = await server.createSite();
  await overrideSettings({ unknownPhoneDailyLimit: 1 });
  await sendCode(generatePhone()).expect(204);

  await sendCode(worker.phone).expect(204);
});

it.each(LANGUAGES)('fits the %s text and the app hash in one SMS', async language => {
  const phone = generatePhone();
  await overrideSettings({ smsAppHash: 'FA+9qCX9VSu' });

  await sendCode(phone, language).expect(204);

  const [text] = server.smsGateway.getTextsTo(phone);
  expect(text).toMatch(/\nFA\+9qCX9VSu$/);
  expect(text.length).toBeLessThanOrEqual(70);
});

it.each([
  [9999, 204],
  [10_000, 429],
])('answers an address that made %i requests this hour with %i', async (requestCount, status) => {
  onTestFinished(() => server.database.delete(rateLimits));
  await sendCode(generatePhone()).expect(204);
  await server.database
    .update(rateLimits)
    .set({ points: requestCount })
    .where(like(rateLimits.key, 'signInAddress:%'));

  await sendCode(generatePhone()).expect(status);
});
