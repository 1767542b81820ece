import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStorage } from './fileStorage.js';

export function createDirectoryFileStorage(rootDirectory: string): FileStorage {
  return {
    async writeObject(key, content) {
      const filePath = path.join(rootDirectory, key);
      // A crash must not leave a partial file under the final name.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
      await rename(temporaryPath, filePath);
    },
    async openObject(key) {
      const handle = await open(path.join(rootDirectory, key));
      return handle.createReadStream();
    },
    async deleteObject(key) {
      await rm(path.join(rootDirectory, key), { force: true });
    },
  };
}
