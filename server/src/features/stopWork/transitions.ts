import { eq } from 'drizzle-orm';
import { ProblemError, type Problem } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { alertUsers } from '../alerts/index.js';
import { alreadyAcknowledged, alreadyResolved, notAcknowledged } from './problems.js';
import { stopWorkRequestType, type StopWorkRequest } from './schemas.js';
import { stopWorkRequests } from './tables.js';

type Status = StopWorkRequest['status'];
type Changes = Partial<typeof stopWorkRequests.$inferInsert>;

const CONFLICTS_BY_STATUS: Record<Status, Problem> = {
  sent: notAcknowledged,
  acknowledged: alreadyAcknowledged,
  resolved: alreadyResolved,
};

async function getRequestInStatus(
  { transaction, actor }: MemberWrite,
  id: string,
  expectedStatus: Status,
): Promise<StopWorkRequest> {
  const request = await getRecord(transaction, stopWorkRequestType, actor, id);
  if (request.status !== expectedStatus) {
    throw new ProblemError(CONFLICTS_BY_STATUS[request.status]);
  }
  return request;
}

/** Earlier responses are kept. A repeat of the latest response adds nothing. */
function appendResponse(
  { actor, now }: MemberWrite,
  request: StopWorkRequest,
  text: string | undefined,
): Changes {
  if (!text || text === request.response) {
    return {};
  }
  const response = {
    text,
    authorId: actor.userId,
    authorName: actor.name,
    createdAt: now.toISOString(),
  };
  return { response: text, responses: [...request.responses, response] };
}

async function updateRequest(
  write: MemberWrite,
  request: StopWorkRequest,
  alertKind: string,
  changes: Changes,
): Promise<StopWorkRequest> {
  const { transaction, version, now, actor } = write;
  await transaction
    .update(stopWorkRequests)
    .set({ ...changes, version, updatedAt: now })
    .where(eq(stopWorkRequests.id, request.id));
  announceToUsers(write, [request.requesterId]);
  await alertUsers(write, [request.requesterId], {
    kind: alertKind,
    recordId: request.id,
    parameters: { location: request.location },
  });
  return getRecord(transaction, stopWorkRequestType, actor, request.id);
}

export async function acknowledgeRequest(
  write: MemberWrite,
  id: string,
  response?: string,
): Promise<StopWorkRequest> {
  const request = await getRequestInStatus(write, id, 'sent');
  return updateRequest(write, request, 'stopWorkAcknowledged', {
    ...appendResponse(write, request, response),
    status: 'acknowledged',
    acknowledgedAt: write.now,
    acknowledgedById: write.actor.userId,
    acknowledgedByName: write.actor.name,
  });
}

export async function respondToRequest(
  write: MemberWrite,
  id: string,
  response: string,
): Promise<StopWorkRequest> {
  const request = await getRequestInStatus(write, id, 'acknowledged');
  if (response === request.response) {
    return request;
  }
  const changes = appendResponse(write, request, response);
  return updateRequest(write, request, 'stopWorkResponded', changes);
}

export async function resolveRequest(
  write: MemberWrite,
  id: string,
  response: string,
): Promise<StopWorkRequest> {
  const request = await getRequestInStatus(write, id, 'acknowledged');
  return updateRequest(write, request, 'stopWorkResolved', {
    ...appendResponse(write, request, response),
    status: 'resolved',
    resolvedAt: write.now,
    resolvedById: write.actor.userId,
    resolvedByName: write.actor.name,
  });
}
