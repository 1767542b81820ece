import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { ProblemError } from '../../http/problem.js';
import { announceToEveryMember, announceToUsers, type SiteWrite } from '../../records/siteWrite.js';
import { memberRemoved } from './problems.js';
import { getMembershipById, type MembershipRow } from './queries.js';
import { memberships } from './tables.js';

/** Throws `member_removed` for a membership that has ended. */
export async function getCurrentMembership(write: SiteWrite, id: string): Promise<MembershipRow> {
  const membership = await getMembershipById(write.transaction, id);
  if (membership.removedAt) {
    throw new ProblemError(memberRemoved);
  }
  return membership;
}

/** Every member sees an administrator's name and phone number, so all are told of a change. */
export function announceMembership(write: SiteWrite, { role, userId }: MembershipRow): void {
  announceToUsers(write, [userId]);
  if (role === 'admin') {
    announceToEveryMember(write);
  }
}

export async function updateMembership(
  write: SiteWrite,
  id: string,
  fields: Partial<MembershipRow>,
): Promise<MembershipRow> {
  const membership = getFirstRow(
    await write.transaction
      .update(memberships)
      .set({ ...fields, version: write.version })
      .where(eq(memberships.id, id))
      .returning(),
  );
  announceMembership(write, membership);
  return membership;
}
