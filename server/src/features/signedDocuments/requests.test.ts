import { eq } from 'drizzle-orm';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { insertMembers } from '../../../dev/factories.js';
import { readFeed } from '../../../test/client.js';
import {
  createSigningLog,
  createTbmDraft,
  MEETING_FIELDS,
  postAttendeeChange,
  postDraft,
  postLock,
  postNote,
  postSignature,
  postSigningRequest,
  putDraft,
  readDocument,
  readRequests,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../utils/siteTime.js';
import { memberships } from '../members/tables.js';

const server = useTestServer();

it('alerts each of three attendees and moves the log to signing', async () => {
  const site = await server.createSite();
  const attendees = [site.worker, site.otherWorker, await server.addMember(site.siteId)];
  const { draft } = await createTbmDraft(site);

  const log = await startSigning(site.admin, draft, attendees);

  const alerts = server.pushGateway.messages.filter(message => message.type === 'alert');
  expect(alerts.map(alert => alert.userId)).toEqual(attendees.map(attendee => attendee.userId));
  expect(log).toMatchObject({ status: 'signing', attendeeCount: 3 });
});

it.each(['education', 'council', 'inspection'])('requests signatures on kind %s', async kind => {
  const { admin, worker } = await server.createSite();
  const { body: draft } = await postDraft(admin, kind);

  await startSigning(admin, draft, [worker], MEETING_FIELDS);

  expect(await readRequests(worker, draft)).toMatchObject([
    { docKind: kind, docTitle: 'Winter safety', status: 'pending' },
  ]);
});

it('refuses to request signatures with no attendee', async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);

  const { body } = await postSigningRequest(site.admin, draft).expect(400);

  expect(body.code).toBe('attendees_required');
});

async function countSigningRequestQueries(attendeeCount) {
  const site = await server.createSite();
  const attendees = await insertMembers(
    server.dependencies,
    site.siteId,
    Array(attendeeCount).fill({}),
  );
  const { draft } = await createTbmDraft(site);
  const { body: saved } = await putDraft(site.admin, draft, {
    attendeeIds: attendees.map(attendee => attendee.userId),
  });
  await server.dependencies.changeAnnouncer.flushInvalidations();
  const query = vi.spyOn(pg.Client.prototype, 'query');
  await postSigningRequest(site.admin, saved).expect(200);
  await server.dependencies.changeAnnouncer.flushInvalidations();
  const queryCount = query.mock.calls.length;
  query.mockRestore();
  return queryCount;
}

it('runs as many queries for 1,000 attendees as for one', async () => {
  expect(await countSigningRequestQueries(1000)).toBe(await countSigningRequestQueries(1));
});

it('refuses an edit once signatures are requested', async () => {
  const { admin, log } = await createSigningLog(server);

  const { body } = await putDraft(admin, log, { notes: 'Changed' }).expect(409);

  expect(body.code).toBe('not_a_draft');
});

it('refuses to delete a log that is in signing', async () => {
  const { admin, log } = await createSigningLog(server);

  await admin.delete(`/signed-documents/${log.id}`).expect(409);
});

it('keeps the copy when its web documents are changed and deleted', async () => {
  const { admin, integration, plan, assessment, log } = await createSigningLog(server);

  await integration
    .put(`/integration/web-documents/${plan.id}`, { ...plan, trainingContent: 'New' })
    .expect(200);
  await integration.delete(`/integration/web-documents/${assessment.id}`).expect(204);

  expect(await readDocument(admin, log)).toEqual(log);
});

it('delivers the log and its earlier notes to an attendee who is added later', async () => {
  const { siteId, admin, log } = await createSigningLog(server);
  await postNote(admin, log).expect(201);
  const lateWorker = await server.addMember(siteId);
  const { cursor } = await readFeed(lateWorker);

  await postAttendeeChange(admin, log, { added: [lateWorker] }).expect(200);

  expect((await readFeed(lateWorker, cursor)).records).toMatchObject({
    signedDocument: [{ contentSha256: log.contentSha256 }],
    signatureRequest: [{ status: 'pending' }],
    documentNote: [{ text: 'Wind picked up at noon' }],
    alert: [{ kind: 'signatureRequested', recordId: log.id }],
  });
});

it('ignores an added user who is an attendee already', async () => {
  const { admin, worker, log } = await createSigningLog(server);

  await postAttendeeChange(admin, log, { added: [worker] }).expect(200);

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toHaveLength(1);
});

it("removes the log, its notes and the request from a removed attendee's cache", async () => {
  const { admin, worker, log } = await createSigningLog(server);
  await postNote(admin, log).expect(201);
  const { cursor } = await readFeed(worker);

  await postAttendeeChange(admin, log, { removed: [worker] }).expect(200);

  const { deletions } = await readFeed(worker, cursor);
  expect(deletions.map(deletion => deletion.type)).toEqual([
    'documentNote',
    'signatureRequest',
    'signedDocument',
  ]);
});

it('locks the log when its last unsigned attendee is removed', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await postSignature(worker, log);

  const { body } = await postAttendeeChange(admin, log, { removed: [otherWorker] }).expect(200);

  expect(body.status).toBe('locked');
});

it('refuses to remove an attendee who has signed', async () => {
  const { admin, worker, log } = await createSigningLog(server);
  await postSignature(worker, log);

  const { body } = await postAttendeeChange(admin, log, { removed: [worker] }).expect(409);

  expect(body.code).toBe('already_signed');
});

it('refuses to remove every attendee', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);

  await postAttendeeChange(admin, log, { removed: [worker, otherWorker] }).expect(400);
});

it('refuses to change the attendees of a locked log', async () => {
  const { admin, worker, log } = await createSigningLog(server);
  await postLock(admin, log).expect(200);

  const { body } = await postAttendeeChange(admin, log, { removed: [worker] }).expect(409);

  expect(body.code).toBe('document_locked');
});

it('sends a reminder SMS to unsigned attendees only', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await postSignature(worker, log);

  await admin.post(`/signed-documents/${log.id}/remind`).expect(204);
  await server.runJobs();

  expect(server.smsGateway.messages.map(message => message.phone)).toEqual([otherWorker.phone]);
});

it('sends no reminder SMS to an attendee who was removed from the site', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await server.database
    .update(memberships)
    .set({ removedAt: server.clock.now() })
    .where(eq(memberships.userId, worker.userId));

  await admin.post(`/signed-documents/${log.id}/remind`).expect(204);
  await server.runJobs();

  expect(server.smsGateway.messages.map(message => message.phone)).toEqual([otherWorker.phone]);
});

it('refuses a second reminder within 10 minutes', async () => {
  const { admin, log } = await createSigningLog(server);
  await admin.post(`/signed-documents/${log.id}/remind`).expect(204);
  server.clock.advanceTime(9 * MINUTE_MS);

  const { body } = await admin.post(`/signed-documents/${log.id}/remind`).expect(429);

  expect(body.retryAfterSeconds).toBe(60);
});

it('accepts a second reminder after 10 minutes', async () => {
  const { admin, log } = await createSigningLog(server);
  await admin.post(`/signed-documents/${log.id}/remind`).expect(204);
  server.clock.advanceTime(10 * MINUTE_MS);

  await admin.post(`/signed-documents/${log.id}/remind`).expect(204);
});
