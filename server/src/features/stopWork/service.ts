import { eq } from 'drizzle-orm';
import { getActionDate } from '../../http/actionTime.js';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';
import { getRecord } from '../../records/recordQueries.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/siteTime.js';
import { alertAdministrators } from '../alerts/index.js';
import { escalateBySms, SMS_PRIORITIES } from '../escalation/index.js';
import { reserveFiles } from '../files/index.js';
import { stopWorkRequestType, type StopWorkRequest, type StopWorkRequestInput } from './schemas.js';
import { stopWorkRequests } from './tables.js';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 2 * MINUTE_MS;

export const repeatEscalationJob: Job<{ siteId: string; requestId: string }> = {
  name: 'repeatStopWorkEscalation',
  run: (dependencies, { siteId, requestId }) =>
    runSiteWrite(dependencies, siteId, async write => {
      const [request] = await write.transaction
        .select()
        .from(stopWorkRequests)
        .where(eq(stopWorkRequests.id, requestId));
      if (request?.status === 'sent') {
        await escalateBySms(write, {
          kind: 'unacknowledgedStopWork',
          reporterId: request.requesterId,
          reporterName: request.requesterName,
        });
      }
    }),
};

export async function createStopWorkRequest(
  write: MemberWrite,
  { occurredAt, ...input }: StopWorkRequestInput,
): Promise<StopWorkRequest> {
  const { transaction, siteId, version, now, actor } = write;
  const { rowCount } = await transaction
    .insert(stopWorkRequests)
    .values({
      ...input,
      version,
      date: getActionDate(write, occurredAt),
      requesterId: actor.userId,
      requesterName: actor.name,
      createdAt: new Date(occurredAt),
      receivedAt: now,
      updatedAt: now,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ProblemError(duplicateId);
  }
  await reserveFiles(write, input.photoIds);
  await alertAdministrators(write, {
    kind: 'stopWorkRequested',
    recordId: input.id,
    parameters: { name: actor.name, location: input.location },
  });
  await escalateBySms(write, {
    kind: 'stopWork',
    reporterId: actor.userId,
    reporterName: actor.name,
  });
  await enqueueJobs(transaction, repeatEscalationJob, [{ siteId, requestId: input.id }], {
    runAt: addMilliseconds(now, ACKNOWLEDGEMENT_TIMEOUT_MS),
    priority: SMS_PRIORITIES.escalation,
  });
  return getRecord(transaction, stopWorkRequestType, actor, input.id);
}
