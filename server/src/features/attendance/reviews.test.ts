import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  ABNORMAL,
  createAttendanceSite,
  createInstant,
  INJURED,
  INVALID_CODE,
  normalizeInstant,
  TODAY,
} from '../../../test/attendance.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

async function reviewFirstOpenScan(decision, reviewer = site.admin) {
  const scan = (await site.listRefusedScans()).find(({ status }) => status === 'open');
  return reviewer.post(`/refused-scans/${scan.id}/${decision}`);
}

describe('refused scan', () => {
  it('is kept for an invalid code', async () => {
    await site.checkIn(INVALID_CODE);

    expect(await site.listRefusedScans()).toMatchObject([
      { reason: 'invalidCode', status: 'open' },
    ]);
    expect(await site.listAttendance()).toEqual([]);
  });

  it('is kept for a check-out with no check-in', async () => {
    const response = await site.checkOut();

    expect([response.status, response.body.code]).toEqual([409, 'not_checked_in']);
    expect(await site.listRefusedScans()).toMatchObject([{ reason: 'noCheckIn' }]);
  });

  it("is kept for a check-in after that date's check-out", async () => {
    await site.checkIn();
    await site.checkOut();

    expect((await site.checkIn()).status).toBe(409);
    expect(await site.listRefusedScans()).toMatchObject([{ reason: 'afterCheckOut' }]);
  });

  it('is kept and flagged for a repeated check-in that declares abnormal health', async () => {
    await site.checkIn();

    expect((await site.checkIn(ABNORMAL)).status).toBe(409);
    expect(await site.listRefusedScans()).toMatchObject([{ reason: 'repeat', ...ABNORMAL }]);
    expect(site.listAlertKinds()).toEqual(['abnormalHealth']);
  });

  it('is kept and flagged for a repeated check-out that declares an injury', async () => {
    await site.checkIn();
    await site.checkOut();

    expect((await site.checkOut(INJURED)).status).toBe(409);
    expect(await site.listRefusedScans()).toMatchObject([{ reason: 'repeat', ...INJURED }]);
    expect(site.listAlertKinds()).toEqual(['injury']);
  });

  it('is stored once when its request is replayed', async () => {
    const fields = { id: randomUUID(), ...INVALID_CODE };
    const options = { headers: { 'Idempotency-Key': randomUUID() } };
    await site.checkIn(fields, options);

    expect((await site.checkIn(fields, options)).status).toBe(400);
    expect(await site.listRefusedScans()).toHaveLength(1);
  });

  it('raises no second alert for the same declaration', async () => {
    await site.checkIn({ ...ABNORMAL, ...INVALID_CODE });

    await site.checkIn({ ...ABNORMAL, ...INVALID_CODE });
    await site.checkIn(ABNORMAL);

    expect(site.listAlertKinds()).toEqual(['abnormalHealth']);
  });

  it('raises a second alert for a different declaration', async () => {
    await site.checkIn(ABNORMAL);

    await site.checkIn({ ...ABNORMAL, healthNote: 'My chest hurts' });

    expect(site.listAlertKinds()).toHaveLength(2);
  });

  it('is closed by a later valid scan, which keeps the flag', async () => {
    await site.checkIn({ ...ABNORMAL, ...INVALID_CODE });

    await site.checkIn();

    expect(await site.listRefusedScans()).toMatchObject([{ status: 'superseded' }]);
    expect(await site.listHealthFlags()).toHaveLength(1);
  });

  it("stays open after the next date's valid scan", async () => {
    await site.checkIn(INVALID_CODE);
    server.clock.setTime(createInstant('07:00', '2100-01-12'));

    await site.checkIn();

    expect(await site.listRefusedScans()).toMatchObject([{ status: 'open' }]);
  });
});

