import { eq, sql, type SQL } from 'drizzle-orm';
import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { sites } from '../features/sites/tables.js';
import { computeSha256 } from '../utils/secrets.js';
import { findIdentity, type Identity } from './identity.js';
import { forbidden, notAMember, notFound, ProblemError, unauthenticated } from './problem.js';
import type { Access, Callers, Route } from './route.js';
import { idSchema, parseInput } from './schemas.js';

function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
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
