import { and, eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import type { Role } from '../../records/member.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { users } from '../auth/tables.js';
import { updateAccess } from './access.js';
import { announceMembership } from './membershipWrites.js';
import { joinRefused } from './problems.js';
import { saveHealthConsent } from './profile.js';
import type { MembershipRow } from './queries.js';
import type { AddMemberInput } from './schemas.js';
import { memberships } from './tables.js';

export async function findMembership(
  { transaction, siteId }: SiteWrite,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.siteId, siteId), eq(memberships.userId, userId)));
  return membership;
}

/** Gives `userId` a current membership with `role`. Throws `join_refused` for a removed member. */
export async function admitUser(write: SiteWrite, userId: string, role: Role): Promise<void> {
  const { transaction, siteId, version, now } = write;
  const existing = await findMembership(write, userId);
  if (existing?.removedAt && existing.removalReason !== 'left') {
    throw new ProblemError(joinRefused);
  }
  if (existing) {
    await updateAccess(write, existing, { role, removedAt: null, removalReason: null });
    return;
  }
  const { name } = getFirstRow(await transaction.select().from(users).where(eq(users.id, userId)));
  const inserted = await transaction
    .insert(memberships)
    .values({ siteId, version, userId, role, name, joinedAt: now })
    .returning();
  // No `accessChanged`: it would open the site on the phone before the response opens Profile.
  announceMembership(write, getFirstRow(inserted));
}

/** The member's user has no phone number, so nobody can sign in as them until `linkPhone`. */
export async function addMemberWithoutPhone(
  write: MemberWrite,
  { healthConsentVersion, ...fields }: AddMemberInput,
): Promise<void> {
  const { transaction, version, now } = write;
  const user = getFirstRow(
    await transaction.insert(users).values({ name: fields.name, createdAt: now }).returning(),
  );
  const inserted = await transaction
    .insert(memberships)
    .values({ ...fields, userId: user.id, role: 'worker', version, joinedAt: now })
    .onConflictDoNothing()
    .returning({ id: memberships.id });
  if (inserted.length === 0) {
    throw new ProblemError(duplicateId);
  }
  await saveHealthConsent(write, fields.id, healthConsentVersion, now);
}
