import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import type { Role } from '../../records/member.js';
import { recordDeletion, type SiteWrite } from '../../records/siteWrite.js';
import { alerts } from '../alerts/tables.js';
import { sessions } from '../auth/tables.js';
import { invites } from '../invites/tables.js';
import { getCurrentMembership, updateMembership } from './membershipWrites.js';
import { lastAdministrator, memberHasNoPhone, memberNotReinstatable } from './problems.js';
import { getMembershipById, hasPhone, listMemberUserIds, type MembershipRow } from './queries.js';
import { administratorType } from './schemas.js';
import type { RemovalReason } from './tables.js';

function isCurrentAdministrator({ role, removedAt }: MembershipRow): boolean {
  return role === 'admin' && removedAt === null;
}

function pushAccessChanged(write: SiteWrite, userId: string): void {
  write.pushMessages.push({ userIds: [userId], payload: { type: 'accessChanged' } });
}

export async function assertNotLastAdministrator(
  database: Queryable,
  membership: MembershipRow,
): Promise<void> {
  if (
    isCurrentAdministrator(membership) &&
    (await listMemberUserIds(database, membership.siteId, 'admin')).length === 1
  ) {
    throw new ProblemError(lastAdministrator);
  }
}

/** A former administrator has seen these codes, and could regain the role with one. */
async function revokeAdministratorInvites(write: SiteWrite): Promise<void> {
  await write.transaction
    .update(invites)
    .set({ revokedAt: write.now, version: write.version })
    .where(
      and(
        eq(invites.siteId, write.siteId),
        eq(invites.role, 'admin'),
        eq(invites.useCount, 0),
        isNull(invites.revokedAt),
      ),
    );
}

/**
 * An administrator's alerts name other workers' illnesses and injuries. No tombstone is needed,
 * because the change of access makes the phone reload the site.
 */
async function deleteAlerts({ transaction, siteId }: SiteWrite, userId: string): Promise<void> {
  await transaction.delete(alerts).where(and(eq(alerts.siteId, siteId), eq(alerts.userId, userId)));
}

/** The one path for a change of role or removal state. It invalidates the member's sync cursor. */
export async function updateAccess(
  write: SiteWrite,
  membership: MembershipRow,
  fields: Partial<MembershipRow>,
): Promise<void> {
  if (isCurrentAdministrator(membership) && !isCurrentAdministrator({ ...membership, ...fields })) {
    await assertNotLastAdministrator(write.transaction, membership);
    await recordDeletion(write, administratorType, membership.id);
    await revokeAdministratorInvites(write);
    await deleteAlerts(write, membership.userId);
  }
  await updateMembership(write, membership.id, {
    ...fields,
    accessVersion: membership.accessVersion + 1,
  });
  pushAccessChanged(write, membership.userId);
}

export async function changeRole(write: MemberWrite, id: string, role: Role): Promise<void> {
  const membership = await getCurrentMembership(write, id);
  write.auditDetails = { previousRole: membership.role, role };
  if (membership.role === role) {
    return;
  }
  if (!(await hasPhone(write.transaction, membership.userId))) {
    throw new ProblemError(memberHasNoPhone);
  }
  await updateAccess(write, membership, { role });
}

/** Removing a member who has left keeps them from joining again. */
export async function endMembership(
  write: SiteWrite,
  id: string,
  removalReason: RemovalReason,
): Promise<void> {
  const membership = await getMembershipById(write.transaction, id);
  if (membership.removalReason !== 'accountDeleted') {
    const removedAt = membership.removedAt ?? write.now;
    await updateAccess(write, membership, { removedAt, removalReason });
    write.pushMessages.push({ userIds: [membership.userId], payload: { type: 'membershipEnded' } });
  }
}

export async function reinstateMember(write: SiteWrite, id: string): Promise<void> {
  const membership = await getMembershipById(write.transaction, id);
  if (!membership.removedAt) {
    return;
  }
  if (membership.removalReason === 'left' || membership.removalReason === 'accountDeleted') {
    throw new ProblemError(memberNotReinstatable);
  }
  await updateAccess(write, membership, { removedAt: null, removalReason: null });
}

export async function revokeSessions(write: SiteWrite, userId: string): Promise<void> {
  await write.transaction.delete(sessions).where(eq(sessions.userId, userId));
  pushAccessChanged(write, userId);
}

export async function signOutMember(write: SiteWrite, id: string): Promise<void> {
  const { userId } = await getCurrentMembership(write, id);
  await revokeSessions(write, userId);
}
