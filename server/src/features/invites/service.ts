import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { Role } from '../../records/member.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, DAY_MS } from '../../utils/siteTime.js';
import { INVITE_CODE_LENGTH } from './schemas.js';
import { invites } from './tables.js';

export type InviteRow = typeof invites.$inferSelect;

/** Omits 0 and 1, and the letters that resemble another character: B, I, L, O, Q, S, U and Z. */
const CODE_ALPHABET = 'ACDEFGHJKMNPRTVWXY23456789';
const LIFETIME_MS: Record<Role, number> = { worker: 7 * DAY_MS, admin: DAY_MS };

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export async function createInvite(
  write: SiteWrite,
  role: Role,
  id: string = randomUUID(),
): Promise<InviteRow> {
  const { transaction, siteId, version, now } = write;
  const expiresAt = addMilliseconds(now, LIFETIME_MS[role]);
  const [invite] = await transaction
    .insert(invites)
    .values({ id, siteId, version, role, code: generateInviteCode(), createdAt: now, expiresAt })
    .onConflictDoNothing()
    .returning();
  if (invite) {
    return invite;
  }
  if ((await transaction.$count(invites, eq(invites.id, id))) > 0) {
    throw new ProblemError(duplicateId);
  }
  // The conflict was on `code`.
  return createInvite(write, role, id);
}

export async function revokeInvite(write: SiteWrite, id: string): Promise<void> {
  await write.transaction
    .update(invites)
    .set({ revokedAt: write.now, version: write.version })
    .where(and(eq(invites.id, id), isNull(invites.revokedAt)));
}
