import type { Readable } from 'node:stream';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { notFound, ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { allowAdministratorsAndOwner } from '../../records/recordType.js';
import { createConcurrencyLimit } from '../../utils/concurrencyLimit.js';
import { getThumbnailKey } from './objects.js';
import { filePending, unsupportedFileType } from './problems.js';
import type { FileSize } from './schemas.js';
import { files, type StoredMimeType } from './tables.js';

const MAX_CONCURRENT_READ_COUNT = 16;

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
export async function getReadableFile(
  dependencies: FileDependencies,
  member: Member,
  fileId: string,
): Promise<{ mime: StoredMimeType; storageKey: string }> {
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
  return { mime: file.mime, storageKey: file.storageKey };
}

export async function openFile(
  dependencies: FileDependencies,
  member: Member,
  fileId: string,
  size?: FileSize,
): Promise<{ mime: StoredMimeType; stream: Readable }> {
  const file = await getReadableFile(dependencies, member, fileId);
  if (size === 'thumbnail' && file.mime !== 'image/jpeg') {
    throw new ProblemError(unsupportedFileType);
  }
  const stream = await dependencies.fileStorage.openObject(getObjectKey(file.storageKey, size));
  return { mime: file.mime, stream };
}

/**
 * Returns the bytes of each file with one query and no access check; an image is always a JPEG.
 * The result omits unknown ids and reserved ones that are not uploaded.
 */
export async function readFileContents(
  { database, fileStorage }: FileDependencies,
  fileIds: string[],
  size?: FileSize,
): Promise<Map<string, Buffer>> {
  const rows = await database
    .select({ id: files.id, storageKey: files.storageKey })
    .from(files)
    .where(sql`${files.id} = any(${sql.param(fileIds)}::uuid[])`);
  const runLimited = createConcurrencyLimit(MAX_CONCURRENT_READ_COUNT);
  const contents = new Map<string, Buffer>();
  await Promise.all(
    rows.map(({ id, storageKey }) =>
      runLimited(async () => {
        if (storageKey) {
          contents.set(id, await fileStorage.readObject(getObjectKey(storageKey, size)));
        }
      }),
    ),
  );
  return contents;
}
