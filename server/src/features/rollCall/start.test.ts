import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readRecords } from '../../../test/client.js';
import { createRollCallClient } from '../../../test/rollCall.js';
import { useTestServer } from '../../../test/testServer.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../utils/siteTime.js';

const server = useTestServer();
const { postStart, startRollCall, postEnd, postMark } = createRollCallClient(server.clock);

function getPastInstant(ageMs) {
  return addMilliseconds(server.clock.now(), -ageMs);
}

it('alerts every member of a real roll call, also by SMS', async () => {
  const { admin, worker, otherWorker } = await server.createSite();

  await startRollCall(admin);
  await server.runJobs();

  for (const member of [admin, worker, otherWorker]) {
    expect(server.pushGateway.getAlertKindsTo(member.userId)).toEqual(['evacuationStarted']);
    expect(server.smsGateway.getTextsTo(member.phone)).toHaveLength(1);
  }
});

it('discards an evacuation SMS that is still unsent after 15 minutes', async () => {
  const { admin } = await server.createSite();
  await startRollCall(admin);
  server.clock.advanceTime(15 * MINUTE_MS + 1);

  await server.runJobs();

  expect(server.smsGateway.messages).toEqual([]);
});

it('alerts a worker of a drill with no SMS', async () => {
  const { admin, worker } = await server.createSite();

  await startRollCall(admin, { kind: 'drill' });
  await server.runJobs();

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual(['evacuationDrillStarted']);
  expect(server.smsGateway.messages).toEqual([]);
});

it('forbids a worker to start a roll call', async () => {
  const { worker } = await server.createSite();

  await postStart(worker).expect(403);
});

it("refuses the id of another site's roll call", async () => {
  const { id } = await startRollCall((await server.createSite()).admin);
  const { admin } = await server.createSite();

  await postStart(admin, { id }).expect(409);
});

it('alerts workers of a start that is exactly 15 minutes old', async () => {
  const { admin, worker } = await server.createSite();

  await startRollCall(admin, { occurredAt: getPastInstant(15 * MINUTE_MS) });

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual(['evacuationStarted']);
});

it("alerts workers when the phone's clock is an hour behind", async () => {
  const { admin, worker } = await server.createSite();
  const deviceTime = getPastInstant(HOUR_MS).toISOString();

  await postStart(admin, { occurredAt: deviceTime }).set('X-Device-Time', deviceTime).expect(201);

  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual(['evacuationStarted']);
});

it.each([
  ['is over 15 minutes old', () => ({ occurredAt: getPastInstant(15 * MINUTE_MS + 1) })],
  ['has already ended', () => ({ endedAt: server.clock.now() })],
])('alerts only administrators of a start that %s', async (_title, getFields) => {
  const { admin, worker } = await server.createSite();

  await startRollCall(admin, getFields());
  await server.runJobs();

  expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual(['rollCallReceivedLate']);
  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual([]);
  expect(server.smsGateway.messages).toEqual([]);
  expect(await readRecords(worker, 'rollCall')).toEqual([]);
});

it('ends a received roll call when its start is sent again with endedAt', async () => {
  const { admin } = await server.createSite();
  const { id } = await startRollCall(admin);

  await startRollCall(admin, { id, endedAt: server.clock.now() });

  expect(await readRecords(admin, 'rollCall')).toMatchObject([{ id, endedByName: 'Lee Sujin' }]);
});

it('does not reopen a roll call when its start arrives after its ended copy', async () => {
  const { admin, worker } = await server.createSite();
  const { id } = await startRollCall(admin, { endedAt: server.clock.now() });

  expect(await startRollCall(admin, { id })).toMatchObject({ endedByName: 'Lee Sujin' });
  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual([]);
});

it('turns a drill into a real roll call when its start is sent again as real', async () => {
  const { admin } = await server.createSite();
  const { id } = await startRollCall(admin, { kind: 'drill' });

  expect(await startRollCall(admin, { id, kind: 'real' })).toMatchObject({ id, kind: 'real' });
});

it('starts a new roll call when a drill is made real after it has ended', async () => {
  const { admin, worker } = await server.createSite();
  const { id } = await startRollCall(admin, { kind: 'drill' });
  await postEnd(admin, id).expect(200);

  const rollCall = await startRollCall(admin, { id, kind: 'real' });

  expect(rollCall).toMatchObject({ kind: 'real', endedAt: null });
  expect(server.pushGateway.getAlertKindsTo(worker.userId)).toContain('evacuationStarted');
});

