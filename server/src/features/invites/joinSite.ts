import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../../http/rateLimit.js';
import type { Role } from '../../records/member.js';
import { recordAudit, runSiteWrite, type SiteWrite } from '../../records/siteWrite.js';
import type { Membership } from '../auth/index.js';
import { admitUser, findMembership } from '../members/index.js';
import { sites } from '../sites/tables.js';
import { inviteExpired, unknownInvite } from './problems.js';
import type { InviteRow } from './service.js';
import { invites } from './tables.js';

const USER_LIMIT: RateLimit = { name: 'joinUser', maxCount: 10, periodSeconds: 900 };
/** Admits 1,000 workers behind one site Wi-Fi, with 2 wrong codes each. */
const ADDRESS_LIMIT: RateLimit = { name: 'joinAddress', maxCount: 2000, periodSeconds: 3600 };

function isUsable(invite: InviteRow, now: Date): boolean {
  const isUsedUp = invite.role === 'admin' && invite.useCount > 0;
  return !isUsedUp && invite.revokedAt === null && now < invite.expiresAt;
}

/** Returns the user's role. A member who has the invite's access already does not use it up. */
async function redeemInvite(write: SiteWrite, inviteId: string, userId: string): Promise<Role> {
  const isInvite = eq(invites.id, inviteId);
  const invite = getFirstRow(await write.transaction.select().from(invites).where(isInvite));
  const membership = await findMembership(write, userId);
  if (membership && !membership.removedAt && ['admin', invite.role].includes(membership.role)) {
    return membership.role;
  }
  if (!isUsable(invite, write.now)) {
    throw new ProblemError(inviteExpired);
  }
  await admitUser(write, userId, invite.role);
  await write.transaction
    .update(invites)
    .set({ useCount: invite.useCount + 1, version: write.version })
    .where(isInvite);
  await recordAudit(write, {
    actorId: userId,
    action: 'joinSite',
    recordId: inviteId,
    details: { role: invite.role },
  });
  return invite.role;
}

/** Each attempt is counted first and refunded on success, so concurrent guesses are limited too. */
export async function joinSite(
  dependencies: Dependencies,
  { userId, address }: { userId: string; address: string },
  code: string,
): Promise<Membership> {
  const { database } = dependencies;
  await consumeRateLimit(database, USER_LIMIT, userId);
  await consumeRateLimit(database, ADDRESS_LIMIT, address);
  const [match] = await database
    .select({ inviteId: invites.id, siteId: sites.id, siteName: sites.name })
    .from(invites)
    .innerJoin(sites, eq(sites.id, invites.siteId))
    .where(eq(invites.code, code));
  if (!match) {
    throw new ProblemError(unknownInvite);
  }
  const { inviteId, siteId, siteName } = match;
  const role = await runSiteWrite(dependencies, siteId, write =>
    redeemInvite(write, inviteId, userId),
  );
  await refundRateLimit(database, USER_LIMIT, userId);
  await refundRateLimit(database, ADDRESS_LIMIT, address);
  return { siteId, siteName, role };
}
