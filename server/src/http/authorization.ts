import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { sessions } from '../features/auth/tables.js';
import { memberships } from '../features/members/tables.js';
import { sites } from '../features/sites/tables.js';
import type { Member } from '../records/member.js';
import { computeSha256 } from '../utils/secrets.js';
import { forbidden, notAMember, notFound, ProblemError, unauthenticated } from './problem.js';
import type { Access, Callers, Route, SignedInUser } from './route.js';
import { idSchema, parseInput } from './schemas.js';

interface Identity {
  user: SignedInUser;
  member: Member | null;
}

function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}

/** Reads the session and its membership of `siteId` in one query. */
export async function findIdentity(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string,
  siteId: SQL = sql`null`,
): Promise<Identity | undefined> {
  const [row] = await database
    .select({
      user: { userId: sessions.userId, sessionId: sessions.id },
      membership: {
        membershipId: memberships.id,
        siteId: memberships.siteId,
        role: memberships.role,
        name: memberships.name,
        accessVersion: memberships.accessVersion,
        healthConsentAt: memberships.healthConsentAt,
      },
    })
    .from(sessions)
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, sessions.userId),
        eq(memberships.siteId, siteId),
        isNull(memberships.removedAt),
      ),
    )
    .where(and(eq(sessions.tokenHash, computeSha256(token)), gt(sessions.expiresAt, clock.now())));
  if (!row?.membership) {
    return row && { user: row.user, member: null };
  }
  const { healthConsentAt, ...membership } = row.membership;
  const member = { ...membership, userId: row.user.userId, hasHealthConsent: !!healthConsentAt };
  return { user: row.user, member };
}

export async function authenticateUser(
  dependencies: Dependencies,
  request: Request,
  siteId?: SQL,
): Promise<Identity> {
  const identity = await findIdentity(dependencies, getBearerToken(request), siteId);
  if (!identity) {
    throw new ProblemError(unauthenticated);
  }
  return identity;
}

async function authenticateIntegration(
  { database }: Dependencies,
  request: Request,
): Promise<Callers['integration']> {
  const [site] = await database
    .select({ siteId: sites.id })
    .from(sites)
    .where(eq(sites.integrationKeyHash, computeSha256(getBearerToken(request))));
  if (!site) {
    throw new ProblemError(unauthenticated);
  }
  return site;
}

async function authorizeMember(
  dependencies: Dependencies,
  { access, siteOf, body }: Route,
  request: Request,
): Promise<Callers['member']> {
  const siteIdSource: { siteId?: unknown } | undefined = body ? request.body : request.query;
  const rawId = siteOf ? request.params.id : siteIdSource?.siteId;
  const id = idSchema.safeParse(rawId).data ?? null;
  const siteId = siteOf
    ? sql`(select ${siteOf.siteId} from ${siteOf} where ${siteOf.id} = ${id})`
    : sql`${id}`;
  const { user, member } = await authenticateUser(dependencies, request, siteId);
  // Validated after authentication, so that an anonymous caller always gets 401.
  parseInput(idSchema, rawId, siteOf ? 'id' : 'siteId');
  if (!member) {
    throw new ProblemError(siteOf ? notFound : notAMember);
  }
  if (access !== 'member' && access !== member.role) {
    throw new ProblemError(forbidden);
  }
  return { ...user, ...member };
}

export async function authorizeRequest(
  dependencies: Dependencies,
  route: Route,
  request: Request,
): Promise<Callers[Access]> {
  switch (route.access) {
    case 'public':
      return null;
    case 'user':
      return (await authenticateUser(dependencies, request)).user;
    case 'integration':
      return authenticateIntegration(dependencies, request);
    default:
      return authorizeMember(dependencies, route, request);
  }
}