describe('a second start', () => {
  it('joins the open roll call with no second alert', async () => {
    const { admin, worker } = await server.createSite();

    const [first, second] = await Promise.all([startRollCall(admin), startRollCall(admin)]);

    expect(second.id).toBe(first.id);
    expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual(['evacuationStarted']);
  });

  it('directs marks that name its id to the open roll call', async () => {
    const { admin, worker } = await server.createSite();
    const rollCall = await startRollCall(admin);
    const id = randomUUID();
    await startRollCall(admin, { id });

    const { body } = await postMark(admin, id, worker, 'safe').expect(200);

    expect(body).toMatchObject({ rollCallId: rollCall.id, status: 'safe' });
  });

  it('turns a drill into a real roll call and sends the SMS', async () => {
    const { admin, worker } = await server.createSite();
    await startRollCall(admin, { kind: 'drill' });

    const rollCall = await startRollCall(admin, { kind: 'real' });
    await server.runJobs();

    expect(rollCall.kind).toBe('real');
    expect(server.smsGateway.getTextsTo(worker.phone)).toHaveLength(1);
  });

  it('discards the safe marks of a drill that becomes real, queued ones included', async () => {
    const { admin, worker, otherWorker } = await server.createSite();
    const { id } = await startRollCall(admin, { kind: 'drill' });
    const occurredAt = server.clock.now();
    await postMark(worker, id, worker, 'safe').expect(200);
    server.clock.advanceTime(MINUTE_MS);

    await startRollCall(admin, { kind: 'real' });
    await postMark(otherWorker, id, otherWorker, 'safe', { occurredAt }).expect(200);

    const entries = await readRecords(admin, 'rollCallEntry');
    expect(entries.filter(entry => entry.status === 'safe')).toEqual([]);
  });

  it('does not turn a real roll call into a drill', async () => {
    const { admin } = await server.createSite();
    await startRollCall(admin, { kind: 'real' });

    expect(await startRollCall(admin, { kind: 'drill' })).toMatchObject({ kind: 'real' });
  });

  it('alerts the workers whom a stale start did not alert', async () => {
    const { admin, worker } = await server.createSite();
    await startRollCall(admin, { occurredAt: getPastInstant(HOUR_MS) });

    await startRollCall(admin);

    expect(server.pushGateway.getAlertKindsTo(worker.userId)).toEqual(['evacuationStarted']);
  });

  it('sends no evacuation SMS if it is a drill that joins a stale real start', async () => {
    const { admin } = await server.createSite();
    await startRollCall(admin, { kind: 'real', occurredAt: getPastInstant(HOUR_MS) });

    await startRollCall(admin, { kind: 'drill' });
    await server.runJobs();

    expect(server.smsGateway.messages).toEqual([]);
  });

  it.each([
    [2 * HOUR_MS, 1, 'safe'],
    [2 * HOUR_MS + 1, 2, 'unconfirmed'],
  ])('%i ms after the alarm gives %i alerts and status %s', async (ageMs, alertCount, status) => {
    const { admin, worker } = await server.createSite();
    const { id } = await startRollCall(admin);
    await postMark(worker, id, worker, 'safe').expect(200);
    server.clock.advanceTime(ageMs);

    await startRollCall(admin);

    expect(server.pushGateway.getAlertKindsTo(worker.userId)).toHaveLength(alertCount);
    expect(await readRecords(worker, 'rollCallEntry')).toMatchObject([{ status }]);
  });

  it('is stored separately if it has already ended', async () => {
    const { admin } = await server.createSite();
    const { id } = await startRollCall(admin);

    await startRollCall(admin, { endedAt: server.clock.now() });

    const rollCalls = await readRecords(admin, 'rollCall');
    expect(rollCalls).toMatchObject([{ id, endedAt: null }, { endedByName: 'Lee Sujin' }]);
  });

  it('is not cancelled by an end that was queued before it', async () => {
    const { admin } = await server.createSite();
    const { id } = await startRollCall(admin, { kind: 'drill' });
    server.clock.advanceTime(5 * MINUTE_MS);
    await startRollCall(admin, { kind: 'real' });

    const { body } = await postEnd(admin, id, { occurredAt: getPastInstant(MINUTE_MS) });

    expect(body.endedAt).toBeNull();
  });
});
