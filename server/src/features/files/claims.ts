import { and, eq, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { deleteLinkedObjects } from './downloadLinks.js';
import { fileNotFound } from './problems.js';
import { files } from './tables.js';

const isImage = eq(files.mime, 'image/jpeg');

async function updateOwnFiles(
  { transaction, siteId, actor }: MemberWrite,
  fileIds: string[],
  values: PgUpdateSetSource<typeof files>,
  filter: SQL | undefined,
): Promise<void> {
  const { rowCount } = await transaction
    .update(files)
    .set(values)
    .where(
      and(
        inArray(files.id, fileIds),
        eq(files.siteId, siteId),
        eq(files.ownerId, actor.userId),
        filter,
      ),
    );
  if (rowCount !== new Set(fileIds).size) {
    throw new ProblemError(fileNotFound);
  }
}

/**
 * Throws `file_not_found` unless every id is the actor's upload on this site. `image` is for a
 * record, whose files are permanent; `imageOrPdf` is for a profile, whose files can be erased.
 */
export function claimFiles(
  write: MemberWrite,
  fileIds: string[],
  accepts: 'image' | 'imageOrPdf',
): Promise<void> {
  const isUploaded = isNotNull(files.uploadedAt);
  return accepts === 'image'
    ? updateOwnFiles(write, fileIds, { usage: 'record' }, and(isUploaded, isImage))
    : updateOwnFiles(
        write,
        fileIds,
        { usage: sql`coalesce(${files.usage}, 'profile')` },
        isUploaded,
      );
}

/** Makes the actor's unused uploads profile files of `ownerId`, so that they outlive the actor's account. */
export function transferFiles(
  write: MemberWrite,
  fileIds: string[],
  ownerId: string,
): Promise<void> {
  const isUnusedUpload = and(isNotNull(files.uploadedAt), isNull(files.usage));
  return updateOwnFiles(write, fileIds, { usage: 'profile', ownerId }, isUnusedUpload);
}

/** Claims photos that may be uploaded later, and then only by the actor. */
export async function reserveFiles(write: MemberWrite, fileIds: string[]): Promise<void> {
  const { transaction, siteId, actor } = write;
  if (fileIds.length === 0) {
    return;
  }
  await transaction
    .insert(files)
    .values(fileIds.map(id => ({ id, siteId, ownerId: actor.userId, mime: 'image/jpeg' as const })))
    .onConflictDoNothing();
  await updateOwnFiles(write, fileIds, { usage: 'record' }, isImage);
}

/**
 * Erases the files of `ownerId` on this site, or only `fileIds` of them. Files that a record
 * names are kept. Run it in the transaction that clears the profile's file ids.
 */
export async function eraseFiles(
  { transaction, siteId }: SiteWrite,
  ownerId: string,
  fileIds?: string[],
): Promise<void> {
  const erasedRows = await transaction
    .delete(files)
    .where(
      and(
        eq(files.siteId, siteId),
        eq(files.ownerId, ownerId),
        sql`${files.usage} is distinct from 'record'`,
        fileIds && inArray(files.id, fileIds),
      ),
    )
    .returning({ storageKey: files.storageKey });
  await deleteLinkedObjects(transaction, erasedRows);
}
