import { fileURLToPath } from 'node:url';
import { stopOnSignal } from '../src/server.js';
import { exitWithError } from '../src/startupError.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './databases.js';
import { startDevServer } from './devServer.js';

const FILE_DIRECTORY = fileURLToPath(new URL('../.data/files', import.meta.url));

async function main(): Promise<void> {
  await createDatabaseIfMissing(devDatabaseUrl);
  const server = await startDevServer(devDatabaseUrl, FILE_DIRECTORY);
  stopOnSignal(server);
  console.log(`API: ${server.url}`);
}

main().catch(exitWithError);
