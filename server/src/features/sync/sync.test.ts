import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { recordDeletion, runSiteWrite } from '../../records/siteWrite.js';
import { siteCounters } from '../../records/tables.js';
import { DAY_MS } from '../../utils/siteTime.js';
import { alertUsers } from '../alerts/index.js';
import { alertType } from '../alerts/schemas.js';
import { alerts } from '../alerts/tables.js';
import { PAGE_BYTE_COUNT, PAGE_SIZE } from './feedQuery.js';

const server = useTestServer();

/** Inserts `rowCount` alerts for `member` under one version. */
function insertAlerts(member, rowCount = 1, parameters = {}) {
  return runSiteWrite(server.dependencies, member.siteId, write =>
    alertUsers(write, Array(rowCount).fill(member.userId), {
      kind: 'example',
      recordId: randomUUID(),
      parameters,
    }),
  );
}

function countDistinctIds(records) {
  return new Set(records.map(record => record.id)).size;
}

it('returns nothing when nothing changed', async () => {
  const { worker } = await server.createSite();
  const { cursor } = await readFeed(worker);

  expect(await readFeed(worker, cursor)).toEqual({
    records: {},
    deletions: [],
    cursor,
    hasMore: false,
  });
});

it('returns only the rows that changed after the cursor', async () => {
  const { worker } = await server.createSite();
  const { cursor } = await readFeed(worker);

  await insertAlerts(worker);

  expect(Object.keys((await readFeed(worker, cursor)).records)).toEqual(['alert']);
});

it('ends a page with the record that reaches the byte limit', async () => {
  const { siteId, worker } = await server.createSite();
  const { cursor } = await readFeed(worker);
  await insertAlerts(worker, 3, { text: 'x'.repeat(PAGE_BYTE_COUNT / 2) });

  const { body } = await worker.get('/sync', { siteId, cursor }).expect(200);

  expect([body.records.alert.length, body.hasMore]).toEqual([2, true]);
});

it('delivers each record once when it alone exceeds the byte limit', async () => {
  const { worker } = await server.createSite();
  await insertAlerts(worker, 3, { text: 'x'.repeat(PAGE_BYTE_COUNT) });

  const records = await readRecords(worker, 'alert');

  expect([records.length, countDistinctIds(records)]).toEqual([3, 3]);
});

it('delivers each row once when one version spans pages', async () => {
  const { worker } = await server.createSite();
  const { cursor } = await readFeed(worker);
  await insertAlerts(worker, PAGE_SIZE + 10);

  const { records } = await readFeed(worker, cursor);

  expect(records.alert).toHaveLength(PAGE_SIZE + 10);
  expect(countDistinctIds(records.alert)).toBe(PAGE_SIZE + 10);
});

it('misses no row while writers commit concurrently', async () => {
  const { worker } = await server.createSite();
  let { cursor } = await readFeed(worker);
  const received = [];
  let isWriting = true;

  const writes = Promise.all(Array.from({ length: 100 }, () => insertAlerts(worker))).finally(
    () => (isWriting = false),
  );
  for (let isLastRead = false; !isLastRead;) {
    isLastRead = !isWriting;
    const feed = await readFeed(worker, cursor);
    received.push(...(feed.records.alert ?? []));
    cursor = feed.cursor;
  }
  await writes;

  expect(countDistinctIds(received)).toBe(100);
});

it('leaves rows older than 7 days out of a first sync', async () => {
  const { worker } = await server.createSite();
  await insertAlerts(worker);

  server.clock.advanceTime(7 * DAY_MS);

  expect(await readRecords(worker, 'alert')).toEqual([]);
});

it('delivers an old row that changes while a first sync is paged', async () => {
  const { siteId, worker } = await server.createSite();
  await insertAlerts(worker);
  server.clock.advanceTime(7 * DAY_MS);
  await insertAlerts(worker, PAGE_SIZE);
  const { body: firstPage } = await worker.get('/sync', { siteId });

  await runSiteWrite(server.dependencies, siteId, ({ transaction, version }) =>
    transaction.update(alerts).set({ version }).where(eq(alerts.siteId, siteId)),
  );

  expect((await readFeed(worker, firstPage.cursor)).records.alert).toHaveLength(PAGE_SIZE + 1);
});

it('delivers a deletion only to the users that it names', async () => {
  const { siteId, worker, otherWorker } = await server.createSite();
  const { cursor } = await readFeed(worker);
  const id = randomUUID();

  await runSiteWrite(server.dependencies, siteId, write =>
    recordDeletion(write, alertType, id, [worker.userId]),
  );

  expect((await readFeed(worker, cursor)).deletions).toMatchObject([{ type: 'alert', id }]);
  expect((await readFeed(otherWorker, cursor)).deletions).toEqual([]);
});

it("answers 410 after the site's epoch is replaced", async () => {
  const { siteId, worker } = await server.createSite();
  const { cursor } = await readFeed(worker);

  await server.database
    .update(siteCounters)
    .set({ epoch: randomUUID() })
    .where(eq(siteCounters.siteId, siteId));

  await worker.get('/sync', { siteId, cursor }).expect(410);
});

it('answers 410 for a malformed cursor', async () => {
  const { siteId, worker } = await server.createSite();

  await worker.get('/sync', { siteId, cursor: 'malformed' }).expect(410);
});

it('answers 403 to a member of another site', async () => {
  const { siteId } = await server.createSite();
  const { admin } = await server.createSite();

  await admin.get('/sync', { siteId }).expect(403);
});
