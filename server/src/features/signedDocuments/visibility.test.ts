import { expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { uploadPhoto } from '../../../test/files.js';
import {
  createSigningLog,
  createTbmDraft,
  MEETING_FIELDS,
  postDraft,
  postLock,
  postNote,
  postSignature,
  putDraft,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { TEST_DATE } from '../../../test/webDocuments.js';
import { DAY_MS } from '../../utils/siteTime.js';

const server = useTestServer();

it('hides a draft from the workers that it lists', async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);

  await putDraft(site.admin, draft, { attendeeIds: [site.worker.userId] }).expect(200);

  expect(await readRecords(site.worker, 'signedDocument')).toEqual([]);
});

it('hides a log, its requests and its notes from a worker who is not asked to sign', async () => {
  const { siteId, admin, log } = await createSigningLog(server);
  await postNote(admin, log).expect(201);
  const outsider = await server.addMember(siteId);

  const { records } = await readFeed(outsider);

  expect(Object.keys(records).filter(type => /^(sign|documentNote)/.test(type))).toEqual([]);
  await outsider.get(`/signed-documents/${log.id}`).expect(404);
});

it("hides a log from another site's administrator", async () => {
  const { log } = await createSigningLog(server);
  const { admin } = await server.createSite();

  await admin.get(`/signed-documents/${log.id}`).expect(404);
});

it('shows a worker only their own request', async () => {
  const { siteId, worker } = await createSigningLog(server);

  const { body } = await worker.get('/signature-requests', { siteId, date: TEST_DATE }).expect(200);

  expect(body.items).toMatchObject([{ userId: worker.userId }]);
});

it("hides an attendee's signature image from another attendee", async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);

  const { fileId } = (await postSignature(worker, log)).body.signature;

  await otherWorker.get(`/files/${fileId}`).expect(404);
  await admin.get(`/files/${fileId}`).expect(200);
});

it("hides a record's photos from its attendees", async () => {
  const { admin, worker } = await server.createSite();
  const photoId = await uploadPhoto(admin);
  const { body: draft } = await postDraft(admin, 'education');

  await startSigning(admin, draft, [worker], { ...MEETING_FIELDS, photoIds: [photoId] });

  await worker.get(`/files/${photoId}`).expect(404);
});

it.each(['refresh-copy', 'request-signatures', 'attendees', 'lock', 'remind', 'notes'])(
  'refuses a worker the %s action',
  async action => {
    const { worker, log } = await createSigningLog(server);

    await worker.post(`/signed-documents/${log.id}/${action}`, {}).expect(403);
  },
);

it('refuses a worker the creation of a document', async () => {
  const { worker } = await server.createSite();

  await postDraft(worker, 'education').expect(403);
});

it('includes an old locked log in a first sync only for an attendee who has not signed', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await postSignature(worker, log);
  await postLock(admin, log);
  server.clock.advanceTime(8 * DAY_MS);

  expect((await readFeed(otherWorker)).records).toMatchObject({
    signedDocument: [{ id: log.id }],
    signatureRequest: [{ isLate: true }],
  });
  expect(await readRecords(worker, 'signedDocument')).toEqual([]);
});

it("lists a date's documents", async () => {
  const { siteId, admin, log } = await createSigningLog(server);

  const sameDate = await admin.get('/signed-documents', { siteId, date: TEST_DATE }).expect(200);
  const otherDate = await admin
    .get('/signed-documents', { siteId, date: '2100-01-10' })
    .expect(200);

  expect(sameDate.body.items).toEqual([log]);
  expect(otherDate.body.items).toEqual([]);
});

it("lists only the caller's requests in their history", async () => {
  const { siteId, admin } = await createSigningLog(server);

  const { body } = await admin
    .get('/signature-requests/own', { siteId, month: '2100-01' })
    .expect(200);

  expect(body.items).toMatchObject([{ userId: admin.userId, signerRole: 'leader' }]);
});
