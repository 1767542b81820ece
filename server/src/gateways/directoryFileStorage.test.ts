import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { testFileStorageContract } from '../../test/fileStorageContract.js';
import { createDirectoryFileStorage } from './directoryFileStorage.js';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'musahi-files-'));

afterAll(() => rmSync(rootDirectory, { recursive: true }));

testFileStorageContract(() => createDirectoryFileStorage(rootDirectory));
