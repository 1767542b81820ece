import { getFirstRow } from '../../database/rows.js';
import { forbidden, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { claimFiles, eraseFiles, transferFiles } from '../files/index.js';
import {
  getMemberships,
  hasPhone,
  memberType,
  updateMembership,
  type MemberRecord,
  type MembershipRow,
} from '../members/index.js';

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
  const isOwn = userId === actor.userId;
  if (!isOwn && (actor.role !== 'admin' || (await hasPhone(transaction, userId)))) {
    throw new ProblemError(forbidden);
  }
  return getFirstRow(await getMemberships(transaction, siteId, [userId]));
}

/** Changes the credentials of `userId`, and erases each file that they no longer name. */
export async function updateCredentials(
  write: MemberWrite,
  changes: Partial<Credentials>,
  userId = write.actor.userId,
): Promise<MemberRecord> {
  const { transaction, actor } = write;
  const holder = await getHolder(write, userId);
  const previousFileIds = listFileIds(holder);
  const addedFileIds = listFileIds(changes).filter(fileId => !previousFileIds.includes(fileId));
  if (holder.userId === actor.userId) {
    await claimFiles(write, addedFileIds, 'imageOrPdf');
  } else {
    await transferFiles(write, addedFileIds, holder.userId);
  }
  await updateMembership(write, holder.id, changes);
  const keptFileIds = listFileIds({ ...holder, ...changes });
  await eraseFiles(
    write,
    holder.userId,
    previousFileIds.filter(fileId => !keptFileIds.includes(fileId)),
  );
  return getRecord(transaction, memberType, actor, holder.id);
}
