import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { extractText } from 'unpdf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/database/connection.js';
import { systemClock } from '../../src/dependencies.js';
import { exportJob } from '../../src/features/exports/exportJob.js';
import { recordExports } from '../../src/features/exports/tables.js';
import { enqueueJobs } from '../../src/jobs/job.js';
import { createLogger } from '../../src/logger.js';
import { getSiteDate } from '../../src/utils/siteTime.js';
import { readRecords } from '../client.js';
import { createExportLink, queueExport, readExport } from '../exports.js';
import { sendStopWorkRequest } from '../stopWork.js';
import { waitUntil } from '../waitUntil.js';
import { createBusySite } from './checkInBurst.js';
import { findFreePorts, LOOPBACK_ADDRESS, usePrograms } from './programs.js';

/** One page each. They fill several parts, so that the export is still running at the signal. */
const RECORD_COUNT = 100;
const MAIN_PATH = path.join(import.meta.dirname, '../../src/main.ts');
const TSX_PATH = createRequire(import.meta.url).resolve('tsx');

const { directory, startProgram } = usePrograms();
const fileDirectory = path.join(directory, 'files');
let databaseUrl, database, url, port, closedPort, program;

async function startServerProcess() {
  program = await startProgram(process.execPath, ['--import', TSX_PATH, MAIN_PATH], {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    FILE_DIRECTORY: fileDirectory,
    KANNEL_URL: `http://${LOOPBACK_ADDRESS}:${closedPort}`,
    KANNEL_USERNAME: 'musahi',
    KANNEL_PASSWORD: 'test-secret',
    SMS_SENDER: '0212345678',
  });
  await program.waitForOutput('Listening');
}

/** The command line of a process that has ended is missing or empty. Requires Linux. */
function isPdfWorker(pid) {
  try {
    return readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes('pdfWorker.js');
  } catch {
    return false;
  }
}

function listPdfWorkerPids({ pid }) {
  return readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(isPdfWorker);
}

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  [port, closedPort] = await findFreePorts(2);
  url = `http://${LOOPBACK_ADDRESS}:${port}`;
  await startServerProcess();
  database = await connectDatabase(databaseUrl, createLogger('silent'));
});

afterAll(async () => {
  await program.stop('SIGKILL');
  await database.$client.end();
  await dropDatabase(databaseUrl);
});

describe('after SIGKILL of the server during a PDF export', () => {
  let admin, record, workerPids;

  beforeAll(async () => {
    const dependencies = { database, clock: systemClock, changeAnnouncer: { announceChange() {} } };
    const site = await createBusySite(dependencies, url, RECORD_COUNT);
    admin = site.admin;
    const occurredAt = new Date();
    await Promise.all(site.workers.map(worker => sendStopWorkRequest(worker, { occurredAt })));
    const date = getSiteDate(occurredAt);
    record = await queueExport(admin, { format: 'pdf', firstDate: date, lastDate: date });
    await waitUntil(async () => {
      const [row] = await database.select().from(recordExports);
      expect(row.progressPercentage).toBeGreaterThan(25);
    });
    workerPids = listPdfWorkerPids(program);

    // Not awaited: `stop` resolves only when the child process has closed the shared output too.
    void program.stop('SIGKILL');
  });

  it('ends the child process', async () => {
    expect(workerPids).toHaveLength(1);
    await waitUntil(() => expect(workerPids.filter(isPdfWorker)).toEqual([]));
  });

  describe('and a restart', () => {
    beforeAll(async () => {
      await program.exitCode;
      await startServerProcess();
      // Stands for the minute after which the lease expires and the job's schedule recurs.
      await database.update(recordExports).set({ leaseExpiresAt: new Date() });
      await enqueueJobs(database, exportJob, [{}]);
      await waitUntil(async () =>
        expect((await readExport(admin, record.id)).status).toBe('ready'),
      );
    });

    it('serves the whole PDF', async () => {
      const response = await fetch(url + (await createExportLink(admin, record)));

      const { totalPages } = await extractText(new Uint8Array(await buffer(response.body)));
      expect(totalPages).toBe(RECORD_COUNT + 2);
    });

    it('stores only the file of the second attempt', async () => {
      const [{ attemptCount, storageKey }] = await database.select().from(recordExports);

      expect(attemptCount).toBe(2);
      expect(readdirSync(path.join(fileDirectory, 'exports'))).toEqual([path.basename(storageKey)]);
    });

    it('alerts the requester once', async () => {
      const alerts = await readRecords(admin, 'alert');

      expect(alerts.filter(alert => alert.recordId === record.id)).toHaveLength(1);
    });
  });
});
