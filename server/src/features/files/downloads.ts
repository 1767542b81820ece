import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { notFound, ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { allowAdministratorsAndOwner } from '../../records/recordType.js';
import { getThumbnailKey } from './objects.js';
import { filePending, unsupportedFileType } from './problems.js';
import type { FileSize } from './schemas.js';
import { files, type StoredMimeType } from './tables.js';

type FileDependencies = Pick<Dependencies, 'database' | 'fileStorage'>;

async function findFile(
  { database }: FileDependencies,
  filter: SQL | undefined,
): Promise<typeof files.$inferSelect | undefined> {
  const [row] = await database.select().from(files).where(filter);
  return row;
}

function getObjectKey(storageKey: string, size: FileSize): string {
  return size === 'thumbnail' ? getThumbnailKey(storageKey) : storageKey;
}

/** Throws `not_found` unless `member` owns the file or administers its site. */
export async function openFile(
  dependencies: FileDependencies,
  member: Member,
  fileId: string,
  size?: FileSize,
): Promise<{ mime: StoredMimeType; stream: Readable }> {
  const file = await findFile(
    dependencies,
    and(
      eq(files.id, fileId),
      eq(files.siteId, member.siteId),
      allowAdministratorsAndOwner(member, files.ownerId),
    ),
  );
  if (!file?.storageKey) {
    throw new ProblemError(file ? filePending : notFound);
  }
  if (size === 'thumbnail' && file.mime !== 'image/jpeg') {
    throw new ProblemError(unsupportedFileType);
  }
  const stream = await dependencies.fileStorage.openObject(getObjectKey(file.storageKey, size));
  return { mime: file.mime, stream };
}

/**
 * Returns the bytes with no access check; an image is always a JPEG. Returns undefined for an
 * unknown id and for a reserved one that is not uploaded.
 */
export async function readFileContent(
  dependencies: FileDependencies,
  fileId: string,
  size?: FileSize,
): Promise<Buffer | undefined> {
  const file = await findFile(dependencies, eq(files.id, fileId));
  return file?.storageKey
    ? buffer(await dependencies.fileStorage.openObject(getObjectKey(file.storageKey, size)))
    : undefined;
}
