import { randomUUID } from 'node:crypto';
import { getActionTime } from '../../http/actionTime.js';
import { duplicateId, notFound, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { alertAdministrators } from '../alerts/index.js';
import { listOnSiteUserIds } from '../attendance/index.js';
import { notifyOfEnd, notifyOfStart } from './notifications.js';
import {
  findOpenRollCall,
  findRollCallByStartId,
  resetSafeMarks,
  updateRollCall,
  upsertEntries,
} from './queries.js';
import { rollCallType, type EndInput, type RollCall, type StartInput } from './schemas.js';
import { rollCalls, type RollCallRow } from './tables.js';
import { getLatestAlarmTime, isAlarmExpired, isStale } from './timeLimits.js';

/** Current attendance says nothing about a stale action, which uses only the phone's list. */
async function recordExpectedMembers(
  write: MemberWrite,
  rollCallId: string,
  { occurredAt, expectedUserIds }: StartInput | EndInput,
): Promise<void> {
  const onSiteUserIds = isStale(getActionTime(write, occurredAt), write.now)
    ? []
    : await listOnSiteUserIds(write.transaction, write.siteId, write.now);
  await upsertEntries(write, rollCallId, [...expectedUserIds, ...onSiteUserIds]);
}

function getEndFields(write: MemberWrite, deviceInstant: string): Partial<RollCallRow> {
  return {
    endedAt: getActionTime(write, deviceInstant),
    endedById: write.actor.userId,
    endedByName: write.actor.name,
  };
}

async function insertRollCall(write: MemberWrite, input: StartInput): Promise<RollCallRow> {
  const { transaction, siteId, version, now, actor } = write;
  const [rollCall] = await transaction
    .insert(rollCalls)
    .values({
      id: input.id,
      siteId,
      version,
      kind: input.kind,
      startIds: [input.id],
      startedAt: getActionTime(write, input.occurredAt),
      startedById: actor.userId,
      startedByName: actor.name,
      receivedAt: now,
      ...(input.endedAt && getEndFields(write, input.endedAt)),
    })
    .onConflictDoNothing()
    .returning();
  if (!rollCall) {
    throw new ProblemError(duplicateId);
  }
  return rollCall;
}

/** Alerts every member, unless they were recently alerted to a roll call at least as serious. */
async function alertMembers(
  write: MemberWrite,
  rollCall: RollCallRow,
  { kind, occurredAt }: StartInput,
): Promise<void> {
  if (rollCall.kind === 'real' && kind === 'drill') {
    return;
  }
  const startTime = getActionTime(write, occurredAt);
  const isNewEvent = kind !== rollCall.kind || isAlarmExpired(rollCall, startTime);
  if (isNewEvent) {
    // "Safe" in a drill, or hours earlier, says nothing about this evacuation.
    await resetSafeMarks(write, rollCall.id, startTime);
  }
  if (isNewEvent || !rollCall.workersAlertedAt) {
    await updateRollCall(write, rollCall.id, { kind, workersAlertedAt: write.now });
    await notifyOfStart(write, { id: rollCall.id, kind });
  }
}

export async function endRollCall(write: MemberWrite, input: EndInput): Promise<RollCall> {
  const rollCall = await findRollCallByStartId(write, input.rollCallId);
  if (!rollCall) {
    throw new ProblemError(notFound);
  }
  // An end that was queued before the latest alarm must not cancel that alarm.
  const isSuperseded = getActionTime(write, input.occurredAt) < getLatestAlarmTime(rollCall);
  if (!rollCall.endedAt && !isSuperseded) {
    await recordExpectedMembers(write, rollCall.id, input);
    await updateRollCall(write, rollCall.id, getEndFields(write, input.occurredAt));
    if (rollCall.workersAlertedAt) {
      await notifyOfEnd(write, rollCall);
    }
  }
  return getRecord(write.transaction, rollCallType, write.actor, rollCall.id);
}

/** A start that has already ended never joins, because it would end another's roll call. */
async function joinOrInsertRollCall(write: MemberWrite, input: StartInput): Promise<RollCallRow> {
  const openRollCall = input.endedAt ? undefined : await findOpenRollCall(write);
  if (!openRollCall) {
    return insertRollCall(write, input);
  }
  await updateRollCall(write, openRollCall.id, { startIds: [...openRollCall.startIds, input.id] });
  return openRollCall;
}

/**
 * Starts a roll call, or joins the open one. A phone sends a known `id` again to raise the alarm,
 * or with `endedAt` when it ended the roll call before it had the response to its start.
 */
export async function startRollCall(write: MemberWrite, input: StartInput): Promise<RollCall> {
  const knownRollCall = await findRollCallByStartId(write, input.id);
  if (knownRollCall?.endedAt) {
    // A phone may make a drill real before it learns that another administrator ended the drill.
    const isNewAlarm = knownRollCall.kind === 'drill' && input.kind === 'real' && !input.endedAt;
    return isNewAlarm
      ? startRollCall(write, { ...input, id: randomUUID() })
      : getRecord(write.transaction, rollCallType, write.actor, knownRollCall.id);
  }
  if (knownRollCall && input.endedAt) {
    return endRollCall(write, { ...input, rollCallId: input.id, occurredAt: input.endedAt });
  }
  const rollCall = knownRollCall ?? (await joinOrInsertRollCall(write, input));
  await recordExpectedMembers(write, rollCall.id, input);
  if (input.endedAt || isStale(getActionTime(write, input.occurredAt), write.now)) {
    await alertAdministrators(write, {
      kind: 'rollCallReceivedLate',
      recordId: rollCall.id,
      parameters: { name: write.actor.name },
    });
  } else {
    await alertMembers(write, rollCall, input);
  }
  return getRecord(write.transaction, rollCallType, write.actor, rollCall.id);
}
