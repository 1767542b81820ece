import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileStorage } from '../../gateways/fileStorage.js';
import { duplicateId, ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { createConcurrencyLimit } from '../../utils/concurrencyLimit.js';
import { inspectUpload, normalizeContent, type Upload } from './content.js';
import { enqueueObjectDeletion, getThumbnailKey } from './objects.js';
import { unsupportedFileType } from './problems.js';
import type { FileRef } from './schemas.js';
import { files } from './tables.js';

type Owner = Pick<Member, 'userId' | 'siteId'>;

/** Bounds memory, and leaves half of libuv's 4 threads for compression, file and DNS calls. */
const runUploadTask = createConcurrencyLimit(2);
/** A separate queue, so that a signature does not wait for large files. */
const runLargeUploadTask = createConcurrencyLimit(1);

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

/** Returns the size of the stored content in bytes. */
async function writeObjects(
  fileStorage: FileStorage,
  storageKey: string,
  upload: Upload,
): Promise<number> {
  const { content, thumbnail } = await normalizeContent(upload);
  await Promise.all([
    fileStorage.writeObject(storageKey, content),
    thumbnail && fileStorage.writeObject(getThumbnailKey(storageKey), thumbnail),
  ]);
  return content.length;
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
  const upload = await inspectUpload(uploadPath);
  const { mime } = upload;
  // Not derived from `id`, so that concurrent uploads of one id cannot overwrite each other.
  const storageKey = `files/${owner.siteId}/${randomUUID()}`;
  const runLimited = upload.isLarge ? runLargeUploadTask : runUploadTask;
  const size = await runLimited(() => writeObjects(fileStorage, storageKey, upload));
  const uploadFields = { storageKey, size, uploadedAt: clock.now() };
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
