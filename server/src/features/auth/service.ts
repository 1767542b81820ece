import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import type { Dependencies } from '../../dependencies.js';
import type { SignedInUser } from '../../http/route.js';
import type { Language } from '../../utils/languages.js';
import { computeSha256, generateSecret } from '../../utils/secrets.js';
import { addMilliseconds, DAY_MS } from '../../utils/siteTime.js';
import { memberships } from '../members/tables.js';
import { sites } from '../sites/tables.js';
import type { Account, SignInResult } from './schemas.js';
import { sessions, users } from './tables.js';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

export async function getAccount(database: Queryable, userId: string): Promise<Account> {
  const user = getFirstRow(await database.select().from(users).where(eq(users.id, userId)));
  const activeMemberships = await database
    .select({ siteId: sites.id, siteName: sites.name, role: memberships.role })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .where(and(eq(memberships.userId, userId), isNull(memberships.removedAt)))
    .orderBy(memberships.joinedAt);
  return {
    user: { ...user, phone: user.phone ?? '', createdAt: user.createdAt.toISOString() },
    memberships: activeMemberships,
  };
}

/** Returns the new session's bearer token; only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateSecret();
  await database.insert(sessions).values({
    userId,
    tokenHash: computeSha256(token),
    createdAt: now,
    expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
  });
  return token;
}

/** Signs in a verified `phone`, and creates its user at the first sign-in. */
export async function signInUser(
  { database, clock }: Dependencies,
  phone: string,
  language?: Language,
): Promise<SignInResult> {
  const { id } = getFirstRow(
    await database
      .insert(users)
      .values({ phone, language, createdAt: clock.now() })
      .onConflictDoUpdate({ target: users.phone, set: { phone, language } })
      .returning({ id: users.id }),
  );
  return {
    token: await createSession(database, id, clock.now()),
    ...(await getAccount(database, id)),
  };
}

export async function signOutUser(
  { database, pushGateway }: Dependencies,
  user: SignedInUser,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, user.sessionId));
  await pushGateway.notify([user.userId], { type: 'accessChanged' });
}

export async function signOutOtherSessions(
  { database, pushGateway }: Dependencies,
  { userId, sessionId }: SignedInUser,
): Promise<void> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  await pushGateway.notify([userId], { type: 'accessChanged' });
}

export async function updateLanguage(
  database: Queryable,
  userId: string,
  language: Language,
): Promise<Account> {
  await database.update(users).set({ language }).where(eq(users.id, userId));
  return getAccount(database, userId);
}
