import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { FileStorage } from './fileStorage.js';

/** A crash must not leave a partial file under the final name. */
const TEMPORARY_SUFFIX = '.tmp';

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
    const temporaryPath = filePath + TEMPORARY_SUFFIX;
    await mkdir(path.dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    await rename(temporaryPath, filePath);
    await flushDirectory(path.dirname(filePath));
  }

  return {
    writeObject,
    writeStream: writeObject,
    readObject: key => readFile(path.join(rootDirectory, key)),
    async openObject(key) {
      const handle = await open(path.join(rootDirectory, key));
      return handle.createReadStream();
    },
    async deleteObject(key) {
      const filePath = path.join(rootDirectory, key);
      await rm(filePath + TEMPORARY_SUFFIX, { force: true });
      await rm(filePath, { force: true });
    },
  };
}
