import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readRecords } from '../../../test/client.js';
import { uploadPhotos } from '../../../test/files.js';
import {
  createInspectionInput,
  FAILED_ITEM,
  PASSED_ITEM,
  postInspection,
  submitFailure,
  submitInspection,
} from '../../../test/inspections.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';
import { machineInspections } from './tables.js';

const server = useTestServer();

describe('POST /machine-inspections', () => {
  it("stores the site's date and the names at that time", async () => {
    const site = await server.createSite();

    const inspection = await submitInspection(site);

    expect(inspection).toMatchObject({
      date: '2100-01-11',
      operatorName: 'Kim Minsu',
      inspectorName: 'Lee Sujin',
      hasFailure: false,
      status: 'done',
    });
  });

  it('keeps the date of an inspection that syncs a day later', async () => {
    const site = await server.createSite();
    server.clock.advanceTime(DAY_MS);

    const inspection = await submitInspection(site);

    expect(inspection.date).toBe('2100-01-11');
  });

  it.each(['2101-01-01T00:00:00Z', '1970-01-01T00:10:00Z'])(
    'uses the receipt date for the implausible device time %s',
    async occurredAt => {
      const site = await server.createSite();

      const inspection = await submitInspection(site, { occurredAt });

      expect(inspection.date).toBe('2100-01-11');
    },
  );

  it.each([
    ['an unanswered item', { items: [{ ...PASSED_ITEM, result: null }] }, 'items.0.result'],
    ['a failed item with no note', { items: [{ ...FAILED_ITEM, note: ' ' }] }, 'items.0.note'],
    ['an empty checklist', { items: [] }, 'items'],
    ['a blank registration number', { regNo: ' ' }, 'regNo'],
    ['no photo', { photoIds: [] }, 'photoIds'],
    ['six photos', { photoIds: Array.from({ length: 6 }, () => randomUUID()) }, 'photoIds'],
  ])('rejects %s', async (_description, fields, expectedPath) => {
    const site = await server.createSite();

    const { body } = await postInspection(site, fields);

    expect(body).toMatchObject({ code: 'invalid_input', fields: [{ path: expectedPath }] });
  });

  it("rejects another member's photo", async () => {
    const site = await server.createSite();

    const { body } = await postInspection(site, { photoIds: await uploadPhotos(site.worker, 1) });

    expect(body.code).toBe('file_not_found');
  });

  it('rejects an operator from another site', async () => {
    const site = await server.createSite();
    const { worker } = await server.createSite();

    const { body } = await postInspection(site, { operatorUserId: worker.userId });

    expect(body.code).toBe('unknown_member');
  });

  it('accepts an operator who was removed before the inspection synced', async () => {
    const site = await server.createSite();
    const { userId } = await server.addMember(site.siteId, { removedAt: server.clock.now() });

    const response = await postInspection(site, { operatorUserId: userId });

    expect(response.status).toBe(201);
  });

  it("rejects the id of another site's inspection", async () => {
    const { id } = await submitInspection(await server.createSite());

    const { body } = await postInspection(await server.createSite(), { id });

    expect(body.code).toBe('duplicate_id');
  });

  it('forbids a worker to submit', async () => {
    const site = await server.createSite();

    const { status } = await postInspection({ ...site, admin: site.worker });

    expect(status).toBe(403);
  });

  it('alerts the operator once when a failure is sent twice', async () => {
    const site = await server.createSite();
    const input = await createInspectionInput(site, { items: [FAILED_ITEM] });
    const sendInput = () =>
      site.admin.post('/machine-inspections', input).set('Idempotency-Key', input.id).expect(201);

    await sendInput();
    await sendInput();

    expect(await readRecords(site.worker, 'alert')).toMatchObject([
      { kind: 'machineFailed', recordId: input.id, parameters: { regNo: '002가 4568' } },
    ]);
  });

  it('raises no alert for a pass', async () => {
    const site = await server.createSite();

    await submitInspection(site);

    expect(await readRecords(site.worker, 'alert')).toEqual([]);
  });
});

describe('reading inspections', () => {
  it('lists only the requested date', async () => {
    const site = await server.createSite();
    const { id, date } = await submitInspection(site, { occurredAt: '2099-12-01T00:00:00Z' });
    await submitInspection(site);

    const { body } = await site.admin.get('/machine-inspections', { siteId: site.siteId, date });

    expect(body.items).toMatchObject([{ id }]);
  });

  it('shows an inspection to its operator', async () => {
    const site = await server.createSite();
    const inspection = await submitFailure(site);

    const { body } = await site.worker.get(`/machine-inspections/${inspection.id}`);

    expect(body).toEqual(inspection);
  });

  it('hides an inspection from other workers on every route', async () => {
    const site = await server.createSite();
    const { id, date, siteId } = await submitFailure(site);
    const { otherWorker } = site;

    await otherWorker.get(`/machine-inspections/${id}`).expect(404);
    await otherWorker.get('/machine-inspections', { siteId, date }).expect(200, { items: [] });
    expect(await readRecords(otherWorker, 'machineInspection')).toEqual([]);
  });

  it('includes an old inspection in a first sync only while its failure is uncleared', async () => {
    const site = await server.createSite();
    await submitInspection(site, { reinspectionOfId: (await submitFailure(site)).id });
    const { id } = await submitFailure(site);

    server.clock.advanceTime(10 * DAY_MS);

    expect(await readRecords(site.admin, 'machineInspection')).toMatchObject([{ id }]);
  });
});

describe('immutability', () => {
  const restrictViolation = { cause: { code: '23001' } };

  it("refuses an update of a failure's answers", async () => {
    const { id } = await submitFailure(await server.createSite());

    const update = server.database
      .update(machineInspections)
      .set({ items: [PASSED_ITEM] })
      .where(eq(machineInspections.id, id));

    await expect(update).rejects.toMatchObject(restrictViolation);
  });

  it('refuses a deletion', async () => {
    const { id } = await submitInspection(await server.createSite());

    const deletion = server.database
      .delete(machineInspections)
      .where(eq(machineInspections.id, id));

    await expect(deletion).rejects.toMatchObject(restrictViolation);
  });
});
