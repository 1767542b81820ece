import { eq } from 'drizzle-orm';
import { ProblemError, staleVersion } from '../../http/problem.js';
import { correctDeviceTime, type MemberWrite } from '../../http/writeRoute.js';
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

/** `occurredAt` is on the phone's clock. The stored time is corrected, and never in the future. */
export function saveOwnHealthConsent(
  write: MemberWrite,
  healthConsentVersion: number | null,
  occurredAt: string,
): Promise<void> {
  const correctedTime = correctDeviceTime(write, occurredAt).getTime();
  const decidedAt = new Date(Math.max(0, Math.min(correctedTime, write.now.getTime())));
  return saveHealthConsent(write, write.actor.membershipId, healthConsentVersion, decidedAt);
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
