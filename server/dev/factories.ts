import { randomInt, randomUUID } from 'node:crypto';
import type { Dependencies } from '../src/dependencies.js';
import { users } from '../src/features/auth/tables.js';
import { memberships } from '../src/features/members/tables.js';
import type { MemberWrite } from '../src/http/writeRoute.js';
import type { Member } from '../src/records/member.js';
import { runSiteWrite } from '../src/records/siteWrite.js';

export type MemberFields = Partial<typeof memberships.$inferInsert> & { phone?: string | null };
export type InsertedMember = Member & { phone: string | null };

/** Sequential, because thousands of random numbers collide. */
let nextSubscriberNumber = randomInt(10_000_000, 90_000_000);

export function generatePhone(): string {
  nextSubscriberNumber += 1;
  return `+8210${nextSubscriberNumber}`;
}

/** Inserts users and their memberships. The default is a worker with a job and health consent. */
export function insertMembers(
  dependencies: Dependencies,
  siteId: string,
  members: MemberFields[],
): Promise<InsertedMember[]> {
  return runSiteWrite(dependencies, siteId, async ({ transaction, version, now }) => {
    const rows = members.map((fields, index) => ({
      id: randomUUID(),
      userId: randomUUID(),
      phone: generatePhone(),
      role: 'worker' as const,
      name: `Worker ${index + 1}`,
      upperJob: '골조',
      lowerJob: '철근',
      healthConsentVersion: 1,
      healthConsentAt: now,
      joinedAt: now,
      siteId,
      version,
      ...fields,
    }));
    await transaction
      .insert(users)
      .values(rows.map(row => ({ ...row, id: row.userId, createdAt: now })));
    await transaction.insert(memberships).values(rows);
    return rows.map(({ id, userId, role, name, phone, healthConsentAt }) => ({
      membershipId: id,
      userId,
      siteId,
      role,
      name,
      phone,
      accessVersion: 1,
      hasHealthConsent: healthConsentAt !== null,
    }));
  });
}

/** Calls a service as `actor` at `instant`, as a write route would. */
export function writeAsMember<Result>(
  dependencies: Dependencies,
  actor: Member,
  instant: Date,
  callback: (write: MemberWrite) => Promise<Result>,
): Promise<Result> {
  return runSiteWrite({ ...dependencies, clock: { now: () => instant } }, actor.siteId, write =>
    callback({ ...write, actor, clockOffsetMs: 0 }),
  );
}
