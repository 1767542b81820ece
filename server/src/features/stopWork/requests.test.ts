import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { uploadPhoto } from '../../../test/files.js';
import { buildStopWorkInput, sendStopWorkRequest } from '../../../test/stopWork.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';

const server = useTestServer();
const PATH = '/stop-work-requests';
const TODAY = '2100-01-11';

it('shows administrators a request as sent before its photos arrive', async () => {
  const { admin, worker } = await server.createSite();

  const { photoIds } = await sendStopWorkRequest(worker);

  expect(await readRecords(admin, 'stopWorkRequest')).toMatchObject([
    { status: 'sent', requesterName: 'Kim Minsu', photoIds },
  ]);
  expect((await admin.get(`/files/${photoIds[0]}`)).body.code).toBe('file_pending');
});

it('serves a photo that is uploaded after the request', async () => {
  const { admin, worker } = await server.createSite();
  const { photoIds } = await sendStopWorkRequest(worker);

  await uploadPhoto(worker, photoIds[0]);

  await admin.get(`/files/${photoIds[0]}`).expect(200);
});

it('accepts a request with no photo from a worker with no profile or consent', async () => {
  const { siteId } = await server.createSite();
  const worker = await server.addMember(siteId, { name: '', healthConsentAt: null });

  await worker.post(PATH, buildStopWorkInput(worker, { photoIds: [] })).expect(201);
});

it('stores one request and raises one alert when the write is replayed', async () => {
  const { admin, worker } = await server.createSite();
  const input = buildStopWorkInput(worker);
  const key = randomUUID();
  await worker.post(PATH, input).set('Idempotency-Key', key).expect(201);

  await worker.post(PATH, input).set('Idempotency-Key', key).expect(201);

  expect(await readRecords(admin, 'stopWorkRequest')).toHaveLength(1);
  expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual(['stopWorkRequested']);
});

it.each([
  ['a blank description', { description: '  ' }],
  ['a description of 501 characters', { description: '가'.repeat(501) }],
  ['a blank location', { location: '' }],
  ['6 photos', { photoIds: Array.from({ length: 6 }, () => randomUUID()) }],
])('refuses %s', async (_title, fields) => {
  const { worker } = await server.createSite();

  await worker.post(PATH, buildStopWorkInput(worker, fields)).expect(400);
});

it("refuses another worker's photo", async () => {
  const { worker, otherWorker } = await server.createSite();
  const photoIds = [await uploadPhoto(otherWorker)];

  await worker.post(PATH, buildStopWorkInput(worker, { photoIds })).expect(400);
});

it('lists a request that was queued overnight under the date it was made', async () => {
  const { siteId, admin, worker } = await server.createSite();
  server.clock.advanceTime(DAY_MS);

  const { id } = await sendStopWorkRequest(worker);

  expect((await admin.get(PATH, { siteId, date: TODAY })).body.items).toMatchObject([{ id }]);
});

it.each(['2101-01-01T00:00:00Z', '1970-01-01T00:10:00Z'])(
  'uses the receipt date for the implausible device time %s',
  async occurredAt => {
    const { worker } = await server.createSite();

    expect((await sendStopWorkRequest(worker, { occurredAt })).date).toBe(TODAY);
  },
);

it('keeps only open requests in a first sync after 7 days', async () => {
  const { admin, worker } = await server.createSite();
  const openRequest = await sendStopWorkRequest(worker);
  const { id } = await sendStopWorkRequest(worker);
  await admin.post(`${PATH}/${id}/acknowledge`).expect(200);
  await admin.post(`${PATH}/${id}/resolve`, { response: 'Fixed' }).expect(200);

  server.clock.advanceTime(7 * DAY_MS);

  expect(await readRecords(admin, 'stopWorkRequest')).toMatchObject([{ id: openRequest.id }]);
});

describe("another worker's request", () => {
  async function arrangeRequest() {
    const site = await server.createSite();
    const { cursor } = await readFeed(site.otherWorker);
    const request = await sendStopWorkRequest(site.worker);
    await uploadPhoto(site.worker, request.photoIds[0]);
    await site.admin.post(`${PATH}/${request.id}/acknowledge`).expect(200);
    return { ...site, request, cursor };
  }

  it('is absent from a first sync and from an incremental sync', async () => {
    const { otherWorker, request, cursor } = await arrangeRequest();

    const feeds = [await readFeed(otherWorker), await readFeed(otherWorker, cursor)];

    expect(JSON.stringify(feeds)).not.toContain(request.id);
  });

  it('is absent from the list of its date', async () => {
    const { siteId, otherWorker } = await arrangeRequest();

    await otherWorker.get(PATH, { siteId, date: TODAY }).expect(200, { items: [] });
  });

  it('is not found by id', async () => {
    const { otherWorker, request } = await arrangeRequest();

    await otherWorker.get(`${PATH}/${request.id}`).expect(404);
  });

  it('is not returned for a write with its id', async () => {
    const { otherWorker, request } = await arrangeRequest();

    const input = buildStopWorkInput(otherWorker, { id: request.id });
    const { body } = await otherWorker.post(PATH, input).expect(409);

    expect(body.code).toBe('duplicate_id');
  });

  it('has photos that cannot be downloaded or linked', async () => {
    const { otherWorker, request } = await arrangeRequest();

    await otherWorker.get(`/files/${request.photoIds[0]}`).expect(404);
    await otherWorker.post(`/files/${request.photoIds[0]}/links`).expect(404);
  });

  it("is not found by another site's administrator", async () => {
    const { request } = await arrangeRequest();
    const { admin } = await server.createSite();

    await admin.get(`${PATH}/${request.id}`).expect(404);
  });
});