describe('review', () => {
  it('creates the record with the time and answer of an accepted check-in', async () => {
    await site.checkIn({ ...ABNORMAL, ...INVALID_CODE });
    server.clock.setTime(createInstant('09:00'));

    await reviewFirstOpenScan('accept');

    const [record] = await site.listAttendance();
    expect(record).toMatchObject({ ...ABNORMAL, history: [{ actorName: 'Lee Sujin' }] });
    expect(normalizeInstant(record.checkInAt)).toBe(createInstant('07:00'));
  });

  it('closes the record with an accepted check-out', async () => {
    await site.checkIn();
    server.clock.setTime(createInstant('17:00'));
    await site.checkOut({ ...INJURED, ...INVALID_CODE });

    await reviewFirstOpenScan('accept');

    const [record] = await site.listAttendance();
    expect(record).toMatchObject(INJURED);
    expect(normalizeInstant(record.checkOutAt)).toBe(createInstant('17:00'));
  });

  it('leaves a check-out open while there is no check-in to close', async () => {
    await site.checkOut();

    expect((await reviewFirstOpenScan('accept')).body.code).toBe('not_checked_in');
    expect(await site.listRefusedScans()).toMatchObject([{ status: 'open' }]);
  });

  it("reopens the record for a re-entry, and keeps the first shift's injury", async () => {
    await site.checkIn();
    await site.checkOut(INJURED);
    server.clock.setTime(createInstant('22:00'));
    await site.checkIn();

    await reviewFirstOpenScan('accept');
    server.clock.setTime(createInstant('06:00', '2100-01-12'));
    const response = await site.checkOut();

    expect([response.status, response.body]).toMatchObject([200, INJURED]);
  });

  it('keeps the flag and creates no record for a rejected scan', async () => {
    await site.checkIn({ ...ABNORMAL, ...INVALID_CODE });

    const { body } = await reviewFirstOpenScan('reject');

    expect(body).toMatchObject({ status: 'rejected', reviewerName: 'Lee Sujin' });
    expect(await site.listAttendance()).toEqual([]);
    expect(await site.listHealthFlags()).toHaveLength(1);
  });

  it('refuses a second decision', async () => {
    await site.checkIn(INVALID_CODE);
    const { body } = await reviewFirstOpenScan('reject');

    await site.admin.post(`/refused-scans/${body.id}/accept`).expect(409);
  });

  it.each(['accept', 'reject'])('does not let a worker %s a scan', async decision => {
    await site.checkIn(INVALID_CODE);

    expect((await reviewFirstOpenScan(decision, site.worker)).status).toBe(403);
  });
});

describe('check-out while a check-in awaits review', () => {
  const TOMORROW = '2100-01-12';

  async function scanAt(instant, direction, fields = {}) {
    server.clock.setTime(instant);
    return site[direction](fields);
  }

  async function acceptOpenScan(direction) {
    const scans = await site.listRefusedScans();
    const { id } = scans.find(scan => scan.status === 'open' && scan.direction === direction);
    return site.admin.post(`/refused-scans/${id}/accept`);
  }

  async function scanReentryAndCheckOut() {
    await site.checkIn();
    await scanAt(createInstant('12:00'), 'checkOut');
    await scanAt(createInstant('13:00'), 'checkIn');
    await scanAt(createInstant('17:00'), 'checkOut');
  }

  it('closes the record once the re-entry is accepted', async () => {
    await scanReentryAndCheckOut();

    await acceptOpenScan('checkIn');
    await acceptOpenScan('checkOut');

    const [record] = await site.listAttendance();
    expect(normalizeInstant(record.checkOutAt)).toBe(createInstant('17:00'));
  });

  it('cannot be accepted before the re-entry', async () => {
    await scanReentryAndCheckOut();

    expect((await acceptOpenScan('checkOut')).body.code).toBe('not_checked_in');
  });

  it("is kept when the previous date's closed shift began within 20 hours", async () => {
    await scanAt(createInstant('18:00'), 'checkIn');
    await scanAt(createInstant('22:00'), 'checkOut');
    await scanAt(createInstant('07:00', TOMORROW), 'checkIn', INVALID_CODE);

    await scanAt(createInstant('12:00', TOMORROW), 'checkOut');

    expect(await site.listRefusedScans()).toContainEqual(
      expect.objectContaining({ direction: 'checkOut', reason: 'noCheckIn', date: TOMORROW }),
    );
  });

  it("stays open on a night shift's date after the next night's check-in", async () => {
    await scanAt(createInstant('22:00'), 'checkIn', INVALID_CODE);
    await scanAt(createInstant('06:00', TOMORROW), 'checkOut');

    await scanAt(createInstant('22:00', TOMORROW), 'checkIn');

    expect(await site.listRefusedScans()).toContainEqual(
      expect.objectContaining({ direction: 'checkOut', status: 'open', date: TODAY }),
    );
  });
});
