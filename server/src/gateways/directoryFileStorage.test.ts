import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, it } from 'vitest';
import { testFileStorageContract } from '../../test/fileStorageContract.js';
import { createDirectoryFileStorage } from './directoryFileStorage.js';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'musahi-files-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

testFileStorageContract(() => createDirectoryFileStorage(rootDirectory));

it('leaves no file when a write fails', async () => {
  const directory = mkdtempSync(path.join(rootDirectory, 'failed-'));
  const content = new Readable({ read: () => content.destroy(new Error('Read failed')) });

  const write = createDirectoryFileStorage(directory).writeStream('key', content, 1);

  await expect(write).rejects.toThrow('Read failed');
  expect(readdirSync(directory)).toEqual([]);
});

it('deletes the partial file of a write that a crash interrupted', async () => {
  const directory = mkdtempSync(path.join(rootDirectory, 'crashed-'));
  writeFileSync(path.join(directory, 'key.tmp'), 'partial');

  await createDirectoryFileStorage(directory).deleteObject('key');

  expect(readdirSync(directory)).toEqual([]);
});
