import { eq, sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { useTestServer } from '../../../test/testServer.js';
import { SmsError } from '../../gateways/smsGateway.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { MINUTE_MS } from '../../utils/siteTime.js';
import { users } from '../auth/tables.js';
import { escalateBySms, queueSms } from './index.js';

const server = useTestServer();
const ROUTINE_TEXTS = { ko: 'routine', en: 'routine', zh: 'routine', vi: 'routine' };
const STOP_WORK_TEXT = '[무사히] 작업중지 요청: Kim Minsu (Test site)';
const HEALTH_TEXT = '[무사히] 근로자 확인 필요: Kim Minsu (Test site)';

function raiseEscalation(reporter, kind) {
  return runSiteWrite(server.dependencies, reporter.siteId, write =>
    escalateBySms(write, { kind, reporterId: reporter.userId, reporterName: reporter.name }),
  );
}

function queueRoutineSms(member) {
  return runSiteWrite(server.dependencies, member.siteId, write =>
    queueSms(write, [member.userId], ROUTINE_TEXTS),
  );
}

async function countJobs() {
  const { rowCount } = await server.database.execute(sql`select from graphile_worker.jobs`);
  return rowCount;
}

it('sends an SMS to every administrator and to no worker', async () => {
  const { siteId, admin, worker } = await server.createSite();
  const secondAdmin = await server.addMember(siteId, { role: 'admin' });

  await raiseEscalation(worker, 'stopWork');
  await server.runJobs();

  expect(server.smsGateway.messages.map(message => message.phone).sort()).toEqual(
    [admin.phone, secondAdmin.phone].sort(),
  );
});

it("uses the recipient's language", async () => {
  const { admin, worker } = await server.createSite();
  await server.database.update(users).set({ language: 'en' }).where(eq(users.id, admin.userId));

  await raiseEscalation(worker, 'stopWork');
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([
    '[Musahi] Stop-work request: Kim Minsu (Test site)',
  ]);
});

it.each(['injury', 'abnormalHealth'])('omits health details for kind %s', async kind => {
  const { admin, worker } = await server.createSite();

  await raiseEscalation(worker, kind);
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([HEALTH_TEXT]);
});

it('sends an escalation before a routine SMS that was queued earlier', async () => {
  const { admin, worker } = await server.createSite();
  await queueRoutineSms(admin);

  await raiseEscalation(worker, 'stopWork');
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([STOP_WORK_TEXT, 'routine']);
});

it('sends one SMS per reporter within a minute', async () => {
  const { admin, worker } = await server.createSite();
  await raiseEscalation(worker, 'injury');
  server.clock.advanceTime(MINUTE_MS - 1);

  await raiseEscalation(worker, 'stopWork');
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([HEALTH_TEXT]);
});

it('merges throttled reports into one SMS of the most urgent kind', async () => {
  const { admin, worker } = await server.createSite();
  await raiseEscalation(worker, 'injury');
  await raiseEscalation(worker, 'stopWork');
  await raiseEscalation(worker, 'abnormalHealth');

  server.clock.advanceTime(MINUTE_MS);
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual([HEALTH_TEXT, STOP_WORK_TEXT]);
});

it('throttles each reporter separately', async () => {
  const { admin, worker, otherWorker } = await server.createSite();
  await raiseEscalation(worker, 'stopWork');

  await raiseEscalation(otherWorker, 'stopWork');
  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toHaveLength(2);
});

it('queues nothing when the transaction rolls back', async () => {
  const { siteId, admin } = await server.createSite();

  const write = runSiteWrite(server.dependencies, siteId, async siteWrite => {
    await queueSms(siteWrite, [admin.userId], ROUTINE_TEXTS);
    throw new Error('rollback');
  });

  await expect(write).rejects.toThrow('rollback');
  expect(await countJobs()).toBe(0);
});

it('skips a member without a phone', async () => {
  const { siteId } = await server.createSite();

  await queueRoutineSms(await server.addMember(siteId, { phone: null }));

  expect(await countJobs()).toBe(0);
});

it('retries after a retryable gateway error', async () => {
  const { admin } = await server.createSite();
  vi.spyOn(server.smsGateway, 'sendSms').mockRejectedValueOnce(new SmsError('503', true));
  await queueRoutineSms(admin);
  await server.runJobs();

  await server.runJobs();

  expect(server.smsGateway.getTextsTo(admin.phone)).toEqual(['routine']);
});

it('does not retry after a permanent gateway error', async () => {
  const { admin } = await server.createSite();
  vi.spyOn(server.smsGateway, 'sendSms').mockRejectedValueOnce(new SmsError('403', false));
  await queueRoutineSms(admin);
  await server.runJobs();

  await server.runJobs();

  expect(server.smsGateway.messages).toEqual([]);
});
