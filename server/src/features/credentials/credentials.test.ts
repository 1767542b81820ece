import { expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { uploadPdf, uploadPhoto } from '../../../test/files.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function putCertificate(member, fileId) {
  return member.put('/credentials/certificate', { siteId: member.siteId, fileId });
}

function putLicense(member, fileId, licenseExpiry = '2099-12-31') {
  const input = { siteId: member.siteId, fileId, licenseNo: ' 서울01-2019-0042 ', licenseExpiry };
  return member.put('/credentials/license', input);
}

it('delivers a licence with a past expiry to administrators', async () => {
  const { admin, worker } = await server.createSite();
  const { cursor } = await readFeed(admin);
  const licenseFileId = await uploadPhoto(worker);

  await putLicense(worker, licenseFileId).expect(200);

  expect((await readFeed(admin, cursor)).records).toMatchObject({
    member: [{ licenseFileId, licenseNo: '서울01-2019-0042', licenseExpiry: '2099-12-31' }],
  });
});

it("hides a worker's credentials from another worker", async () => {
  const { worker, otherWorker } = await server.createSite();

  await putLicense(worker, await uploadPhoto(worker)).expect(200);

  expect(await readRecords(otherWorker, 'member')).toMatchObject([{ licenseFileId: null }]);
});

it('accepts a PDF as a certificate', async () => {
  const { worker } = await server.createSite();
  const fileId = await uploadPdf(worker);

  expect((await putCertificate(worker, fileId)).body.eduCertFileId).toBe(fileId);
});

it("rejects another worker's file", async () => {
  const { worker, otherWorker } = await server.createSite();

  const { body } = await putCertificate(otherWorker, await uploadPdf(worker));

  expect(body.code).toBe('file_not_found');
});

it('rejects an expiry that is not a calendar date', async () => {
  const { worker } = await server.createSite();

  await putLicense(worker, await uploadPdf(worker), '2099-02-30').expect(400);
});

it('erases the file of a replaced certificate', async () => {
  const { worker } = await server.createSite();
  const firstFileId = await uploadPdf(worker);
  await putCertificate(worker, firstFileId).expect(200);

  await putCertificate(worker, await uploadPdf(worker)).expect(200);

  await worker.get(`/files/${firstFileId}`).expect(404);
});

it('keeps the file when only the expiry changes', async () => {
  const { worker } = await server.createSite();
  const fileId = await uploadPdf(worker);
  await putLicense(worker, fileId).expect(200);

  await putLicense(worker, fileId, '2110-01-01').expect(200);

  await worker.get(`/files/${fileId}`).expect(200);
});

it('keeps a file that the licence shares with a deleted certificate', async () => {
  const { siteId, worker } = await server.createSite();
  const fileId = await uploadPdf(worker);
  await putCertificate(worker, fileId).expect(200);
  await putLicense(worker, fileId).expect(200);

  await worker.delete('/credentials/certificate', { siteId }).expect(200);

  await worker.get(`/files/${fileId}`).expect(200);
});

it('clears every field of a deleted licence', async () => {
  const { siteId, worker } = await server.createSite();
  await putLicense(worker, await uploadPdf(worker)).expect(200);

  const { body } = await worker.delete('/credentials/license', { siteId }).expect(200);

  expect(body).toMatchObject({ licenseFileId: null, licenseNo: null, licenseExpiry: null });
});
