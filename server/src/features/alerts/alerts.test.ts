import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { alertAdministrators } from './index.js';

const server = useTestServer();

function raiseAlert(siteId) {
  return runSiteWrite(server.dependencies, siteId, write =>
    alertAdministrators(write, { kind: 'example', recordId: randomUUID() }),
  );
}

it('delivers an alert through the feed', async () => {
  const { siteId, admin } = await server.createSite();

  await raiseAlert(siteId);

  expect(await readRecords(admin, 'alert')).toMatchObject([{ kind: 'example', readAt: null }]);
});

it('pushes an alert to its recipient', async () => {
  const { siteId, admin } = await server.createSite();

  await raiseAlert(siteId);

  expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual(['example']);
});

it("hides an administrator's alert from a worker", async () => {
  const { siteId, worker } = await server.createSite();

  await raiseAlert(siteId);

  expect(await readRecords(worker, 'alert')).toEqual([]);
});

it('pushes nothing when the transaction rolls back', async () => {
  const { siteId, admin } = await server.createSite();

  const write = runSiteWrite(server.dependencies, siteId, async siteWrite => {
    await alertAdministrators(siteWrite, { kind: 'example', recordId: randomUUID() });
    throw new Error('rollback');
  });

  await expect(write).rejects.toThrow('rollback');
  expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual([]);
});

it('leaves an alert newer than throughVersion unread', async () => {
  const { siteId, admin } = await server.createSite();
  await raiseAlert(siteId);
  const [first] = await readRecords(admin, 'alert');
  await raiseAlert(siteId);

  await admin.post('/alerts/read', { siteId, throughVersion: first.version }).expect(204);

  const alerts = await readRecords(admin, 'alert');
  expect(alerts.filter(alert => alert.readAt).map(alert => alert.id)).toEqual([first.id]);
});
