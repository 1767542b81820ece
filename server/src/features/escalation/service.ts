import { and, eq, type SQL } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';
import { runSiteWrite, type SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/siteTime.js';
import { listMemberUserIds } from '../members/index.js';
import { sites } from '../sites/tables.js';
import {
  DEFAULT_TOPIC,
  selectMoreUrgentKind,
  TOPICS_BY_KIND,
  type EscalationKind,
  type EscalationTopic,
} from './kinds.js';
import { queueSms, SMS_PRIORITIES } from './smsQueue.js';
import { escalationThrottles } from './tables.js';
import { createEscalationTexts } from './texts.js';

const MIN_INTERVAL_MS = MINUTE_MS;

interface Escalation {
  kind: EscalationKind;
  reporterId: string;
  reporterName: string;
}

interface ThrottleKey {
  siteId: string;
  reporterId: string;
  topic: EscalationTopic;
}

interface DeferredEscalation extends Omit<ThrottleKey, 'topic'> {
  topic?: EscalationTopic;
  reporterName: string;
}

function buildThrottleFilter({ siteId, reporterId, topic }: ThrottleKey): SQL | undefined {
  return and(
    eq(escalationThrottles.siteId, siteId),
    eq(escalationThrottles.reporterId, reporterId),
    eq(escalationThrottles.topic, topic),
  );
}

async function findThrottle(
  { transaction }: SiteWrite,
  key: ThrottleKey,
): Promise<typeof escalationThrottles.$inferSelect | undefined> {
  const [throttle] = await transaction
    .select()
    .from(escalationThrottles)
    .where(buildThrottleFilter(key));
  return throttle;
}

async function sendEscalation(
  write: SiteWrite,
  key: ThrottleKey,
  kind: EscalationKind,
  reporterName: string,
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
    .values({ ...key, lastSentAt: now })
    .onConflictDoUpdate({
      target: [
        escalationThrottles.siteId,
        escalationThrottles.reporterId,
        escalationThrottles.topic,
      ],
      set: { lastSentAt: now, deferredKind: null },
    });
}

export const sendDeferredEscalationJob: Job<DeferredEscalation> = {
  name: 'sendDeferredEscalation',
  run: (dependencies, { siteId, reporterId, topic = DEFAULT_TOPIC, reporterName }) =>
    runSiteWrite(dependencies, siteId, async write => {
      const key = { siteId, reporterId, topic };
      const throttle = await findThrottle(write, key);
      if (throttle?.deferredKind) {
        await sendEscalation(write, key, throttle.deferredKind, reporterName);
      }
    }),
};

/**
 * Queues an SMS to every administrator. Further reports by the same reporter on the same topic
 * within `MIN_INTERVAL_MS` are merged into one SMS of the most urgent kind, sent when it ends.
 */
export async function escalateBySms(
  write: SiteWrite,
  { kind, reporterId, reporterName }: Escalation,
): Promise<void> {
  const { transaction, siteId, now } = write;
  const key = { siteId, reporterId, topic: TOPICS_BY_KIND[kind] };
  const throttle = await findThrottle(write, key);
  const runAt = throttle ? addMilliseconds(throttle.lastSentAt, MIN_INTERVAL_MS) : now;
  if (runAt <= now && !throttle?.deferredKind) {
    await sendEscalation(write, key, kind, reporterName);
    return;
  }
  await transaction
    .update(escalationThrottles)
    .set({ deferredKind: selectMoreUrgentKind(kind, throttle?.deferredKind) })
    .where(buildThrottleFilter(key));
  await enqueueJobs(transaction, sendDeferredEscalationJob, [{ ...key, reporterName }], {
    runAt,
    priority: SMS_PRIORITIES.escalation,
  });
}
