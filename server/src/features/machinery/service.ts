import { and, eq } from 'drizzle-orm';
import { getActionDate } from '../../http/actionTime.js';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { alertUsers } from '../alerts/index.js';
import { claimFiles } from '../files/index.js';
import { unknownMember } from '../members/index.js';
import { memberships } from '../members/tables.js';
import {
  assertFailureOfMachine,
  clearFailures,
  hasUnclearedFailure,
  type ClearedFailure,
} from './reinspection.js';
import {
  machineInspectionType,
  type MachineInspection,
  type MachineInspectionInput,
} from './schemas.js';
import { machineInspections } from './tables.js';

/** Accepts a removed member, who may have left while the inspection was queued on a phone. */
async function getOperatorName(write: MemberWrite, userId: string): Promise<string> {
  const [operator] = await write.transaction
    .select({ name: memberships.name })
    .from(memberships)
    .where(and(eq(memberships.siteId, write.siteId), eq(memberships.userId, userId)));
  if (!operator) {
    throw new ProblemError(unknownMember);
  }
  return operator.name;
}

/** One alert per operator, on their own failed inspection: they may not see the reinspection. */
async function alertOperatorsOfClearance(
  write: MemberWrite,
  failures: ClearedFailure[],
  regNo: string,
): Promise<void> {
  const failureIdByUserId = new Map(failures.map(failure => [failure.operatorUserId, failure.id]));
  for (const [userId, recordId] of failureIdByUserId) {
    await alertUsers(write, [userId], { kind: 'machineCleared', recordId, parameters: { regNo } });
  }
}

export async function submitInspection(
  write: MemberWrite,
  input: MachineInspectionInput,
): Promise<MachineInspection> {
  const { id, regNo, operatorUserId, reinspectionOfId } = input;
  const hasFailure = input.items.some(item => item.result === 'fail');
  if (reinspectionOfId) {
    await assertFailureOfMachine(write, reinspectionOfId, input);
  }
  const [inserted] = await write.transaction
    .insert(machineInspections)
    .values({
      ...input,
      version: write.version,
      date: getActionDate(write, input.occurredAt),
      operatorName: await getOperatorName(write, operatorUserId),
      inspectorId: write.actor.userId,
      inspectorName: write.actor.name,
      occurredAt: new Date(input.occurredAt),
      receivedAt: write.now,
      hasFailure,
    })
    .onConflictDoNothing()
    .returning({ id: machineInspections.id });
  if (!inserted) {
    throw new ProblemError(duplicateId);
  }
  await claimFiles(write, input.photoIds, 'image');
  announceToUsers(write, [operatorUserId]);

  if (hasFailure) {
    await alertUsers(write, [operatorUserId], {
      kind: 'machineFailed',
      recordId: id,
      parameters: { regNo },
    });
  } else if (reinspectionOfId) {
    const failures = await clearFailures(write, reinspectionOfId, id);
    announceToUsers(
      write,
      failures.map(failure => failure.operatorUserId),
    );
    if (!(await hasUnclearedFailure(write, input))) {
      await alertOperatorsOfClearance(write, failures, regNo);
    }
  }
  return getRecord(write.transaction, machineInspectionType, write.actor, id);
}
