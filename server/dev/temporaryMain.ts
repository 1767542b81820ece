// The dev server on a database and a file directory that are deleted when it stops.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stopOnSignal } from '../src/server.js';
import { exitWithError } from '../src/startupError.js';
import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

async function main(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'musahi-files-'));
  const server = await startDevServer(databaseUrl, fileDirectory);
  stopOnSignal({
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(fileDirectory, { recursive: true });
    },
  });
  console.log(`API: ${server.url}`);
}

main().catch(exitWithError);
