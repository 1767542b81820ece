import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  ABNORMAL,
  createAttendanceSite,
  createInstant,
  normalizeInstant,
  TODAY,
} from '../../../test/attendance.js';
import { readFeed } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

describe('check-in', () => {
  it("stores the record on the site's date while UTC is on the previous date", async () => {
    const response = await site.checkIn({ occurredAt: '2100-01-10T14:00:00-08:00' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ date: TODAY, workerName: 'Kim Minsu', checkOutAt: null });
    expect(await site.listAttendance()).toEqual([response.body]);
  });

  it('rejects a second check-in on the same date with no review item', async () => {
    await site.checkIn();

    const response = await site.checkIn();

    expect([response.status, response.body.title]).toEqual([409, 'Already checked in']);
    expect(await site.listRefusedScans()).toEqual([]);
  });

  it('stores one record for concurrent check-ins', async () => {
    const responses = await Promise.all([site.checkIn(), site.checkIn(), site.checkIn()]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('answers a replay with the first result and one alert', async () => {
    const fields = { id: randomUUID(), ...ABNORMAL };
    const options = { headers: { 'Idempotency-Key': randomUUID() } };
    const first = await site.checkIn(fields, options);

    const replay = await site.checkIn(fields, options);

    expect([replay.status, replay.body]).toEqual([201, first.body]);
    expect(site.listAlertKinds()).toEqual(['abnormalHealth']);
  });

  it("rejects the id of another worker's record", async () => {
    const { body } = await site.checkIn();

    const response = await site.checkIn({ id: body.id }, { member: site.otherWorker });

    expect([response.status, response.body.code]).toEqual([409, 'duplicate_id']);
  });

  it('succeeds when the previous date has no check-out, and invents none', async () => {
    await site.checkIn();
    server.clock.setTime(createInstant('07:00', '2100-01-12'));

    expect((await site.checkIn()).status).toBe(201);
    expect(await site.listAttendance()).toMatchObject([{ checkOutAt: null, injured: null }]);
  });
});

describe('health answer', () => {
  it('raises a flag and an alert that holds no health details', async () => {
    await site.checkIn({ ...ABNORMAL, healthPhraseKey: 'dizzy' });

    const { records } = await readFeed(site.admin);
    expect(records.healthFlag).toMatchObject([{ note: 'I feel dizzy', phraseKey: 'dizzy' }]);
    expect(records.alert.map(alert => alert.parameters)).toEqual([
      { workerName: 'Kim Minsu', userId: site.worker.userId, date: TODAY },
    ]);
  });

  it('sends the administrator an SMS without the note', async () => {
    await site.checkIn(ABNORMAL);

    await server.runJobs();

    const texts = server.smsGateway.getTextsTo(site.admin.phone);
    expect(texts).toEqual([expect.stringContaining('Kim Minsu')]);
    expect(texts[0]).not.toContain('dizzy');
  });

  it.each([
    ['no note', undefined],
    ['4 characters after trimming', '  sick  '],
    ['4 characters after NFC normalization', '어지러움'.normalize('NFD')],
    ['301 characters', '가'.repeat(301)],
    ['a NUL character', 'dizzy\0'],
  ])('rejects an abnormal answer with %s', async (_title, healthNote) => {
    const response = await site.checkIn({ ...ABNORMAL, healthNote });

    expect([response.status, response.body.fields[0].path]).toEqual([400, 'healthNote']);
  });

  it('accepts a note of 300 supplementary-plane characters', async () => {
    const response = await site.checkIn({ ...ABNORMAL, healthNote: '🤕'.repeat(300) });

    expect(response.status).toBe(201);
  });

  it('discards a note that comes with a normal answer', async () => {
    const { body } = await site.checkIn({ healthNote: 'I feel dizzy' });

    expect(body.healthNote).toBeNull();
    expect(await site.listHealthFlags()).toEqual([]);
  });

  it('keeps the scan of a worker without consent, and none of the answer', async () => {
    const member = await server.addMember(site.siteId, { healthConsentAt: null });

    const response = await site.checkIn(ABNORMAL, { member });

    expect([response.status, response.body.code]).toEqual([409, 'health_consent_required']);
    expect(await site.listRefusedScans()).toMatchObject([
      { reason: 'noConsent', healthStatus: null, healthNote: null },
    ]);
    expect(await site.listHealthFlags()).toEqual([]);
  });
});

describe('device time', () => {
  it('accepts a scan that syncs hours later and marks it as synced late', async () => {
    const scan = await site.createScan();
    server.clock.setTime(createInstant('12:00'));

    const { body } = await site.checkIn(scan);

    expect(body.isCheckInSyncedLate).toBe(true);
    expect(normalizeInstant(body.checkInAt)).toBe(createInstant('07:00'));
    expect(normalizeInstant(body.checkInReceivedAt)).toBe(createInstant('12:00'));
  });

  it('does not mark a scan received 10 minutes after its window began', async () => {
    const scan = await site.createScan();
    server.clock.setTime(createInstant('07:10'));

    expect((await site.checkIn(scan)).body.isCheckInSyncedLate).toBe(false);
  });

  it("keeps and flags the time of a wrong clock, on the server's date", async () => {
    const deviceTime = '1970-01-01T00:10:00.000Z';

    const { body } = await site.checkIn(
      { occurredAt: deviceTime },
      { headers: { 'X-Device-Time': deviceTime } },
    );

    expect(body).toMatchObject({ date: TODAY, isCheckInClockSkewed: true });
    expect(normalizeInstant(body.checkInAt)).toBe(deviceTime);
  });

  it('does not flag a clock that is exactly 5 minutes ahead', async () => {
    const occurredAt = createInstant('07:05');

    const { body } = await site.checkIn(
      { occurredAt },
      { headers: { 'X-Device-Time': occurredAt } },
    );

    expect(body.isCheckInClockSkewed).toBe(false);
  });
});

describe('visibility', () => {
  it("hides a worker's records, flags and refused scans from other workers", async () => {
    await site.checkIn(ABNORMAL);
    await site.checkIn(ABNORMAL);
    const query = { siteId: site.siteId, date: TODAY };

    for (const path of ['/attendance', '/health-flags', '/refused-scans']) {
      expect((await site.worker.get(path, query)).body.items).toHaveLength(1);
      expect((await site.otherWorker.get(path, query)).body.items).toEqual([]);
    }
  });

  it("refuses another site's administrator", async () => {
    const { admin } = await server.createSite();

    await admin.get('/attendance', { siteId: site.siteId, date: TODAY }).expect(403);
  });
});
