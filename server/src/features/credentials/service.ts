import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { claimFiles, eraseFiles } from '../files/index.js';
import type { MembershipRow } from '../members/index.js';
import { memberships } from '../members/tables.js';

type Credentials = Pick<
  MembershipRow,
  'eduCertFileId' | 'licenseFileId' | 'licenseNo' | 'licenseExpiry'
>;

function listFileIds({ eduCertFileId, licenseFileId }: Partial<Credentials>): string[] {
  return [eduCertFileId, licenseFileId].filter(fileId => typeof fileId === 'string');
}

/** Changes the actor's credentials, and erases each file that they no longer name. */
export async function updateCredentials(
  write: MemberWrite,
  changes: Partial<Credentials>,
): Promise<void> {
  const { transaction, actor, version } = write;
  const isOwnMembership = eq(memberships.id, actor.membershipId);
  await claimFiles(write, listFileIds(changes), 'imageOrPdf');
  const previous = getFirstRow(await transaction.select().from(memberships).where(isOwnMembership));
  await transaction
    .update(memberships)
    .set({ ...changes, version })
    .where(isOwnMembership);
  const keptFileIds = listFileIds({ ...previous, ...changes });
  const replacedFileIds = listFileIds(previous).filter(fileId => !keptFileIds.includes(fileId));
  await eraseFiles(write, actor.userId, replacedFileIds);
}
