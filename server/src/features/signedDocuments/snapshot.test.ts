import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { insertMembers } from '../../../dev/factories.js';
import { readRecords } from '../../../test/client.js';
import {
  createSigningLog,
  MEETING_FIELDS,
  postDraft,
  postLock,
  postSignature,
  startSigning,
} from '../../../test/signedDocuments.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../utils/siteTime.js';
import { MAX_SNAPSHOT_REQUEST_COUNT } from './snapshot.js';

const server = useTestServer();

/** Creates a log that one of its two attendees has signed, `ageInDays` before now. */
async function createSignedLog({ isLocked = true, ageInDays = 1 } = {}) {
  const site = await createSigningLog(server);
  await postSignature(site.worker, site.log);
  if (isLocked) {
    await postLock(site.admin, site.log).expect(200);
  }
  server.clock.advanceTime(ageInDays * DAY_MS);
  return site;
}

async function exceedRequestLimit({ siteId, admin }) {
  const fields = Array.from({ length: MAX_SNAPSHOT_REQUEST_COUNT / 2 }, () => ({ name: 'Kim' }));
  const attendees = await insertMembers(server.dependencies, siteId, fields);
  for (const kind of ['education', 'council']) {
    const { body: draft } = await postDraft(admin, kind).expect(201);
    await startSigning(admin, draft, attendees, MEETING_FIELDS);
  }
}

async function readSignerIds(member, log) {
  const requests = await readRecords(member, 'signatureRequest');
  return new Set(requests.filter(({ docId }) => docId === log.id).map(({ userId }) => userId));
}

it("includes a locked log's signatures on a site within the request limit", async () => {
  const { admin, worker, log } = await createSignedLog();

  expect(await readSignerIds(admin, log)).toContain(worker.userId);
});

it("keeps only a locked log's leader and pending attendees beyond the request limit", async () => {
  const site = await createSignedLog();

  await exceedRequestLimit(site);

  expect(await readSignerIds(site.admin, site.log)).toEqual(
    new Set([site.admin.userId, site.otherWorker.userId]),
  );
});

it("includes an open log's signatures beyond the request limit", async () => {
  const site = await createSignedLog({ isLocked: false });

  await exceedRequestLimit(site);

  expect(await readSignerIds(site.admin, site.log)).toContain(site.worker.userId);
});

it("includes a worker's own signature beyond the request limit", async () => {
  const site = await createSignedLog();

  await exceedRequestLimit(site);

  expect(await readSignerIds(site.worker, site.log)).toContain(site.worker.userId);
});

it("includes the signatures on today's locked log beyond the request limit", async () => {
  const site = await createSignedLog({ ageInDays: 0 });

  await exceedRequestLimit(site);

  expect(await readSignerIds(site.admin, site.log)).toContain(site.worker.userId);
});

it('includes the signature of a worker who has not checked out beyond the request limit', async () => {
  const site = await createSignedLog({ ageInDays: 0 });
  await site.admin
    .post('/attendance', {
      id: randomUUID(),
      siteId: site.siteId,
      userId: site.worker.userId,
      checkInAt: server.clock.now().toISOString(),
      reason: 'Night shift',
    })
    .expect(201);
  server.clock.advanceTime(DAY_MS);

  await exceedRequestLimit(site);

  expect(await readSignerIds(site.admin, site.log)).toContain(site.worker.userId);
});
