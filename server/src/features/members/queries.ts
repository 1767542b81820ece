import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { defineProblem, ProblemError } from '../../http/problem.js';
import type { Role } from '../../records/member.js';
import { memberships } from './tables.js';

export type MembershipRow = typeof memberships.$inferSelect;

export const unknownMember = defineProblem(
  400,
  'unknown_member',
  'A user is not a member of this site',
);

/** Returns the user ids of the site's current members, of `role` when it is given. */
export async function listMemberUserIds(
  database: Queryable,
  siteId: string,
  role?: Role,
): Promise<string[]> {
  const rows = await database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.siteId, siteId),
        isNull(memberships.removedAt),
        role && eq(memberships.role, role),
      ),
    );
  return rows.map(row => row.userId);
}

/** Returns the current memberships of `userIds`. Throws `unknown_member` if a user has none. */
export async function getMemberships(
  database: Queryable,
  siteId: string,
  userIds: string[],
): Promise<MembershipRow[]> {
  const rows = await database
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.siteId, siteId),
        isNull(memberships.removedAt),
        sql`${memberships.userId} = any(${sql.param(userIds)}::uuid[])`,
      ),
    );
  if (rows.length !== new Set(userIds).size) {
    throw new ProblemError(unknownMember);
  }
  return rows;
}
