import { sql, type SQL } from 'drizzle-orm';
import { defineBatchedQuery } from '../database/batchedQuery.js';
import type { Dependencies } from '../dependencies.js';
import { sessions } from '../features/auth/tables.js';
import { memberships } from '../features/members/tables.js';
import type { Member } from '../records/member.js';
import { computeSha256 } from '../utils/secrets.js';
import type { SignedInUser } from './route.js';

export interface Identity {
  user: SignedInUser;
  member: Member | null;
}

interface IdentityQuery {
  tokenHash: string;
  now: Date;
  /** A site id, or a subquery that yields one. */
  siteId: SQL;
}

type IdentityRow = SignedInUser & { index: number; member: Member | null };

/** The requests of one event loop iteration share a query, so a rush does not queue on the pool. */
const queryIdentity = defineBatchedQuery<IdentityQuery, Identity | undefined>(
  async (database, queries) => {
    const values = queries.map(
      ({ tokenHash, now, siteId }, index) =>
        sql`(${index}::int, ${tokenHash}, ${now}::timestamptz, ${siteId}::uuid)`,
    );
    const { rows } = await database.execute<IdentityRow & Record<string, unknown>>(sql`
      select request.index, ${sessions.userId} as "userId", ${sessions.id} as "sessionId", (
        select json_build_object(
          'userId', ${memberships.userId}, 'siteId', ${memberships.siteId},
          'membershipId', ${memberships.id}, 'role', ${memberships.role}, 'name', ${memberships.name},
          'accessVersion', ${memberships.accessVersion},
          'hasHealthConsent', ${memberships.healthConsentAt} is not null)
        from ${memberships}
        where ${memberships.userId} = ${sessions.userId} and ${memberships.siteId} = request.site_id
          and ${memberships.removedAt} is null
      ) as member
      from (values ${sql.join(values, sql`, `)}) request (index, token_hash, now, site_id)
      join ${sessions} on ${sessions.tokenHash} = request.token_hash and ${sessions.expiresAt} > request.now`);
    const identities = new Map(rows.map(({ index, member, ...user }) => [index, { user, member }]));
    return queries.map((_query, index) => identities.get(index));
  },
  { batchScheduleFn: callback => setImmediate(callback) },
);

/** Reads the session of `token` and its membership of `siteId`. Nothing is cached. */
export function findIdentity(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  token: string,
  siteId: SQL = sql`null`,
): Promise<Identity | undefined> {
  return queryIdentity(database, { tokenHash: computeSha256(token), now: clock.now(), siteId });
}
