import { randomUUID } from 'node:crypto';
import { ABNORMAL, INJURED, INVALID_CODE } from '../attendance.js';
import { buildDateQuery, buildEventFields, runExample } from './requests.js';

const REASON = 'The phone had no battery';

async function buildScan(site) {
  const { body } = await site.admin.get('/qr-payloads', { siteId: site.siteId }).expect(200);
  const { payload } =
    body.items.findLast(item => new Date(item.validFrom) <= site.now) ?? body.items[0];
  return { ...buildEventFields(site), qrPayload: payload };
}

async function createRefusedScan(site) {
  const { body } = await attendanceExamples.checkIn(site);
  await site.worker.post('/attendance/check-in', { ...body, ...INVALID_CODE }).expect(400);
  const response = await site.worker.get('/refused-scans', buildDateQuery(site)).expect(200);
  return response.body.items.find(scan => scan.status === 'open');
}

async function buildReviewRequest(site) {
  return { caller: 'admin', params: { id: (await createRefusedScan(site)).id } };
}

export const attendanceExamples = {
  listQrPayloads: ({ siteId }) => ({ caller: 'admin', query: { siteId } }),

  checkIn: async site => ({
    caller: 'worker',
    body: { id: randomUUID(), ...(await buildScan(site)), ...ABNORMAL, healthPhraseKey: 'dizzy' },
  }),

  async checkOut(site) {
    await runExample(attendanceExamples, 'checkIn', site);
    return { caller: 'worker', body: { ...(await buildScan(site)), ...INJURED } };
  },

  async listAttendance(site) {
    await runExample(attendanceExamples, 'checkIn', site);
    return { caller: 'admin', query: buildDateQuery(site) };
  },

  checkInManually: ({ siteId, worker, now }) => ({
    caller: 'admin',
    body: {
      id: randomUUID(),
      siteId,
      userId: worker.userId,
      checkInAt: now.toISOString(),
      reason: REASON,
      ...ABNORMAL,
    },
  }),

  async checkOutManually(site) {
    const { id, version } = await runExample(attendanceExamples, 'checkIn', site);
    const body = { version, checkOutAt: site.now.toISOString(), reason: REASON, ...INJURED };
    return { caller: 'admin', params: { id }, body };
  },

  async correctAttendance(site) {
    const { params, body } = await attendanceExamples.checkOutManually(site);
    return { caller: 'admin', params, body: { ...body, ...ABNORMAL, checkInAt: body.checkOutAt } };
  },

  async listRefusedScans(site) {
    await createRefusedScan(site);
    return { caller: 'admin', query: buildDateQuery(site) };
  },

  acceptRefusedScan: buildReviewRequest,
  rejectRefusedScan: buildReviewRequest,

  reportHealth: site => ({
    caller: 'worker',
    body: {
      id: randomUUID(),
      ...buildEventFields(site),
      kind: 'injury',
      note: INJURED.injuryNote,
      injuryPart: INJURED.injuryPart,
    },
  }),

  async listHealthFlags(site) {
    await runExample(attendanceExamples, 'reportHealth', site);
    return { caller: 'admin', query: buildDateQuery(site) };
  },

  async recordHealthFollowUp(site) {
    const { id } = await runExample(attendanceExamples, 'reportHealth', site);
    return { caller: 'admin', params: { id }, body: { note: 'Sent to the clinic' } };
  },
};
