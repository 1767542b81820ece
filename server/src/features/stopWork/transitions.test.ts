import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readRecords } from '../../../test/client.js';
import { sendStopWorkRequest } from '../../../test/stopWork.js';
import { useTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/siteTime.js';
import { stopWorkRequests } from './tables.js';

const server = useTestServer();
const response = 'Guardrail reinstalled';

async function arrangeRequest() {
  const site = await server.createSite();
  const { id } = await sendStopWorkRequest(site.worker);
  return { ...site, id, path: `/stop-work-requests/${id}` };
}

async function arrangeAcknowledgedRequest() {
  const arranged = await arrangeRequest();
  await arranged.admin.post(`${arranged.path}/acknowledge`).expect(200);
  return arranged;
}

it('shows the requester the actor and time of each transition', async () => {
  const { siteId, worker, path } = await arrangeAcknowledgedRequest();
  const acknowledgedAt = server.clock.now();
  const secondAdmin = await server.addMember(siteId, { role: 'admin', name: 'Jang Hyunwoo' });
  server.clock.advanceTime(10 * MINUTE_MS);

  await secondAdmin.post(`${path}/resolve`, { response }).expect(200);

  const [request] = await readRecords(worker, 'stopWorkRequest');
  expect(request).toMatchObject({
    status: 'resolved',
    response,
    acknowledgedByName: 'Lee Sujin',
    resolvedByName: 'Jang Hyunwoo',
  });
  expect(new Date(request.acknowledgedAt)).toEqual(acknowledgedAt);
  expect(new Date(request.resolvedAt)).toEqual(server.clock.now());
});

it('alerts the requester of each change', async () => {
  const { admin, worker, path } = await arrangeAcknowledgedRequest();

  await admin.post(`${path}/respond`, { response: 'Stay off the floor' }).expect(200);
  await admin.post(`${path}/resolve`, { response }).expect(200);

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual([
    'stopWorkAcknowledged',
    'stopWorkResponded',
    'stopWorkResolved',
  ]);
});

it('keeps earlier responses', async () => {
  const { admin, path } = await arrangeRequest();
  await admin.post(`${path}/acknowledge`, { response: 'On my way' }).expect(200);

  const { body } = await admin.post(`${path}/resolve`, { response }).expect(200);

  expect(body.responses.map(({ text }) => text)).toEqual(['On my way', response]);
});

it('stores a repeated response once', async () => {
  const { admin, path } = await arrangeAcknowledgedRequest();
  await admin.post(`${path}/respond`, { response }).expect(200);

  const { body } = await admin.post(`${path}/respond`, { response }).expect(200);

  expect(body.responses).toHaveLength(1);
});

it.each([undefined, {}, { response: '' }, { response: ' \n　' }])(
  'refuses to resolve with the body %j',
  async body => {
    const { admin, path } = await arrangeAcknowledgedRequest();

    await admin.post(`${path}/resolve`, body).expect(400);

    expect((await admin.get(path)).body.status).toBe('acknowledged');
  },
);

it.each(['respond', 'resolve'])('refuses to %s before an acknowledgement', async action => {
  const { admin, path } = await arrangeRequest();

  const { body } = await admin.post(`${path}/${action}`, { response }).expect(409);

  expect(body.code).toBe('stop_work_not_acknowledged');
});

it('refuses a second acknowledgement', async () => {
  const { admin, path } = await arrangeAcknowledgedRequest();

  const { body } = await admin.post(`${path}/acknowledge`).expect(409);

  expect(body.code).toBe('stop_work_already_acknowledged');
});

it.each(['acknowledge', 'respond', 'resolve'])('refuses to %s a resolved request', async action => {
  const { admin, path } = await arrangeAcknowledgedRequest();
  await admin.post(`${path}/resolve`, { response }).expect(200);

  const { body } = await admin.post(`${path}/${action}`, { response: 'Changed' }).expect(409);

  expect(body.code).toBe('stop_work_already_resolved');
});

it.each(['acknowledge', 'respond', 'resolve'])('forbids the requester to %s', async action => {
  const { worker, path } = await arrangeRequest();

  await worker.post(`${path}/${action}`, { response }).expect(403);
});

it('has no route that deletes a request', async () => {
  const { admin, path } = await arrangeRequest();

  await admin.delete(path).expect(404);

  await admin.get(path).expect(200);
});

it('refuses a deletion in the database', async () => {
  const { id } = await arrangeRequest();

  const deletion = server.database.delete(stopWorkRequests).where(eq(stopWorkRequests.id, id));

  await expect(deletion).rejects.toMatchObject({ cause: { code: '23001' } });
});

it("refuses a change of the requester's text in the database", async () => {
  const { id } = await arrangeRequest();

  const update = server.database
    .update(stopWorkRequests)
    .set({ description: 'Changed' })
    .where(eq(stopWorkRequests.id, id));

  await expect(update).rejects.toMatchObject({ cause: { code: '23001' } });
});
