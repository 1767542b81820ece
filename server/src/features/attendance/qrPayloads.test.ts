import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { createAttendanceSite, createInstant, TODAY } from '../../../test/attendance.js';
import { useTestServer } from '../../../test/testServer.js';
import { sites } from '../sites/tables.js';

const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

it('lists 24 hours of siteId|window|hmac payloads, current window first', async () => {
  const [{ qrSecret }] = await server.database
    .select()
    .from(sites)
    .where(eq(sites.id, site.siteId));
  server.clock.setTime(createInstant('07:03'));
  const message = `${site.siteId}|${Date.parse(createInstant('07:00')) / 300_000}`;

  const { body } = await site.admin.get('/qr-payloads', { siteId: site.siteId }).expect(200);

  expect(body.items[0]).toEqual({
    payload: `${message}|${createHmac('sha256', qrSecret).update(message).digest('hex')}`,
    validFrom: createInstant('07:00'),
  });
  expect(body.items.at(-1).validFrom).toBe(createInstant('07:00', '2100-01-12'));
});

it('does not list payloads for a worker', async () => {
  await site.worker.get('/qr-payloads', { siteId: site.siteId }).expect(403);
});

it("accepts the previous window's code", async () => {
  const { qrPayload } = await site.createScan();
  server.clock.setTime(createInstant('07:09'));

  expect((await site.checkIn({ qrPayload })).status).toBe(201);
});

it('refuses a code that is 10 minutes old', async () => {
  const { qrPayload } = await site.createScan();
  server.clock.setTime(createInstant('07:10'));

  const response = await site.checkIn({ qrPayload });

  expect([response.status, response.body.title]).toEqual([400, 'Invalid site code']);
});

it("judges a scan that is sent at once by the server's clock", async () => {
  const scan = await site.createScan();
  server.clock.setTime(createInstant('09:00'));

  const response = await site.checkIn(scan, { headers: { 'X-Device-Time': scan.occurredAt } });

  expect(response.body.code).toBe('invalid_site_code');
});

it("refuses the next window's code", async () => {
  const { body } = await site.admin.get('/qr-payloads', { siteId: site.siteId });

  const response = await site.checkIn({ qrPayload: body.items[1].payload });

  expect(response.body.code).toBe('invalid_site_code');
});

it("refuses a scan time in the future, and lists it on today's date", async () => {
  const response = await site.checkIn({ occurredAt: createInstant('07:00', '2100-02-01') });

  expect(response.body.code).toBe('invalid_site_code');
  expect(await site.listRefusedScans()).toMatchObject([{ date: TODAY, isClockSkewed: true }]);
});

it("refuses another site's code", async () => {
  const { qrPayload } = await (await createAttendanceSite(server)).createScan();

  expect((await site.checkIn({ qrPayload })).body.code).toBe('invalid_site_code');
});

it('refuses a code with a wrong HMAC', async () => {
  const { qrPayload } = await site.createScan();

  const response = await site.checkIn({ qrPayload: qrPayload.replace(/\w+$/, '0'.repeat(64)) });

  expect(response.body.code).toBe('invalid_site_code');
});
