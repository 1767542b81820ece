import { expect, it } from 'vitest';
import { readFeed } from '../../../test/client.js';
import { postInspection, submitFailure, submitInspection } from '../../../test/inspections.js';
import { useTestServer } from '../../../test/testServer.js';

const server = useTestServer();

async function getClearedById({ admin }, { id }) {
  return (await admin.get(`/machine-inspections/${id}`).expect(200)).body.clearedById;
}

it('clears a failure when its reinspection passes', async () => {
  const site = await server.createSite();
  const failure = await submitFailure(site);

  const { id } = await submitInspection(site, { reinspectionOfId: failure.id });

  expect(await getClearedById(site, failure)).toBe(id);
});

it('keeps a failure when a passing inspection does not name it', async () => {
  const site = await server.createSite();
  const failure = await submitFailure(site);

  await submitInspection(site);

  expect(await getClearedById(site, failure)).toBeNull();
});

it('keeps a failure when its reinspection fails', async () => {
  const site = await server.createSite();
  const failure = await submitFailure(site);

  await submitFailure(site, { reinspectionOfId: failure.id });

  expect(await getClearedById(site, failure)).toBeNull();
});

it('clears the first failure when the second reinspection passes', async () => {
  const site = await server.createSite();
  const firstFailure = await submitFailure(site);
  const secondFailure = await submitFailure(site, { reinspectionOfId: firstFailure.id });

  const { id } = await submitInspection(site, { reinspectionOfId: secondFailure.id });

  expect(await getClearedById(site, firstFailure)).toBe(id);
});

it('keeps the first clearance when two reinspections name one failure', async () => {
  const site = await server.createSite();
  const failure = await submitFailure(site);
  const { id } = await submitInspection(site, { reinspectionOfId: failure.id });

  await submitInspection(site, { reinspectionOfId: failure.id });

  expect(await getClearedById(site, failure)).toBe(id);
});

it("tells the failure's operator when a reinspection with another operator passes", async () => {
  const site = await server.createSite();
  const { id } = await submitFailure(site);
  const { cursor } = await readFeed(site.worker);

  await submitInspection(site, { reinspectionOfId: id, operatorUserId: site.otherWorker.userId });

  expect((await readFeed(site.worker, cursor)).records).toMatchObject({
    alert: [{ kind: 'machineCleared', recordId: id }],
    machineInspection: [{ id, clearedById: expect.any(String) }],
  });
});

it('does not tell the operator of a pass while another failure stops the machine', async () => {
  const site = await server.createSite();
  const { id } = await submitFailure(site);
  await submitFailure(site, { regNo: '002가4568' });

  await submitInspection(site, { reinspectionOfId: id });

  expect(server.pushGateway.getAlertKindsTo(site.worker.userId)).not.toContain('machineCleared');
});

it('tells the operator of a pass while a different machine has a failure', async () => {
  const site = await server.createSite();
  const { id } = await submitFailure(site);
  await submitFailure(site, { regNo: '002가 9999' });

  await submitInspection(site, { reinspectionOfId: id });

  expect(server.pushGateway.getAlertKindsTo(site.worker.userId)).toContain('machineCleared');
});

it('ignores spacing and character width in the registration number', async () => {
  const site = await server.createSite();
  const { id } = await submitFailure(site);

  const { status } = await postInspection(site, { reinspectionOfId: id, regNo: '００２ 가4568' });

  expect(status).toBe(201);
});

it.each([{ regNo: '002가 9999' }, { machineType: '지게차' }])(
  'rejects a reinspection of another machine: %o',
  async fields => {
    const site = await server.createSite();
    const { id } = await submitFailure(site);

    const { body } = await postInspection(site, { reinspectionOfId: id, ...fields });

    expect(body.code).toBe('invalid_reinspection');
  },
);

it('rejects a reinspection of a passed inspection', async () => {
  const site = await server.createSite();
  const { id } = await submitInspection(site);

  const { body } = await postInspection(site, { reinspectionOfId: id });

  expect(body.code).toBe('invalid_reinspection');
});

it("rejects a reinspection of another site's failure", async () => {
  const { id } = await submitFailure(await server.createSite());

  const { body } = await postInspection(await server.createSite(), { reinspectionOfId: id });

  expect(body.code).toBe('invalid_reinspection');
});
