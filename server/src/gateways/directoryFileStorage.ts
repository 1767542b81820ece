import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStorage } from './fileStorage.js';

/** Makes new entries survive a power failure. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform !== 'win32') {
    const handle = await open(directory);
    await handle.sync().finally(() => handle.close());
  }
}

export function createDirectoryFileStorage(rootDirectory: string): FileStorage {
  async function writeObject(key: string, content: Buffer | Readable): Promise<void> {
    const filePath = path.join(rootDirectory, key);
    // A crash must not leave a partial file under the final name.
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
    await rename(temporaryPath, filePath);
    await flushDirectory(path.dirname(filePath));
  }

  return {
    writeObject,
    writeStream: writeObject,
    async openObject(key) {
      const handle = await open(path.join(rootDirectory, key));
      return handle.createReadStream();
    },
    async deleteObject(key) {
      await rm(path.join(rootDirectory, key), { force: true });
    },
  };
}
