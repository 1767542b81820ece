import { and, eq, type SQL } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';
import { runSiteWrite, type SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/siteTime.js';
import { listMemberUserIds } from '../members/index.js';
import { sites } from '../sites/tables.js';
import { queueSms, SMS_PRIORITIES } from './smsQueue.js';
import { escalationThrottles } from './tables.js';
import { createEscalationTexts, ESCALATION_KINDS, type EscalationKind } from './texts.js';

const MIN_INTERVAL_MS = MINUTE_MS;

interface Escalation {
  kind: EscalationKind;
  reporterId: string;
  reporterName: string;
}

function buildReporterFilter(siteId: string, reporterId: string): SQL | undefined {
  return and(
    eq(escalationThrottles.siteId, siteId),
    eq(escalationThrottles.reporterId, reporterId),
  );
}

async function findThrottle(
  { transaction, siteId }: SiteWrite,
  reporterId: string,
): Promise<typeof escalationThrottles.$inferSelect | undefined> {
  const [throttle] = await transaction
    .select()
    .from(escalationThrottles)
    .where(buildReporterFilter(siteId, reporterId));
  return throttle;
}

function selectMoreUrgentKind(kind: EscalationKind, other?: EscalationKind | null): EscalationKind {
  return other && ESCALATION_KINDS.indexOf(other) < ESCALATION_KINDS.indexOf(kind) ? other : kind;
}

async function sendEscalation(
  write: SiteWrite,
  { kind, reporterId, reporterName }: Escalation,
): Promise<void> {
  const { transaction, siteId, now } = write;
  const site = getFirstRow(
    await transaction.select({ name: sites.name }).from(sites).where(eq(sites.id, siteId)),
  );
  await queueSms(
    write,
    await listMemberUserIds(transaction, siteId, 'admin'),
    createEscalationTexts(kind, reporterName, site.name),
    { priority: 'escalation' },
  );
  await transaction
    .insert(escalationThrottles)
    .values({ siteId, reporterId, lastSentAt: now })
    .onConflictDoUpdate({
      target: [escalationThrottles.siteId, escalationThrottles.reporterId],
      set: { lastSentAt: now, deferredKind: null },
    });
}

export const sendDeferredEscalationJob: Job<Omit<Escalation, 'kind'> & { siteId: string }> = {
  name: 'sendDeferredEscalation',
  run: (dependencies, { siteId, ...reporter }) =>
    runSiteWrite(dependencies, siteId, async write => {
      const throttle = await findThrottle(write, reporter.reporterId);
      if (throttle?.deferredKind) {
        await sendEscalation(write, { ...reporter, kind: throttle.deferredKind });
      }
    }),
};

/**
 * Queues an SMS to every administrator. Further reports by the same reporter within
 * `MIN_INTERVAL_MS` are merged into one SMS of the most urgent kind, sent when the interval ends.
 */
export async function escalateBySms(write: SiteWrite, escalation: Escalation): Promise<void> {
  const { transaction, siteId, now } = write;
  const { reporterId, reporterName } = escalation;
  const throttle = await findThrottle(write, reporterId);
  const kind = selectMoreUrgentKind(escalation.kind, throttle?.deferredKind);
  const runAt = throttle ? addMilliseconds(throttle.lastSentAt, MIN_INTERVAL_MS) : now;
  if (runAt <= now && !throttle?.deferredKind) {
    await sendEscalation(write, escalation);
    return;
  }
  await transaction
    .update(escalationThrottles)
    .set({ deferredKind: kind })
    .where(buildReporterFilter(siteId, reporterId));
  await enqueueJobs(
    transaction,
    sendDeferredEscalationJob,
    [{ siteId, reporterId, reporterName }],
    { runAt, priority: SMS_PRIORITIES.escalation },
  );
}
