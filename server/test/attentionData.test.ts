import { expect, it } from 'vitest';
import { ABNORMAL, createAttendanceSite, INVALID_CODE } from './attendance.js';
import { readFeed } from './client.js';
import { submitFailure } from './inspections.js';
import { createTbmDraft, startSigning } from './signedDocuments.js';
import { sendStopWorkRequest } from './stopWork.js';
import { useTestServer } from './testServer.js';

const server = useTestServer();

/** The record types about a person from which the app computes "Needs attention". */
const PERSONAL_RECORD_TYPES = [
  'attendance',
  'healthFlag',
  'machineInspection',
  'member',
  'refusedScan',
  'signatureRequest',
  'stopWorkRequest',
];

/** Creates a record of each personal type for `site.worker`. */
async function createSiteWithOpenItems() {
  const site = await createAttendanceSite(server);
  await site.checkIn(ABNORMAL);
  await site.checkOut(INVALID_CODE);
  await sendStopWorkRequest(site.worker);
  await submitFailure(site);
  const { draft } = await createTbmDraft(site);
  await startSigning(site.admin, draft, [site.worker, site.otherWorker]);
  return site;
}

async function listTypesThatMention(reader, { userId }) {
  const { records } = await readFeed(reader);
  return Object.keys(records).filter(type => JSON.stringify(records[type]).includes(userId));
}

it("delivers a worker's open items to an administrator", async () => {
  const { admin, worker } = await createSiteWithOpenItems();

  expect(await listTypesThatMention(admin, worker)).toEqual(
    expect.arrayContaining(PERSONAL_RECORD_TYPES),
  );
});

it("omits a worker's open items from another worker's feed", async () => {
  const { worker, otherWorker } = await createSiteWithOpenItems();

  expect(await listTypesThatMention(otherWorker, worker)).toEqual([]);
});
