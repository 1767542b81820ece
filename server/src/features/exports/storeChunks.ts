import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FileStorage } from '../../gateways/fileStorage.js';

/** Stores `chunks` and returns their size. A temporary file gives S3 the size in advance. */
export async function storeChunks(
  fileStorage: FileStorage,
  storageKey: string,
  chunks: AsyncIterable<Buffer>,
): Promise<number> {
  const temporaryPath = path.join(tmpdir(), `musahi-export-${randomUUID()}`);
  const file = await open(temporaryPath, 'wx+', 0o600);
  try {
    // The open handle keeps the content, and a crash leaves no file.
    await unlink(temporaryPath);
    await writeFile(file, chunks);
    const { size } = await file.stat();
    await fileStorage.writeStream(storageKey, file.createReadStream({ start: 0 }), size);
    return size;
  } finally {
    await file.close();
  }
}
