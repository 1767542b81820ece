import { randomUUID } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { signInPhone } from '../../../test/accounts.js';
import { createAttendanceSite } from '../../../test/attendance.js';
import { readFeed } from '../../../test/client.js';
import { useTestServer } from '../../../test/testServer.js';
import { rateLimits } from '../../http/tables.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/siteTime.js';
import { sessions, verificationCodes } from '../auth/tables.js';
import { deleteExpiredRowsJob } from './deleteExpiredRows.js';
import { finishRestoreCommand } from './finishRestore.js';

const server = useTestServer();

describe('deleteExpiredRows', () => {
  function runJobAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    return deleteExpiredRowsJob.run(server.dependencies, undefined);
  }

  it.each([
    ['keeps', 179, 1],
    ['deletes', 180, 0],
  ])('%s a session after %i days', async (_, dayCount, expectedRowCount) => {
    const { worker } = await server.createSite();

    await runJobAfter(dayCount * DAY_MS);

    const rowCount = await server.database.$count(sessions, eq(sessions.userId, worker.userId));
    expect(rowCount).toBe(expectedRowCount);
  });

  it('pushes accessChanged to the user of an expired session', async () => {
    const { worker } = await server.createSite();

    await runJobAfter(180 * DAY_MS);

    expect(server.pushGateway.messages).toContainEqual({
      userId: worker.userId,
      type: 'accessChanged',
    });
  });

  it.each([
    ['keeps a verification code that counts towards the hourly limit', 59 * MINUTE_MS, 1],
    ['deletes a verification code after an hour', HOUR_MS, 0],
  ])('%s', async (_, ageMs, expectedRowCount) => {
    const { worker } = await server.createSite();
    await server.anonymous.post('/auth/code', { phone: worker.phone }).expect(204);

    await runJobAfter(ageMs);

    const condition = eq(verificationCodes.phone, worker.phone);
    expect(await server.database.$count(verificationCodes, condition)).toBe(expectedRowCount);
  });

  it('keeps the result of a queued write for a replay a year later', async () => {
    const site = await createAttendanceSite(server);
    const fields = { id: randomUUID(), ...(await site.createScan()), healthStatus: 'normal' };
    const headers = { 'Idempotency-Key': randomUUID() };
    const first = await site.worker.post('/attendance/check-in', fields).set(headers).expect(201);

    await runJobAfter(365 * DAY_MS);

    const worker = await signInPhone(server, site.worker.phone);
    await worker.post('/attendance/check-in', fields).set(headers).expect(201, first.body);
  });

  it('deletes only the rate limits whose period has ended', async () => {
    const nowMs = server.clock.now().getTime();
    await server.database.insert(rateLimits).values([
      { key: 'ended', expire: nowMs },
      { key: 'current', expire: nowMs + 1 },
    ]);

    await runJobAfter(0);

    const condition = inArray(rateLimits.key, ['ended', 'current']);
    expect(await server.database.select().from(rateLimits).where(condition)).toMatchObject([
      { key: 'current' },
    ]);
  });
});

describe('finish-restore', () => {
  it('expires the cursors of every site', async () => {
    const admins = [(await server.createSite()).admin, (await server.createSite()).admin];
    const feeds = await Promise.all(admins.map(admin => readFeed(admin)));

    await finishRestoreCommand.run(server.dependencies);

    const responses = await Promise.all(
      admins.map((admin, index) =>
        admin.get('/sync', { siteId: admin.siteId, cursor: feeds[index].cursor }),
      ),
    );
    expect(responses.map(response => response.status)).toEqual([410, 410]);
  });

  it('leaves the records for a first sync unchanged', async () => {
    const { admin } = await server.createSite();
    const { records } = await readFeed(admin);

    await finishRestoreCommand.run(server.dependencies);

    expect((await readFeed(admin)).records).toEqual(records);
  });
});
