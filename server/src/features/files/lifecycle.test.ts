import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { writeAsMember } from '../../../dev/factories.js';
import { PDF_CONTENT, postFile, uploadPdf, uploadPhoto } from '../../../test/files.js';
import { createSigningLog } from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';
import { cleanupJob } from './cleanupJob.js';
import { claimFiles, eraseFiles, reserveFiles } from './index.js';

const server = useTestServer();
const fileNotFoundError = { problem: { code: 'file_not_found' } };

function runWrite(member, callback) {
  return writeAsMember(server.dependencies, member, server.clock.now(), callback);
}

function listObjectKeys(pattern) {
  return [...server.fileStorage.objects.keys()].filter(key => key.includes(pattern));
}

describe('a reserved id', () => {
  async function reserveId(member) {
    const id = randomUUID();
    await runWrite(member, write => reserveFiles(write, [id]));
    return id;
  }

  it('answers file_pending until its upload', async () => {
    const { admin, worker } = await server.createSite();
    const id = await reserveId(worker);

    expect((await admin.get(`/files/${id}`)).body.code).toBe('file_pending');
    await uploadPhoto(worker, id);
    await admin.get(`/files/${id}`).expect(200);
  });

  it("rejects another member's upload", async () => {
    const { admin, worker } = await server.createSite();

    await postFile(admin, PDF_CONTENT, await reserveId(worker)).expect(409);
  });

  it('rejects a PDF', async () => {
    const { worker } = await server.createSite();

    await postFile(worker, PDF_CONTENT, await reserveId(worker)).expect(415);
  });

  it('cannot be claimed before its upload', async () => {
    const { worker } = await server.createSite();
    const id = await reserveId(worker);

    const claim = runWrite(worker, write => claimFiles(write, [id], 'image'));

    await expect(claim).rejects.toMatchObject(fileNotFoundError);
  });

  it("cannot be another worker's file", async () => {
    const { worker, otherWorker } = await server.createSite();
    const id = await uploadPhoto(worker);

    const reservation = runWrite(otherWorker, write => reserveFiles(write, [id]));

    await expect(reservation).rejects.toMatchObject(fileNotFoundError);
  });
});

describe('eraseFiles', () => {
  it('deletes the objects of profile files and unclaimed uploads', async () => {
    const { siteId, worker } = await server.createSite();
    const [certificateId] = await Promise.all([uploadPdf(worker), uploadPhoto(worker)]);
    await runWrite(worker, write => claimFiles(write, [certificateId], 'imageOrPdf'));

    await runWrite(worker, write => eraseFiles(write, worker.userId));
    await server.runJobs();

    expect(listObjectKeys(siteId)).toEqual([]);
  });

  it('ends the links to an erased file', async () => {
    const { admin, worker } = await server.createSite();
    const { body: link } = await admin.post(`/files/${await uploadPdf(worker)}/links`).expect(201);

    await runWrite(worker, write => eraseFiles(write, worker.userId));

    await server.anonymous.get(link.path).expect(410);
  });

  it("keeps a record's photo that a profile also names", async () => {
    const { admin, worker } = await server.createSite();
    const id = await uploadPhoto(worker);
    await runWrite(worker, write => claimFiles(write, [id], 'image'));
    await runWrite(worker, write => claimFiles(write, [id], 'imageOrPdf'));

    await runWrite(worker, write => eraseFiles(write, worker.userId));

    await admin.get(`/files/${id}`).expect(200);
  });
});

describe('the cleanup job', () => {
  async function runCleanupAfter(dayCount) {
    server.clock.advanceTime(dayCount * DAY_MS);
    await cleanupJob.run(server.dependencies, undefined);
    await server.runJobs();
  }

  it.each([
    [29, 2],
    [31, 0],
  ])('after %i days leaves %i objects of an unclaimed photo', async (dayCount, objectCount) => {
    const { siteId, worker } = await server.createSite();
    await uploadPhoto(worker);

    await runCleanupAfter(dayCount);

    expect(listObjectKeys(siteId)).toHaveLength(objectCount);
  });

  it('keeps a claimed file', async () => {
    const { worker } = await server.createSite();
    const id = await uploadPdf(worker);
    await runWrite(worker, write => claimFiles(write, [id], 'imageOrPdf'));

    await runCleanupAfter(31);

    await worker.get(`/files/${id}`).expect(200);
  });

  it('keeps a file whose link has expired', async () => {
    const { worker } = await server.createSite();
    const id = await uploadPdf(worker);
    await worker.post(`/files/${id}/links`).expect(201);

    await runCleanupAfter(1);

    expect((await worker.get(`/files/${id}`).expect(200)).body).toEqual(PDF_CONTENT);
  });

  it("deletes a document's PDF when its link has expired", async () => {
    const { admin, log } = await createSigningLog(server);
    await admin.post(`/signed-documents/${log.id}/pdf-link`).expect(201);

    await runCleanupAfter(1);

    expect(listObjectKeys('downloads/')).toEqual([]);
  });
});
