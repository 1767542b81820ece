import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { connectDatabase } from '../../src/database/connection.js';
import { systemClock } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { readFeed } from '../client.js';
import { openAuthenticatedSocket } from '../instances.js';
import { sendStopWorkRequest } from '../stopWork.js';
import { waitUntil } from '../waitUntil.js';
import { createBusySite, startCheckInBurst } from './checkInBurst.js';
import { startPostgresCluster } from './postgresCluster.js';
import { findFreePorts, LOOPBACK_ADDRESS, usePrograms } from './programs.js';

const WORKER_COUNT = 1000;
const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');
const TSX_PATH = createRequire(import.meta.url).resolve('tsx');

const { directory, startProgram } = usePrograms();
const sms = { urls: [], isAnswering: true, heldResponses: [] };
const smsServer = createServer((request, response) => {
  sms.urls.push(request.url);
  if (sms.isAnswering) {
    response.writeHead(202).end('0: Accepted for delivery');
  } else {
    sms.heldResponses.push(response);
  }
});
let cluster, database, port, program;

async function startServerProcess() {
  program = await startProgram(process.execPath, ['--import', TSX_PATH, MAIN_PATH], {
    DATABASE_URL: cluster.databaseUrl,
    PORT: String(port),
    FILE_DIRECTORY: path.join(directory, 'files'),
    KANNEL_URL: `http://${LOOPBACK_ADDRESS}:${smsServer.address().port}`,
    KANNEL_USERNAME: 'musahi',
    KANNEL_PASSWORD: 'test-secret',
    SMS_SENDER: '0212345678',
  });
  await program.waitForOutput('Listening');
}

async function killAndStartServer() {
  await program.stop('SIGKILL');
  await startServerProcess();
}

async function restartPostgres(mode) {
  await cluster.stop(mode);
  await cluster.start();
}

const getUrl = () => `http://${LOOPBACK_ADDRESS}:${port}`;
const countSmsTo = ({ phone }) => sms.urls.filter(url => url.includes(phone.slice(-8))).length;

function createSiteWith(workerCount) {
  const changeAnnouncer = { announceChange() {} };
  return createBusySite({ database, clock: systemClock, changeAnnouncer }, getUrl(), workerCount);
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  await once(smsServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  [port] = await findFreePorts(1);
  await startServerProcess();
  database = await connectDatabase(cluster.databaseUrl, createLogger('silent'));
});

beforeEach(() => void (sms.isAnswering = true));

afterAll(async () => {
  await program.stop('SIGKILL');
  smsServer.close();
  await database.$client.end();
  await cluster.destroy();
});

describe.each([
  ['SIGKILL of the server', killAndStartServer],
  ['a restart of PostgreSQL', () => restartPostgres('fast')],
  ['a crash of PostgreSQL', () => restartPostgres('immediate')],
])('after %s during 1,000 check-ins', (_name, causeFailure) => {
  let site, burst, records;

  beforeAll(async () => {
    site = await createSiteWith(WORKER_COUNT);
    burst = await startCheckInBurst(site);
    await waitUntil(() => expect(burst.responses.length).toBeGreaterThan(WORKER_COUNT / 10));
    await causeFailure();
    await burst.completion;
    ({ records } = await readFeed(site.admin));
  });

  it('accepts every check-in on a retry', () => {
    expect(burst.failedAttemptCount).toBeGreaterThan(0);
    expect(burst.responses.map(response => response.status)).toEqual(Array(WORKER_COUNT).fill(201));
  });

  it('holds exactly the acknowledged records', () => {
    const listKeys = items => items.map(({ id, version }) => `${id} ${version}`).sort();

    expect(listKeys(records.attendance)).toEqual(listKeys(burst.responses.map(({ body }) => body)));
  });

  it('holds one flag and one alert per abnormal answer', () => {
    expect(records.healthFlag).toHaveLength(WORKER_COUNT / 10);
    expect(records.alert).toHaveLength(WORKER_COUNT / 10);
  });

  it('delivers socket messages again', async () => {
    const socket = await openAuthenticatedSocket({ url: getUrl() }, site.admin.token);

    await waitUntil(async () => {
      await sendStopWorkRequest(site.workers[1], { occurredAt: new Date() });
      expect(socket.messages.map(message => message.type)).toContain('alert');
    });
  });

  it('runs jobs again', async () => {
    const { admin, workers } = await createSiteWith(1);

    await sendStopWorkRequest(workers[0], { occurredAt: new Date() });

    await waitUntil(() => expect(countSmsTo(admin)).toBe(1));
  });
});

it('sends an SMS again whose job was running at SIGKILL', async () => {
  const { admin, workers } = await createSiteWith(1);
  sms.isAnswering = false;
  await sendStopWorkRequest(workers[0], { occurredAt: new Date() });
  await waitUntil(() => expect(countSmsTo(admin)).toBe(1));

  await program.stop('SIGKILL');
  sms.isAnswering = true;
  // Stands for the minute after which a job's lock counts as abandoned.
  await database.$client.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
  );
  await startServerProcess();

  await waitUntil(() => expect(countSmsTo(admin)).toBe(2));
});

it('keeps running jobs after one fails while PostgreSQL is down', async () => {
  const [interruptedSite, laterSite] = [await createSiteWith(1), await createSiteWith(1)];
  sms.isAnswering = false;
  await sendStopWorkRequest(interruptedSite.workers[0], { occurredAt: new Date() });
  await waitUntil(() => expect(countSmsTo(interruptedSite.admin)).toBe(1));
  await cluster.stop('immediate');

  sms.isAnswering = true;
  sms.heldResponses.splice(0).forEach(response => response.destroy());
  await program.waitForOutput('Job failed');
  await cluster.start();
  await sendStopWorkRequest(laterSite.workers[0], { occurredAt: new Date() });

  await waitUntil(() => expect(countSmsTo(laterSite.admin)).toBe(1));
});
