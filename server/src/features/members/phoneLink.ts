import { and, eq, notExists } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { getSqlState } from '../../database/sqlState.js';
import { ProblemError } from '../../http/problem.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { users } from '../auth/tables.js';
import { revokeSessions } from './access.js';
import { getCurrentMembership, updateMembership } from './membershipWrites.js';
import { memberHasPhone, phoneInUse } from './problems.js';
import { memberships } from './tables.js';

const UNIQUE_VIOLATION_SQLSTATE = '23505';

/** A worker who signed in before the link has a user with no membership, and so with no records. */
async function deleteUserWithoutMembership(write: SiteWrite, phone: string): Promise<void> {
  const { transaction } = write;
  const ownMemberships = transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.userId, users.id));
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.phone, phone), notExists(ownMemberships)));
  if (user) {
    await revokeSessions(write, user.id);
    await transaction.delete(users).where(eq(users.id, user.id));
  }
}

/** Gives `phone` to a member who was added by name, so that it signs in to their records. */
export async function linkPhone(write: SiteWrite, id: string, phone: string): Promise<void> {
  const { userId } = await getCurrentMembership(write, id);
  const isUser = eq(users.id, userId);
  const user = getFirstRow(await write.transaction.select().from(users).where(isUser));
  if (user.phone === phone) {
    return;
  }
  if (user.phone) {
    throw new ProblemError(memberHasPhone);
  }
  await deleteUserWithoutMembership(write, phone);
  try {
    await write.transaction.update(users).set({ phone }).where(isUser);
  } catch (error) {
    throw getSqlState(error) === UNIQUE_VIOLATION_SQLSTATE ? new ProblemError(phoneInUse) : error;
  }
  // The member record includes the phone number, so its version must change.
  await updateMembership(write, id, {});
}
