import { and, eq, gt, sql } from 'drizzle-orm';
import { ACTION_ORDER_TOLERANCE_MS, getActionTime } from '../../http/actionTime.js';
import { ProblemError, staleVersion } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { auditLog } from '../../records/tables.js';
import { addMilliseconds } from '../../utils/siteTime.js';
import { users } from '../auth/tables.js';
import { getCurrentMembership, updateMembership } from './membershipWrites.js';
import { memberHasPhone } from './problems.js';
import { hasPhone } from './queries.js';
import type { Profile } from './schemas.js';

/** The user's name is the default for the next site that they join. */
export async function saveOwnProfile(write: MemberWrite, profile: Profile): Promise<void> {
  const { membershipId, userId } = write.actor;
  await getCurrentMembership(write, membershipId);
  await updateMembership(write, membershipId, profile);
  await write.transaction.update(users).set({ name: profile.name }).where(eq(users.id, userId));
}

export async function saveMemberProfile(
  write: MemberWrite,
  id: string,
  { version, ...profile }: Profile & { version: number },
): Promise<void> {
  if ((await getCurrentMembership(write, id)).version !== version) {
    throw new ProblemError(staleVersion);
  }
  await updateMembership(write, id, profile);
}

/** The membership holds the current consent; the audit log holds each grant and withdrawal. */
export async function saveHealthConsent(
  write: MemberWrite,
  id: string,
  healthConsentVersion: number | null,
  decidedAt: Date,
): Promise<void> {
  write.auditDetails = { healthConsentVersion, decidedAt };
  const healthConsentAt = healthConsentVersion === null ? null : decidedAt;
  await updateMembership(write, id, { healthConsentVersion, healthConsentAt });
}

/** The membership keeps no time for a withdrawal, so this reads the audit log. */
async function hasWithdrawalAfter(write: MemberWrite, instant: Date): Promise<boolean> {
  const earliestTime = addMilliseconds(instant, ACTION_ORDER_TOLERANCE_MS);
  const isLaterWithdrawal = and(
    eq(auditLog.siteId, write.siteId),
    gt(auditLog.createdAt, earliestTime),
    eq(auditLog.recordId, write.actor.membershipId),
    sql`${auditLog.details} -> 'healthConsentVersion' = 'null'`,
    sql`(${auditLog.details} ->> 'decidedAt')::timestamptz > ${earliestTime}`,
  );
  return (await write.transaction.$count(auditLog, isLaterWithdrawal)) > 0;
}

/** A consent that was queued on another phone does not undo a withdrawal made after it. */
export async function saveOwnHealthConsent(
  write: MemberWrite,
  healthConsentVersion: number | null,
  occurredAt: string,
): Promise<void> {
  const decidedAt = new Date(Math.max(0, getActionTime(write, occurredAt).getTime()));
  if (healthConsentVersion !== null && (await hasWithdrawalAfter(write, decidedAt))) {
    write.auditDetails = { healthConsentVersion, decidedAt, isSuperseded: true };
    return;
  }
  await saveHealthConsent(write, write.actor.membershipId, healthConsentVersion, decidedAt);
}

export async function saveMemberHealthConsent(
  write: MemberWrite,
  id: string,
  healthConsentVersion: number | null,
): Promise<void> {
  const { userId } = await getCurrentMembership(write, id);
  if (await hasPhone(write.transaction, userId)) {
    throw new ProblemError(memberHasPhone);
  }
  await saveHealthConsent(write, id, healthConsentVersion, write.now);
}
