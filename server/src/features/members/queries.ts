import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import { ProblemError } from '../../http/problem.js';
import type { Role } from '../../records/member.js';
import { users } from '../auth/tables.js';
import { unknownMember } from './problems.js';
import { memberships } from './tables.js';

export type MembershipRow = typeof memberships.$inferSelect;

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

/** Returns the row of an existing membership, current or ended. */
export async function getMembershipById(database: Queryable, id: string): Promise<MembershipRow> {
  return getFirstRow(await database.select().from(memberships).where(eq(memberships.id, id)));
}

export async function hasPhone(database: Queryable, userId: string): Promise<boolean> {
  return (await database.$count(users, and(eq(users.id, userId), isNotNull(users.phone)))) > 0;
}
