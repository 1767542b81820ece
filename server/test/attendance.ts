import { randomUUID } from 'node:crypto';
import { readRecords } from './client.js';

export const TODAY = '2100-01-11';
export const ABNORMAL = { healthStatus: 'abnormal', healthNote: 'I feel dizzy' };
export const INJURED = { injured: true, injuryPart: 'leftHand', injuryNote: 'Cut on rebar' };
export const INVALID_CODE = { qrPayload: 'not a site code' };

/** A site whose requests carry the fake clock's time and the current QR payload by default. */
export async function createAttendanceSite(server) {
  const site = await server.createSite();
  const { siteId, admin, worker } = site;

  async function createScan() {
    const { body } = await admin.get('/qr-payloads', { siteId }).expect(200);
    const occurredAt = server.clock.now().toISOString();
    return { siteId, occurredAt, qrPayload: body.items[0].payload };
  }

  return {
    ...site,
    createScan,
    async checkIn(fields = {}, { member = worker, headers = {} } = {}) {
      const body = { id: randomUUID(), ...(await createScan()), healthStatus: 'normal', ...fields };
      return member.post('/attendance/check-in', body).set(headers);
    },
    async checkOut(fields = {}, { member = worker, headers = {} } = {}) {
      const body = { ...(await createScan()), injured: false, ...fields };
      return member.post('/attendance/check-out', body).set(headers);
    },
    async listAttendance(date = TODAY) {
      return (await admin.get('/attendance', { siteId, date }).expect(200)).body.items;
    },
    listRefusedScans: () => readRecords(admin, 'refusedScan'),
    listHealthFlags: () => readRecords(admin, 'healthFlag'),
    listAlertKinds: () => server.pushGateway.getAlertKindsTo(admin.userId),
  };
}

/** `time` is `HH:mm` in the site's zone. */
export function createInstant(time, date = TODAY) {
  return new Date(`${date}T${time}:00+09:00`).toISOString();
}

export function normalizeInstant(instant) {
  return new Date(instant).toISOString();
}
