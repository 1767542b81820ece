import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { normalizeContent } from './content.js';
import { enqueueObjectDeletion, getThumbnailKey } from './objects.js';
import { unsupportedFileType } from './problems.js';
import type { FileRef } from './schemas.js';
import { files } from './tables.js';

type Owner = Pick<Member, 'userId' | 'siteId'>;

/** Throws `duplicate_id` when `id` belongs to another user or site. */
async function findUpload(
  database: Queryable,
  owner: Owner,
  id: string,
): Promise<FileRef | undefined> {
  const [row] = await database.select().from(files).where(eq(files.id, id));
  if (row && (row.ownerId !== owner.userId || row.siteId !== owner.siteId)) {
    throw new ProblemError(duplicateId);
  }
  if (!row?.uploadedAt || !row.size) {
    return undefined;
  }
  const { mime, size, uploadedAt } = row;
  return { id, path: `/files/${id}`, mime, size, uploadedAt: uploadedAt.toISOString() };
}

/** The first upload of `id` is final: a repeat returns its result and changes nothing. */
export async function storeUpload(
  { database, fileStorage, clock }: Dependencies,
  owner: Owner,
  id: string,
  uploadPath: string,
): Promise<FileRef> {
  const earlierUpload = await findUpload(database, owner, id);
  if (earlierUpload) {
    return earlierUpload;
  }
  const { mime, content, thumbnail } = await normalizeContent(uploadPath);
  // Not derived from `id`, so that concurrent uploads of one id cannot overwrite each other.
  const storageKey = `files/${owner.siteId}/${randomUUID()}`;
  await Promise.all([
    fileStorage.writeObject(storageKey, content),
    thumbnail && fileStorage.writeObject(getThumbnailKey(storageKey), thumbnail),
  ]);
  const uploadFields = { storageKey, size: content.length, uploadedAt: clock.now() };
  const { rowCount } = await database
    .insert(files)
    .values({ id, siteId: owner.siteId, ownerId: owner.userId, mime, ...uploadFields })
    .onConflictDoUpdate({
      target: files.id,
      set: uploadFields,
      setWhere: and(
        eq(files.ownerId, owner.userId),
        eq(files.siteId, owner.siteId),
        eq(files.mime, mime),
        isNull(files.uploadedAt),
      ),
    });
  if (rowCount === 0) {
    await enqueueObjectDeletion(database, [{ storageKey }]);
  }
  const fileRef = await findUpload(database, owner, id);
  if (!fileRef) {
    // `id` is reserved for a photo, and the upload is a PDF.
    throw new ProblemError(unsupportedFileType);
  }
  return fileRef;
}
