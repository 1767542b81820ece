import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAttendanceSite,
  createInstant,
  INJURED,
  INVALID_CODE,
  normalizeInstant,
  TODAY,
} from '../../../test/attendance.js';
import { useTestServer } from '../../../test/testServer.js';
import { listOnSiteUserIds } from './index.js';

const TOMORROW = '2100-01-12';
const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

async function checkInAt(time, date?) {
  server.clock.setTime(createInstant(time, date));
  return site.checkIn();
}

describe('check-out', () => {
  it('stores an injury and alerts the administrators', async () => {
    await site.checkIn();

    const response = await site.checkOut(INJURED);

    expect([response.status, response.body]).toMatchObject([200, INJURED]);
    expect(site.listAlertKinds()).toEqual(['injury']);
  });

  it.each(['injuryPart', 'injuryNote'])('rejects an injury without %s', async field => {
    await site.checkIn();

    const response = await site.checkOut({ ...INJURED, [field]: ' ' });

    expect([response.status, response.body.fields[0].path]).toEqual([400, field]);
  });

  it('closes a night shift on the date of its check-in', async () => {
    await checkInAt('22:00');
    server.clock.setTime(createInstant('06:00', TOMORROW));

    const { body } = await site.checkOut();

    expect(body.date).toBe(TODAY);
    expect(normalizeInstant(body.checkOutAt)).toBe(createInstant('06:00', TOMORROW));
    expect(await site.listAttendance(TOMORROW)).toEqual([]);
  });

  it.each([
    ['03:00', 200],
    ['03:01', 409],
  ])('answers a check-out at %s, after a check-in at 07:00, with %i', async (time, status) => {
    await site.checkIn();
    server.clock.setTime(createInstant(time, TOMORROW));

    expect((await site.checkOut()).status).toBe(status);
  });

  it('never closes an earlier record once a later one exists', async () => {
    await checkInAt('22:00');
    await checkInAt('07:00', TOMORROW);
    await site.checkOut();

    expect((await site.checkOut()).body.code).toBe('already_checked_out');
    expect(await site.listAttendance()).toMatchObject([{ checkOutAt: null }]);
  });

  it("applies a late-synced check-out to the record of the scan's time", async () => {
    await site.checkIn();
    server.clock.setTime(createInstant('17:00'));
    const scan = await site.createScan();
    await checkInAt('07:00', TOMORROW);

    const { body } = await site.checkOut(scan);

    expect(body).toMatchObject({ date: TODAY, isCheckOutSyncedLate: true });
  });
});

describe('listOnSiteUserIds', () => {
  const listOnSite = () => listOnSiteUserIds(server.database, site.siteId, server.clock.now());

  it('includes a night worker after midnight', async () => {
    await checkInAt('22:00');
    server.clock.setTime(createInstant('03:00', TOMORROW));

    expect(await listOnSite()).toEqual([site.worker.userId]);
  });

  it('includes a worker with an unreviewed refused check-in', async () => {
    await site.checkIn(INVALID_CODE);

    expect(await listOnSite()).toEqual([site.worker.userId]);
  });

  it('excludes a worker whose latest record is closed', async () => {
    await checkInAt('22:00');
    await checkInAt('07:00', TOMORROW);
    await site.checkOut();

    expect(await listOnSite()).toEqual([]);
  });

  it('excludes an open record that began over 20 hours ago', async () => {
    await site.checkIn();
    server.clock.setTime(createInstant('07:00', TOMORROW));

    expect(await listOnSite()).toEqual([]);
  });
});
