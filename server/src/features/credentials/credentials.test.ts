import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { uploadPdf, uploadPhoto } from '../../../test/files.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

function putCertificate(member, fileId, userId?) {
  return member.put('/credentials/certificate', { siteId: member.siteId, fileId, userId });
}

async function addPhonelessMember(admin) {
  const profile = { name: '박영감', upperJob: null, lowerJob: null, crew: null };
  const input = { id: randomUUID(), siteId: admin.siteId, ...profile, healthConsentVersion: null };
  return (await admin.post('/members', input)).body;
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

describe('a member with no phone', () => {
  it('gets a certificate from an administrator', async () => {
    const { admin } = await server.createSite();
    const { userId } = await addPhonelessMember(admin);
    const fileId = await uploadPdf(admin);

    const { body } = await putCertificate(admin, fileId, userId);

    expect(body).toMatchObject({ userId, eduCertFileId: fileId });
  });

  it('loses the file when an administrator deletes the certificate', async () => {
    const { siteId, admin } = await server.createSite();
    const { userId } = await addPhonelessMember(admin);
    const fileId = await uploadPdf(admin);
    await putCertificate(admin, fileId, userId).expect(200);

    await admin.delete(`/credentials/certificate?siteId=${siteId}&userId=${userId}`).expect(200);

    await admin.get(`/files/${fileId}`).expect(404);
  });

  it("cannot take the file of the administrator's own certificate", async () => {
    const { admin } = await server.createSite();
    const { userId } = await addPhonelessMember(admin);
    const fileId = await uploadPdf(admin);
    await putCertificate(admin, fileId).expect(200);

    expect((await putCertificate(admin, fileId, userId)).body.code).toBe('file_not_found');
  });

  it('gets no certificate from a worker', async () => {
    const { admin, worker } = await server.createSite();
    const { userId } = await addPhonelessMember(admin);

    await putCertificate(worker, await uploadPdf(worker), userId).expect(403);
  });

  it("gets no certificate from another site's administrator", async () => {
    const { userId } = await addPhonelessMember((await server.createSite()).admin);
    const { admin } = await server.createSite();

    expect((await putCertificate(admin, await uploadPdf(admin), userId)).body.code).toBe(
      'unknown_member',
    );
  });
});

it("refuses an administrator's change to the certificate of a member with a phone", async () => {
  const { admin, worker } = await server.createSite();

  await putCertificate(admin, await uploadPdf(admin), worker.userId).expect(403);
});
