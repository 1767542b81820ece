import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { uploadPdf, uploadPhotos } from '../../../test/files.js';
import { useTestServer } from '../../../test/testServer.js';
import { auditLog } from '../../records/tables.js';
import { DAY_MS } from '../../utils/siteTime.js';

const server = useTestServer();

async function createInput(author, fields = {}) {
  return {
    id: randomUUID(),
    siteId: author.siteId,
    occurredAt: server.clock.now().toISOString(),
    hazard: 'Floor opening has no cover',
    location: 'Tower 102, 5F',
    measure: '',
    status: 'open',
    photoIds: await uploadPhotos(author, 1),
    ...fields,
  };
}

async function createFinding(author, fields?) {
  return (await author.post('/findings', await createInput(author, fields)).expect(201)).body;
}

function postResolution(member, finding, afterPhotoIds = []) {
  const occurredAt = server.clock.now().toISOString();
  const input = { occurredAt, resolution: 'Cover fixed', afterPhotoIds };
  return member.post(`/findings/${finding.id}/resolve`, input);
}

it('delivers a finding with its author and site date to administrators', async () => {
  const { admin } = await server.createSite();

  const { id } = await createFinding(admin);

  expect(await readRecords(admin, 'finding')).toMatchObject([
    { id, status: 'open', authorName: 'Lee Sujin', date: '2100-01-11', resolvedAt: null },
  ]);
});

it.each(['2101-01-01T00:00:00Z', '1970-01-01T00:10:00Z'])(
  'uses the receipt date for the implausible device time %s',
  async occurredAt => {
    const { admin } = await server.createSite();

    expect((await createFinding(admin, { occurredAt })).date).toBe('2100-01-11');
  },
);

it('records the author as the resolver of a finding saved as resolved', async () => {
  const { admin } = await server.createSite();

  const finding = await createFinding(admin, { status: 'resolved', measure: 'Covered' });

  expect(finding).toMatchObject({ resolverName: 'Lee Sujin', resolvedAt: finding.createdAt });
});

it.each([
  ['a blank hazard', 'hazard', async () => ({ hazard: '  ' })],
  ['a resolved finding with no measure', 'measure', async () => ({ status: 'resolved' })],
  ['no photo', 'photoIds', async () => ({ photoIds: [] })],
  ['6 photos', 'photoIds', async admin => ({ photoIds: await uploadPhotos(admin, 6) })],
])('rejects %s', async (_title, path, createFields) => {
  const { admin } = await server.createSite();

  const { body } = await admin.post(
    '/findings',
    await createInput(admin, await createFields(admin)),
  );

  expect(body).toMatchObject({ code: 'invalid_input', fields: [{ path }] });
});

it('rejects a PDF as a photo', async () => {
  const { admin } = await server.createSite();
  const input = await createInput(admin, { photoIds: [await uploadPdf(admin)] });

  expect((await admin.post('/findings', input)).body.code).toBe('file_not_found');
});

it('stores one finding when the request is replayed', async () => {
  const { admin } = await server.createSite();
  const input = await createInput(admin);

  await admin.post('/findings', input).set('Idempotency-Key', input.id).expect(201);
  await admin.post('/findings', input).set('Idempotency-Key', input.id).expect(201);

  expect(await readRecords(admin, 'finding')).toHaveLength(1);
});

it("rejects the id of another site's finding", async () => {
  const { id } = await createFinding((await server.createSite()).admin);
  const { admin } = await server.createSite();

  await admin.post('/findings', await createInput(admin, { id })).expect(409);
});

it('hides findings from a worker', async () => {
  const { siteId, admin, worker } = await server.createSite();
  await createFinding(admin);

  await worker.get('/findings', { siteId, date: '2100-01-11' }).expect(403);
  expect(await readRecords(worker, 'finding')).toEqual([]);
});

it('refuses a finding from a worker', async () => {
  const { worker } = await server.createSite();

  await worker.post('/findings', await createInput(worker)).expect(403);
});

it('records who resolved a finding, and keeps the first measure', async () => {
  const { siteId, admin } = await server.createSite();
  const resolver = await server.addMember(siteId, { role: 'admin', name: 'Han Seojun' });
  const finding = await createFinding(admin, { measure: 'Taped off' });
  const afterPhotoIds = await uploadPhotos(resolver, 1);

  const { body } = await postResolution(resolver, finding, afterPhotoIds).expect(200);

  expect(body).toMatchObject({
    status: 'resolved',
    measure: 'Taped off',
    resolution: 'Cover fixed',
    resolverName: 'Han Seojun',
    afterPhotoIds,
  });
});

it('rejects a second resolution', async () => {
  const { admin } = await server.createSite();
  const finding = await createFinding(admin);
  await postResolution(admin, finding).expect(200);

  expect((await postResolution(admin, finding)).body.code).toBe('finding_already_resolved');
});

it('counts after photos towards the limit of 5', async () => {
  const { admin } = await server.createSite();
  const finding = await createFinding(admin, { photoIds: await uploadPhotos(admin, 4) });

  await postResolution(admin, finding, await uploadPhotos(admin, 2)).expect(400);
});

it('removes a deleted finding from the feed and keeps it in the audit log', async () => {
  const { admin } = await server.createSite();
  const { id, hazard } = await createFinding(admin);
  const { cursor } = await readFeed(admin);

  await admin.delete(`/findings/${id}`).expect(204);

  expect(JSON.stringify((await readFeed(admin, cursor)).deletions)).toContain(id);
  const entries = await server.database.select().from(auditLog).where(eq(auditLog.recordId, id));
  expect(entries.find(entry => entry.action === 'deleteFinding').details).toMatchObject({ hazard });
});

it("refuses to delete another administrator's finding", async () => {
  const { siteId, admin } = await server.createSite();
  const otherAdmin = await server.addMember(siteId, { role: 'admin' });
  const { id } = await createFinding(admin);

  expect((await otherAdmin.delete(`/findings/${id}`)).body.code).toBe('not_finding_author');
});

it('keeps only open findings of older dates in a first sync', async () => {
  const { admin } = await server.createSite();
  const { id } = await createFinding(admin);
  await createFinding(admin, { status: 'resolved', measure: 'Covered' });

  server.clock.advanceTime(20 * DAY_MS);

  expect(await readRecords(admin, 'finding')).toMatchObject([{ id }]);
});

it('lists the findings of one date', async () => {
  const { siteId, admin } = await server.createSite();
  const { id, date } = await createFinding(admin);
  server.clock.advanceTime(DAY_MS);
  await createFinding(admin);

  const { body } = await admin.get('/findings', { siteId, date }).expect(200);

  expect(body.items).toMatchObject([{ id }]);
});
