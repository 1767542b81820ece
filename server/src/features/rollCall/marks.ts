import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { getActionTime } from '../../http/actionTime.js';
import { forbidden, notFound, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { getMemberships } from '../members/index.js';
import { notifyOfHelpRequest } from './notifications.js';
import { helpNotCleared } from './problems.js';
import { findRollCallByStartId, updateRollCall } from './queries.js';
import { rollCallEntryType, type MarkInput, type RollCallEntry } from './schemas.js';
import { rollCallEntries, type EntryRow, type RollCallRow } from './tables.js';
import { isStale } from './timeLimits.js';

/** A member who joined the site after the start has no entry yet. */
async function getOrCreateEntry(
  { transaction, siteId, version }: MemberWrite,
  rollCallId: string,
  userId: string,
): Promise<EntryRow> {
  const [entry] = await transaction
    .select()
    .from(rollCallEntries)
    .where(and(eq(rollCallEntries.rollCallId, rollCallId), eq(rollCallEntries.userId, userId)));
  if (entry) {
    return entry;
  }
  const { name, crew } = getFirstRow(await getMemberships(transaction, siteId, [userId]));
  return getFirstRow(
    await transaction
      .insert(rollCallEntries)
      .values({ siteId, version, rollCallId, userId, name, crew, isExpected: false })
      .returning(),
  );
}

/**
 * Queued marks arrive in any order. A request for help always applies, and its repeat advances
 * `markedAt`. Any other mark applies only if it is the newest, and was not made long before a roll
 * call that its own start later joined.
 */
function isMarkApplicable(
  rollCall: RollCallRow,
  entry: EntryRow,
  status: EntryRow['status'],
  markedAt: Date,
): boolean {
  const isNewest = !entry.markedAt || markedAt >= entry.markedAt;
  if (status === entry.status) {
    return status === 'needsHelp' && isNewest;
  }
  return status === 'needsHelp' || (isNewest && !isStale(markedAt, rollCall.startedAt));
}

/** Also accepts a mark after the end, because it may have been queued before. */
export async function markMember(write: MemberWrite, input: MarkInput): Promise<RollCallEntry> {
  const { transaction, version, actor } = write;
  const { userId, status } = input;
  const isWorker = actor.role === 'worker';
  if (isWorker && (userId !== actor.userId || status === 'unconfirmed')) {
    throw new ProblemError(forbidden);
  }
  const rollCall = await findRollCallByStartId(write, input.rollCallId);
  if (!rollCall) {
    throw new ProblemError(notFound);
  }
  const entry = await getOrCreateEntry(write, rollCall.id, userId);
  if (isWorker && entry.status === 'needsHelp' && status === 'safe') {
    throw new ProblemError(helpNotCleared);
  }
  write.auditDetails = { status };
  const markedAt = getActionTime(write, input.occurredAt);
  if (isMarkApplicable(rollCall, entry, status, markedAt)) {
    const isNewHelpRequest = status === 'needsHelp' && entry.status !== 'needsHelp';
    await transaction
      .update(rollCallEntries)
      .set({
        version,
        status,
        markedAt,
        markedById: actor.userId,
        markedByName: actor.name,
        ...(isNewHelpRequest && { helpRequestedAt: markedAt, isExpected: true }),
      })
      .where(eq(rollCallEntries.id, entry.id));
    announceToUsers(write, [userId]);
    if (isNewHelpRequest) {
      await notifyOfHelpRequest(write, rollCall, entry.name);
    }
    if (rollCall.endedAt) {
      // A new version delivers the recomputed `result` through the feed.
      await updateRollCall(write, rollCall.id, {});
    }
  }
  return getRecord(transaction, rollCallEntryType, actor, entry.id);
}
