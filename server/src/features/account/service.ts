import { eq, inArray, like } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { recordAudit, runSiteWrite, type SiteWrite } from '../../records/siteWrite.js';
import { idempotencyKeys } from '../../records/tables.js';
import { sessions, users, verificationCodes } from '../auth/tables.js';
import { eraseFiles } from '../files/index.js';
import {
  assertNotLastAdministrator,
  endMembership,
  updateMembership,
  type MembershipRow,
} from '../members/index.js';
import { memberships } from '../members/tables.js';

const ERASED_PROFILE: Partial<MembershipRow> = {
  name: '',
  crew: null,
  upperJob: null,
  lowerJob: null,
  healthConsentVersion: null,
  healthConsentAt: null,
  eduCertFileId: null,
  licenseFileId: null,
  licenseNo: null,
  licenseExpiry: null,
};

async function eraseMembership(write: SiteWrite, { id, userId }: MembershipRow): Promise<void> {
  await endMembership(write, id, 'accountDeleted');
  await updateMembership(write, id, ERASED_PROFILE);
  await eraseFiles(write, userId);
  await recordAudit(write, { actorId: userId, action: 'deleteAccount', recordId: id });
}

/** The row stays, because safety records refer to it. */
async function eraseUser(transaction: Queryable, userId: string): Promise<void> {
  const isUser = eq(users.id, userId);
  const phoneQuery = transaction.select({ phone: users.phone }).from(users).where(isUser);
  await transaction.delete(verificationCodes).where(inArray(verificationCodes.phone, phoneQuery));
  await transaction.update(users).set({ phone: null, name: '' }).where(isUser);
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  // A stored outcome can be a member record, which holds the phone number and profile.
  await transaction.delete(idempotencyKeys).where(like(idempotencyKeys.key, `${userId}:%`));
}

/** Each site has its own transaction. Sessions are deleted last, so a failed call can be repeated. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { database, pushGateway } = dependencies;
  const rows = await database.select().from(memberships).where(eq(memberships.userId, userId));
  for (const membership of rows) {
    await assertNotLastAdministrator(database, membership);
  }
  for (const membership of rows) {
    await runSiteWrite(dependencies, membership.siteId, write =>
      eraseMembership(write, membership),
    );
  }
  await database.transaction(transaction => eraseUser(transaction, userId));
  await pushGateway.notify([userId], { type: 'accessChanged' });
}
