import { expect, it } from 'vitest';
import { TODAY } from './attendance.js';
import { createClient, readFeed } from './client.js';
import { createExampleSite } from './exampleSite.js';
import { openAuthenticatedSocket, startInstance } from './instances.js';
import { createPrivateRecords, findValueNames, readVisibleIds } from './privateRecords.js';
import { operations, routeExamples, sendRequest } from './routeExamples/index.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

it("puts every private value in an administrator's feed", async () => {
  const site = await createExampleSite(server);

  const values = await createPrivateRecords(site);

  expect(findValueNames(values, await readFeed(site.admin))).toEqual(Object.keys(values));
});

it("keeps a worker's private values out of another worker's first sync", async () => {
  const site = await createExampleSite(server);

  const values = await createPrivateRecords(site);

  expect(findValueNames(values, await readFeed(site.otherWorker))).toEqual([]);
});

it("keeps a worker's private values out of another worker's later sync", async () => {
  const site = await createExampleSite(server);
  const { cursor } = await readFeed(site.otherWorker);

  const values = await createPrivateRecords(site);

  expect(findValueNames(values, await readFeed(site.otherWorker, cursor))).toEqual([]);
});

it("gives a worker nothing more with an administrator's cursor", async () => {
  const site = await createExampleSite(server);
  const { cursor } = await readFeed(site.admin);

  const values = await createPrivateRecords(site);

  expect(findValueNames(values, await readFeed(site.otherWorker, cursor))).toEqual([]);
});

it("gives another worker no private value or file on any read route, for any of the site's ids", async () => {
  const site = await createExampleSite(server);
  const values = await createPrivateRecords(site);
  const ids = await readVisibleIds(site.admin);
  const query = { siteId: site.siteId, date: TODAY, month: TODAY.slice(0, 7) };

  for (const { operationId, method, path } of Object.values(operations)) {
    const requests = (path.includes('{id}') ? ids : [undefined]).map(id => ({
      params: { id },
      query,
    }));
    for (const request of method === 'get' ? requests : []) {
      const response = await sendRequest(site.otherWorker, operationId, request);

      expect(response.type, operationId).toContain('json');
      expect(findValueNames(values, response.body), operationId).toEqual([]);
    }
  }
}, 120_000);

it("gives a worker no private value of another in the response to any route's example", async () => {
  const site = await createExampleSite(server);
  const values = await createPrivateRecords(site);

  for (const [operationId, prepareRequest] of Object.entries(routeExamples)) {
    const worker = await server.addMember(site.siteId);
    const otherWorker = await server.addMember(site.siteId);
    const request = await prepareRequest({ ...site, worker, otherWorker });

    const response = await sendRequest(worker, operationId, request);

    expect(findValueNames(values, response.body), operationId).toEqual([]);
  }
}, 120_000);

it("sends another worker's socket only message types, site ids and their own alert kinds", async () => {
  const instance = await startInstance(server);
  const site = await createExampleSite(server);
  const { siteId, admin, worker, otherWorker } = site;
  const socket = await openAuthenticatedSocket(instance, otherWorker.token);
  const connectMember = member => ({ ...member, ...createClient(instance.url, member.token) });

  await createPrivateRecords({
    ...site,
    admin: connectMember(admin),
    worker: connectMember(worker),
  });
  await instance.dependencies.pushGateway.notify([otherWorker.userId], { type: 'accessChanged' });
  await socket.waitForMessage({ type: 'accessChanged' });

  const ownAlerts = (await readFeed(otherWorker)).records.alert;
  expect([
    ...['ready', 'heartbeat', 'accessChanged'].map(type => ({ type })),
    { type: 'invalidation', siteId },
    ...ownAlerts.map(({ kind }) => ({ type: 'alert', siteId, kind })),
  ]).toEqual(expect.arrayContaining(socket.messages));
});
