import { expect, it } from 'vitest';
import { createAttendanceSite, createInstant, INVALID_CODE } from '../../../test/attendance.js';
import { createRollCallClient, readExpectedNames } from '../../../test/rollCall.js';
import { useTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../utils/siteTime.js';

const server = useTestServer();
const { startRollCall, postEnd } = createRollCallClient(server.clock);

it('expects a night worker who checked in before midnight', async () => {
  const { admin, checkIn } = await createAttendanceSite(server);
  server.clock.setTime(createInstant('22:00'));
  await checkIn();
  server.clock.advanceTime(5 * HOUR_MS);

  await startRollCall(admin);

  expect(await readExpectedNames(admin)).toEqual(['Kim Minsu']);
});

it('expects a worker with an unresolved refused check-in', async () => {
  const { admin, checkIn } = await createAttendanceSite(server);
  await checkIn(INVALID_CODE);

  await startRollCall(admin);

  expect(await readExpectedNames(admin)).toEqual(['Kim Minsu']);
});

it('does not expect a worker who checked out before the start', async () => {
  const { admin, checkIn, checkOut } = await createAttendanceSite(server);
  await checkIn();
  server.clock.advanceTime(HOUR_MS);
  await checkOut();

  await startRollCall(admin);

  expect(await readExpectedNames(admin)).toEqual([]);
});

it('keeps a later arrival as expected in the result', async () => {
  const { admin, checkIn } = await createAttendanceSite(server);
  const { id } = await startRollCall(admin);
  await checkIn();

  await postEnd(admin, id).expect(200);

  expect(await readExpectedNames(admin)).toEqual(['Kim Minsu']);
});

it("uses the phone's list, not current attendance, for a stale start", async () => {
  const { admin, otherWorker, checkIn } = await createAttendanceSite(server);
  const occurredAt = server.clock.now();
  server.clock.advanceTime(HOUR_MS);
  await checkIn();

  await startRollCall(admin, { occurredAt, expectedUserIds: [otherWorker.userId] });

  expect(await readExpectedNames(admin)).toEqual(['Park Jiho']);
});
