import { execSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createClient } from '../client.js';
import { findFreePorts, LOOPBACK_ADDRESS, usePrograms } from './programs.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');
const UNDEPLOYED_NAMES = ['.data', '.env', 'dev', 'node_modules', 'scripts', 'src', 'test'];
const DEV_DATA_PATTERN = /\b123456\b|010-?0000-?\d{4}|WRK\d{3}|dev-integration-key|['"]\/dev\//;

const { directory, startProgram } = usePrograms();
let databaseUrl;

async function startProductionServer() {
  const [port, kannelPort] = await findFreePorts(2);
  const program = await startProgram(process.execPath, ['dist/main.js'], {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    FILE_DIRECTORY: path.join(directory, 'files'),
    KANNEL_URL: `http://${LOOPBACK_ADDRESS}:${kannelPort}`,
    KANNEL_USERNAME: 'musahi',
    KANNEL_PASSWORD: 'test-secret',
    SMS_SENDER: '0212345678',
  });
  await program.waitForOutput('Listening');
  return { program, client: createClient(`http://${LOOPBACK_ADDRESS}:${port}`) };
}

beforeAll(async () => {
  execSync('npm run build', { cwd: SERVER_DIRECTORY });
  cpSync(SERVER_DIRECTORY, directory, {
    recursive: true,
    filter: source => !UNDEPLOYED_NAMES.includes(path.relative(SERVER_DIRECTORY, source)),
  });
  execSync('npm ci --omit=dev --prefer-offline --no-audit --no-fund', { cwd: directory });
  databaseUrl = await createTemporaryDatabase();
});

afterAll(() => dropDatabase(databaseUrl));

it('contains no dev data and no tests', () => {
  const filePaths = readdirSync(path.join(directory, 'dist'), { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => path.join(directory, 'dist', name));

  const offendingPaths = filePaths.filter(
    filePath =>
      filePath.endsWith('.test.js') || DEV_DATA_PATTERN.test(readFileSync(filePath, 'utf8')),
  );

  expect(filePaths).toContain(path.join(directory, 'dist/main.js'));
  expect(offendingPaths).toEqual([]);
});

it('starts with production dependencies only', async () => {
  const { client } = await startProductionServer();

  expect((await client.get('/health')).status).toBe(200);
});

it('does not accept the dev verification code', async () => {
  const { client } = await startProductionServer();
  const phone = '010-0000-0001';
  await client.post('/auth/code', { phone });

  const response = await client.post('/auth/verify', { phone, code: '123456' });

  expect(response.status).toBe(400);
});

it('exits with status 0 on SIGTERM', async () => {
  const { program } = await startProductionServer();

  expect(await program.stop('SIGTERM')).toBe(0);
});

it('exits with status 1 and names a missing variable', async () => {
  const program = await startProgram('npm', ['start']);

  expect(await program.exitCode).toBe(1);
  expect(program.output).toContain('DATABASE_URL is required\n');
});

it('runs the CLI with production dependencies only', async () => {
  const program = await startProgram('npm', ['run', 'cli', 'finish-restore'], {
    DATABASE_URL: databaseUrl,
  });

  expect(await program.exitCode).toBe(0);
});
