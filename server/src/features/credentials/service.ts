import { and, eq, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import { getFirstRow } from '../../database/rows.js';
import { forbidden, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { users } from '../auth/tables.js';
import { claimFiles, eraseFiles, transferFiles } from '../files/index.js';
import { getMemberships, memberType, type MembershipRow } from '../members/index.js';
import { memberships } from '../members/tables.js';

type Credentials = Pick<
  MembershipRow,
  'eduCertFileId' | 'licenseFileId' | 'licenseNo' | 'licenseExpiry'
>;

function listFileIds({ eduCertFileId, licenseFileId }: Partial<Credentials>): string[] {
  return [eduCertFileId, licenseFileId].filter(fileId => typeof fileId === 'string');
}

async function getHolder(
  { transaction, siteId, actor }: MemberWrite,
  userId: string,
): Promise<MembershipRow> {
  if (userId !== actor.userId) {
    const isPhoneless = and(eq(users.id, userId), isNull(users.phone));
    if (actor.role !== 'admin' || (await transaction.$count(users, isPhoneless)) === 0) {
      throw new ProblemError(forbidden);
    }
  }
  return getFirstRow(await getMemberships(transaction, siteId, [userId]));
}

/** Changes the credentials of `userId`, and erases each file that they no longer name. */
export async function updateCredentials(
  write: MemberWrite,
  changes: Partial<Credentials>,
  userId = write.actor.userId,
): Promise<z.output<typeof memberType.schema>> {
  const { transaction, actor, version } = write;
  const holder = await getHolder(write, userId);
  const previousFileIds = listFileIds(holder);
  const addedFileIds = listFileIds(changes).filter(fileId => !previousFileIds.includes(fileId));
  if (holder.userId === actor.userId) {
    await claimFiles(write, addedFileIds, 'imageOrPdf');
  } else {
    await transferFiles(write, addedFileIds, holder.userId);
  }
  await transaction
    .update(memberships)
    .set({ ...changes, version })
    .where(eq(memberships.id, holder.id));
  const keptFileIds = listFileIds({ ...holder, ...changes });
  await eraseFiles(
    write,
    holder.userId,
    previousFileIds.filter(fileId => !keptFileIds.includes(fileId)),
  );
  return getRecord(transaction, memberType, actor, holder.id);
}
