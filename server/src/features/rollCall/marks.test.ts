import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { readFeed, readRecords } from '../../../test/client.js';
import { createRollCallClient } from '../../../test/rollCall.js';
import { useTestServer } from '../../../test/testServer.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/siteTime.js';
import { rollCallEntries } from './tables.js';

const server = useTestServer();
const { startRollCall, postEnd, postMark } = createRollCallClient(server.clock);

async function arrangeRollCall() {
  const site = await server.createSite();
  const expectedUserIds = [site.worker.userId, site.otherWorker.userId];
  const { id } = await startRollCall(site.admin, { expectedUserIds });
  return { ...site, id };
}

it("records a worker's own answer", async () => {
  const { worker, id } = await arrangeRollCall();

  const { body } = await postMark(worker, id, worker, 'safe').expect(200);

  expect(body).toMatchObject({ status: 'safe', markedByName: 'Kim Minsu' });
});

it('forbids a worker to answer for another worker', async () => {
  const { worker, otherWorker, id } = await arrangeRollCall();

  await postMark(worker, id, otherWorker, 'safe').expect(403);
});

it('shows a worker only their own entry', async () => {
  const { worker, id } = await arrangeRollCall();

  expect(await readRecords(worker, 'rollCallEntry')).toMatchObject([{ userId: worker.userId }]);
  await worker.get(`/roll-calls/${id}/entries`).expect(403);
});

it('alerts administrators once to a repeated request for help', async () => {
  const { admin, worker, id } = await arrangeRollCall();

  await postMark(worker, id, worker, 'needsHelp').expect(200);
  await postMark(worker, id, worker, 'needsHelp').expect(200);
  await server.runJobs();

  expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual([
    'evacuationStarted',
    'rollCallHelpRequested',
  ]);
  expect(server.smsGateway.getTextsTo(admin.phone)[0]).toContain('도움 요청: Kim Minsu');
});

it('does not let a worker clear their request for help', async () => {
  const { worker, id } = await arrangeRollCall();
  await postMark(worker, id, worker, 'needsHelp').expect(200);

  const { body } = await postMark(worker, id, worker, 'safe').expect(409);

  expect(body.code).toBe('help_not_cleared');
});

it('lets an administrator clear a request for help, and keeps its time', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  const { body: helpEntry } = await postMark(worker, id, worker, 'needsHelp');

  const { body } = await postMark(admin, id, worker, 'safe').expect(200);

  expect(body).toMatchObject({ status: 'safe', helpRequestedAt: helpEntry.markedAt });
});

it('keeps a request for help when an older mark arrives after it', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  const occurredAt = server.clock.now();
  server.clock.advanceTime(MINUTE_MS);
  await postMark(worker, id, worker, 'needsHelp').expect(200);

  const { body } = await postMark(admin, id, worker, 'safe', { occurredAt }).expect(200);

  expect(body.status).toBe('needsHelp');
});

it('keeps a repeated request for help when a mark made before the repeat arrives', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  await postMark(worker, id, worker, 'needsHelp').expect(200);
  const occurredAt = addMilliseconds(server.clock.now(), MINUTE_MS);
  server.clock.advanceTime(2 * MINUTE_MS);
  await postMark(admin, id, worker, 'needsHelp').expect(200);

  const { body } = await postMark(admin, id, worker, 'safe', { occurredAt }).expect(200);

  expect(body.status).toBe('needsHelp');
});

it('keeps a request for help when an older request and an older mark arrive', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  const occurredAt = server.clock.now();
  server.clock.advanceTime(MINUTE_MS);
  await postMark(worker, id, worker, 'needsHelp').expect(200);
  await postMark(admin, id, worker, 'needsHelp', { occurredAt }).expect(200);

  const { body } = await postMark(admin, id, worker, 'safe', { occurredAt }).expect(200);

  expect(body.status).toBe('needsHelp');
});

it('ignores a safe mark that was made an hour before the start', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  const occurredAt = addMilliseconds(server.clock.now(), -HOUR_MS);

  const { body } = await postMark(admin, id, worker, 'safe', { occurredAt }).expect(200);

  expect(body.status).toBe('unconfirmed');
});

it('marks a member who joined the site after the start', async () => {
  const { siteId, admin, id } = await arrangeRollCall();
  const newMember = await server.addMember(siteId, { name: 'Choi Yuna' });

  const { body } = await postMark(admin, id, newMember, 'safe').expect(200);

  expect(body).toMatchObject({ name: 'Choi Yuna', status: 'safe' });
});

it('refuses a mark for a user who is not a member', async () => {
  const { admin, id } = await arrangeRollCall();

  await postMark(admin, id, { userId: randomUUID() }, 'safe').expect(400);
});

it("does not find another site's roll call", async () => {
  const { id } = await arrangeRollCall();
  const { admin } = await server.createSite();

  await postMark(admin, id, admin, 'safe').expect(404);
  await postEnd(admin, id).expect(404);
  await admin.get(`/roll-calls/${id}/entries`).expect(404);
});

it('forbids a worker to end a roll call', async () => {
  const { worker, id } = await arrangeRollCall();

  await postEnd(worker, id).expect(403);
});

it('alerts a worker once when two ends arrive', async () => {
  const { admin, worker, id } = await arrangeRollCall();

  await postEnd(admin, id).expect(200);
  await postEnd(admin, id).expect(200);

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual([
    'evacuationStarted',
    'rollCallEnded',
  ]);
});

it('updates the result when a mark arrives after the end', async () => {
  const { admin, worker, id } = await arrangeRollCall();
  await postEnd(admin, id).expect(200);
  const { cursor } = await readFeed(admin);

  await postMark(worker, id, worker, 'safe').expect(200);

  expect((await readFeed(admin, cursor)).records.rollCall).toMatchObject([
    { result: { safeCount: 1, missingCount: 1, needsHelpCount: 0 } },
  ]);
});

it('serves the entries of a roll call that is older than the first sync', async () => {
  const { admin, id } = await arrangeRollCall();
  await postEnd(admin, id).expect(200);
  server.clock.advanceTime(10 * DAY_MS);

  const { body } = await admin.get(`/roll-calls/${id}/entries`).expect(200);

  expect(body.items).toHaveLength(3);
  expect(await readRecords(admin, 'rollCallEntry')).toEqual([]);
});

it('refuses a deletion in the database', async () => {
  await arrangeRollCall();

  await expect(server.database.delete(rollCallEntries)).rejects.toMatchObject({
    cause: { code: '23001' },
  });
});
