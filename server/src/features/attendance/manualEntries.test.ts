import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  ABNORMAL,
  createAttendanceSite,
  createInstant,
  INJURED,
  normalizeInstant,
} from '../../../test/attendance.js';
import { useTestServer } from '../../../test/testServer.js';
import { attendance } from './tables.js';

const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

function checkInManually(fields = {}, caller = site.admin) {
  return caller.post('/attendance', {
    id: randomUUID(),
    siteId: site.siteId,
    userId: site.worker.userId,
    checkInAt: createInstant('06:30'),
    reason: 'No phone',
    ...fields,
  });
}

function checkOutManually({ id, version }, fields = {}, caller = site.admin) {
  const body = { version, checkOutAt: createInstant('07:00'), reason: 'No phone', ...fields };
  return caller.post(`/attendance/${id}/check-out`, body);
}

function correctRecord(record, fields = {}, caller = site.admin) {
  return caller.put(`/attendance/${record.id}`, { ...record, reason: 'Wrong entry', ...fields });
}

async function addWorkerWithoutConsent() {
  return (await server.addMember(site.siteId, { healthConsentAt: null })).userId;
}

describe('manual check-in', () => {
  it('records who entered it and why', async () => {
    const { body } = await checkInManually({ healthStatus: 'normal' }).expect(201);

    expect(body.history).toMatchObject([
      { action: 'manualCheckIn', actorName: 'Lee Sujin', reason: 'No phone' },
    ]);
  });

  it('flags an abnormal declaration', async () => {
    await checkInManually(ABNORMAL);

    expect(await site.listHealthFlags()).toMatchObject([{ source: 'administrator' }]);
  });

  it('checks in a worker without consent with no answer', async () => {
    const { body } = await checkInManually({ userId: await addWorkerWithoutConsent() }).expect(201);

    expect(body.healthStatus).toBeNull();
  });

  it('refuses an answer for a worker without consent', async () => {
    const { body } = await checkInManually({
      userId: await addWorkerWithoutConsent(),
      ...ABNORMAL,
    });

    expect(body.code).toBe('health_consent_required');
  });

  it.each([
    ['invalid_input', { reason: ' ' }],
    ['unknown_member', { userId: randomUUID() }],
    ['attendance_time_in_future', { checkInAt: createInstant('08:00') }],
  ])('answers %s', async (code, fields) => {
    expect((await checkInManually(fields)).body.code).toBe(code);
  });

  it('refuses a worker who is checked in', async () => {
    await site.checkIn();

    expect((await checkInManually()).body.code).toBe('already_checked_in');
  });
});

describe('manual check-out', () => {
  it('closes the record and flags an injury', async () => {
    const { body: record } = await checkInManually();

    const { body } = await checkOutManually(record, INJURED).expect(200);

    expect(normalizeInstant(body.checkOutAt)).toBe(createInstant('07:00'));
    expect(site.listAlertKinds()).toEqual(['injury']);
  });

  it('refuses an answer for a worker without consent', async () => {
    const { body: record } = await checkInManually({ userId: await addWorkerWithoutConsent() });

    const { body } = await checkOutManually(record, { injured: false });

    expect(body.code).toBe('health_consent_required');
  });

  it('refuses a time before the check-in', async () => {
    const { body: record } = await checkInManually();

    const { body } = await checkOutManually(record, { checkOutAt: createInstant('06:29') });

    expect(body.code).toBe('check_out_before_check_in');
  });
});

describe('correction', () => {
  it('keeps the earlier values in the history', async () => {
    const { body: record } = await site.checkIn();

    const { body } = await correctRecord(record, { checkInAt: createInstant('06:10') }).expect(200);

    expect(normalizeInstant(body.checkInAt)).toBe(createInstant('06:10'));
    expect(body.history).toMatchObject([
      { actorName: 'Lee Sujin', previousValues: { checkInAt: createInstant('07:00') } },
    ]);
  });

  it('refuses a stale version', async () => {
    const { body: record } = await site.checkIn();
    await site.checkOut();

    const { body } = await correctRecord(record).expect(409);

    expect(body.code).toBe('stale_version');
  });

  it('refuses to move the check-in to another date', async () => {
    const { body: record } = await site.checkIn();

    const { body } = await correctRecord(record, {
      checkInAt: createInstant('23:00', '2100-01-10'),
    });

    expect(body.code).toBe('check_in_on_other_date');
  });

  it('keeps the synced-late mark of an unchanged time', async () => {
    const scan = await site.createScan();
    server.clock.setTime(createInstant('18:00'));
    const { body: record } = await site.checkIn(scan);

    const { body } = await correctRecord(record, { checkOutAt: createInstant('17:00') });

    expect(body.isCheckInSyncedLate).toBe(true);
  });

  it("keeps a re-entry's shift open when the first check-in time changes", async () => {
    await site.checkIn();
    await site.checkOut();
    server.clock.setTime(createInstant('22:00'));
    await site.checkIn();
    const [reentry] = await site.listRefusedScans();
    await site.admin.post(`/refused-scans/${reentry.id}/accept`).expect(200);
    const [record] = await site.listAttendance();

    await correctRecord(record, { checkInAt: createInstant('06:30') }).expect(200);
    server.clock.setTime(createInstant('06:00', '2100-01-12'));

    expect((await site.checkOut()).status).toBe(200);
  });

  it('keeps the flag when the answer changes to normal', async () => {
    const { body: record } = await site.checkIn(ABNORMAL);

    await correctRecord(record, { healthStatus: 'normal' }).expect(200);

    expect(await site.listHealthFlags()).toHaveLength(1);
  });

  it('raises no second alert for a reworded note', async () => {
    const { body: record } = await site.checkIn(ABNORMAL);

    await correctRecord(record, { healthNote: 'Dizzy since 05:00' }).expect(200);

    expect(site.listAlertKinds()).toHaveLength(1);
  });

  it('refuses a new answer for a worker without consent', async () => {
    const { body: record } = await checkInManually({ userId: await addWorkerWithoutConsent() });

    expect((await correctRecord(record, ABNORMAL)).body.code).toBe('health_consent_required');
  });
});

it('does not let a worker enter or correct a record', async () => {
  const { body: record } = await site.checkIn();

  await checkInManually({}, site.worker).expect(403);
  await checkOutManually(record, {}, site.worker).expect(403);
  await correctRecord(record, {}, site.worker).expect(403);
});

it("hides a record from another site's administrator", async () => {
  const { body: record } = await site.checkIn();

  await correctRecord(record, {}, (await server.createSite()).admin).expect(404);
});

it('refuses SQL that erases history', async () => {
  await checkInManually();

  await expect(server.database.update(attendance).set({ history: [] })).rejects.toMatchObject({
    cause: { code: '23001' },
  });
});
