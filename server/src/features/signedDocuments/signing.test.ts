import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readFeed } from '../../../test/client.js';
import {
  buildSignature,
  createSigningLog,
  createTbmDraft,
  postLock,
  postNote,
  postSignature,
  readDocument,
  readRequests,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { auditLog } from '../../records/tables.js';
import { computeContentSha256 } from './contentHash.js';
import { signedDocuments } from './tables.js';

const server = useTestServer();

it('stores the device time and the receipt time of a signature', async () => {
  const { worker, log } = await createSigningLog(server);
  server.clock.setTime('2100-01-11T03:00:00Z');

  const { body } = await postSignature(worker, log, { occurredAt: '2100-01-11T07:08:00+09:00' });

  expect(body).toMatchObject({
    status: 'signed',
    signature: {
      signedAt: '2100-01-10T22:08:00+00:00',
      receivedAt: '2100-01-11T03:00:00+00:00',
      witnessName: null,
    },
  });
});

it('reproduces the content hash from the stored row', async () => {
  const { log } = await createSigningLog(server);

  const [row] = await server.database
    .select()
    .from(signedDocuments)
    .where(eq(signedDocuments.id, log.id));

  expect(computeContentSha256(row)).toBe(log.contentSha256);
  expect(computeContentSha256({ ...row, notes: 'Changed' })).not.toBe(log.contentSha256);
});

it('refuses a signature on other content', async () => {
  const { worker, log } = await createSigningLog(server);

  const { body } = await postSignature(worker, log, { contentSha256: '0'.repeat(64) });

  expect(body.code).toBe('content_mismatch');
});

it('does not resend the log to other attendees after a signature', async () => {
  const { worker, otherWorker, log } = await createSigningLog(server);
  const { cursor } = await readFeed(otherWorker);

  await postSignature(worker, log);

  expect((await readFeed(otherWorker, cursor)).records).toEqual({});
});

it('returns the first result when a signature is replayed', async () => {
  const { worker, log } = await createSigningLog(server);
  const signature = await buildSignature(worker, log);
  const key = randomUUID();
  const path = `/signed-documents/${log.id}/signatures`;
  const first = await worker.post(path, signature).set('Idempotency-Key', key).expect(201);

  const replay = await worker.post(path, signature).set('Idempotency-Key', key).expect(201);

  expect(replay.body).toEqual(first.body);
});

it('refuses a second signature by the same attendee', async () => {
  const { worker, log } = await createSigningLog(server);
  await postSignature(worker, log);

  expect((await postSignature(worker, log)).body.code).toBe('already_signed');
});

it('refuses a signature that was not requested', async () => {
  const { siteId, log } = await createSigningLog(server);

  const { body } = await postSignature(await server.addMember(siteId), log);

  expect(body.code).toBe('signature_not_requested');
});

it("refuses a worker's signature for another worker", async () => {
  const { worker, otherWorker, log } = await createSigningLog(server);

  expect((await postSignature(worker, log, { signerId: otherWorker.userId })).status).toBe(403);
});

it('records the administrator as the witness of a signature on their phone', async () => {
  const { admin, worker, log } = await createSigningLog(server);

  const { body } = await postSignature(admin, log, { signerId: worker.userId });

  expect(body).toMatchObject({ userName: 'Kim Minsu', signature: { witnessName: 'Lee Sujin' } });
});

it('refuses one image for two signatures', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  const first = await postSignature(admin, log, { signerId: worker.userId });

  const { body } = await postSignature(admin, log, {
    signerId: otherWorker.userId,
    fileId: first.body.signature.fileId,
  });

  expect(body.code).toBe('signature_image_reused');
});

it('locks the log exactly once when its last attendees sign at the same moment', async () => {
  const site = await server.createSite();
  const attendees = await Promise.all(
    Array.from({ length: 8 }, () => server.addMember(site.siteId)),
  );
  const log = await startSigning(site.admin, (await createTbmDraft(site)).draft, attendees);
  const signatures = await Promise.all(attendees.map(member => buildSignature(member, log)));

  await Promise.all(
    attendees.map((member, index) =>
      member.post(`/signed-documents/${log.id}/signatures`, signatures[index]).expect(201),
    ),
  );

  const isLockEntry = and(
    eq(auditLog.recordId, log.id),
    eq(auditLog.action, 'lockFullySignedDocument'),
  );
  expect(await server.database.$count(auditLog, isLockEntry)).toBe(1);
  expect(await readDocument(site.admin, log)).toMatchObject({
    status: 'locked',
    lockedByName: null,
  });
});

it("accepts the leader's signature after the automatic lock, without a late mark", async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await postSignature(worker, log);
  await postSignature(otherWorker, log);

  const { body } = await postSignature(admin, log, { signerRole: 'leader' });

  expect(body).toMatchObject({ signerRole: 'leader', status: 'signed', isLate: false });
});

it('marks only the pending requests late at a manual lock', async () => {
  const { admin, worker, otherWorker, log } = await createSigningLog(server);
  await postSignature(worker, log);

  await postLock(admin, log).expect(200);

  expect(await readRequests(worker, log)).toMatchObject([{ status: 'signed', isLate: false }]);
  expect(await readRequests(otherWorker, log)).toMatchObject([{ status: 'pending', isLate: true }]);
});

it('accepts a late signature and leaves the locked log unchanged', async () => {
  const { admin, worker, log } = await createSigningLog(server);
  const { body: lockedLog } = await postLock(admin, log);

  const { body } = await postSignature(worker, log);

  expect(body).toMatchObject({ status: 'signed', isLate: true });
  expect(await readDocument(admin, log)).toEqual(lockedLog);
});

it('appends a closing meeting and leaves the locked log unchanged', async () => {
  const { admin, log } = await createSigningLog(server);
  const { body: lockedLog } = await postLock(admin, log);

  const { body } = await postNote(admin, log, { kind: 'closingMeeting' }).expect(201);

  expect(body).toMatchObject({ kind: 'closingMeeting', authorName: 'Lee Sujin' });
  expect(await readDocument(admin, log)).toEqual(lockedLog);
});

it('refuses to lock a draft', async () => {
  const site = await server.createSite();
  const { draft } = await createTbmDraft(site);

  expect((await postLock(site.admin, draft)).body.code).toBe('document_is_draft');
});

const REFUSAL = { cause: { code: '23001' } };

it('refuses in the database to change the content during signing', async () => {
  const { log } = await createSigningLog(server);

  const update = server.database.execute(
    sql`update signed_documents set notes = 'x' where id = ${log.id}`,
  );

  await expect(update).rejects.toMatchObject(REFUSAL);
});

it.each([
  "update signed_documents set status = 'signing' where id = $1",
  'delete from signed_documents where id = $1',
  "update signature_requests set user_name = 'x' where doc_id = $1 and status = 'signed'",
  "update signature_requests set is_late = false where doc_id = $1 and status = 'pending'",
  "delete from signature_requests where doc_id = $1 and status = 'pending'",
  'update signatures set signed_at = now() where request_id <> $1',
  'delete from signatures where request_id <> $1',
  "update document_notes set text = 'x' where doc_id = $1",
  'delete from document_notes where doc_id = $1',
])('refuses in the database, for a locked log: %s', async statement => {
  const { admin, worker, log } = await createSigningLog(server);
  await postSignature(worker, log);
  await postNote(admin, log);
  await postLock(admin, log);

  await expect(server.database.$client.query(statement, [log.id])).rejects.toMatchObject(
    REFUSAL.cause,
  );
});
