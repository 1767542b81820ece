import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAttendanceSite, createInstant, TODAY } from '../../../test/attendance.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();
let site;
beforeEach(async () => {
  site = await createAttendanceSite(server);
});

function reportHealth(fields = {}, member = site.worker) {
  return member.post('/health-flags', {
    id: randomUUID(),
    siteId: site.siteId,
    occurredAt: createInstant('07:00'),
    kind: 'abnormalHealth',
    note: 'I feel dizzy',
    ...fields,
  });
}

function recordFollowUp({ id }, member = site.admin) {
  return member.post(`/health-flags/${id}/follow-up`, { note: 'Sent to the clinic' });
}

describe('health report', () => {
  it('alerts the administrators with no QR code and no check-in', async () => {
    const { body } = await reportHealth({ kind: 'injury', injuryPart: 'head' }).expect(201);

    expect(body).toMatchObject({ source: 'report', date: TODAY, injuryPart: 'head' });
    expect(site.listAlertKinds()).toEqual(['injury']);
  });

  it('alerts again when the same symptom is reported again', async () => {
    await reportHealth();

    await reportHealth().expect(201);

    expect(site.listAlertKinds()).toHaveLength(2);
  });

  it('rejects an injury with no body part', async () => {
    await reportHealth({ kind: 'injury' }).expect(400);
  });

  it('rejects an id that exists', async () => {
    const { body } = await reportHealth();

    await reportHealth({ id: body.id }, site.otherWorker).expect(409);
  });

  it('stores nothing without consent', async () => {
    const member = await server.addMember(site.siteId, { healthConsentAt: null });

    await reportHealth({}, member).expect(409);

    expect(await site.listHealthFlags()).toEqual([]);
  });
});

describe('follow-up', () => {
  it('records the note and its author', async () => {
    const { body: flag } = await reportHealth();

    const { body } = await recordFollowUp(flag).expect(200);

    expect(body).toMatchObject({
      followUpNote: 'Sent to the clinic',
      followUpAuthorName: 'Lee Sujin',
    });
  });

  it('is never overwritten', async () => {
    const { body: flag } = await reportHealth();
    await recordFollowUp(flag);

    await recordFollowUp(flag).expect(409);
  });

  it('is refused for a worker', async () => {
    const { body: flag } = await reportHealth();

    await recordFollowUp(flag, site.worker).expect(403);
  });
});
