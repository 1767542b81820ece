import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import type { Dependencies } from '../../dependencies.js';
import type { Job } from '../../jobs/job.js';
import { sites } from '../sites/tables.js';
import { claimNextExport, LEASE_MS, renewLease, updateAttempt, type Attempt } from './attempts.js';
import { FILE_FORMATS } from './fileFormats.js';
import { storeChunks } from './storeChunks.js';

/** Counts crashes only, so that an export which crashes the server does not do so forever. */
const MAX_ATTEMPT_COUNT = 3;

/** The server instances that are running an export. One at a time bounds memory and job slots. */
const busyInstances = new WeakSet<Dependencies>();

class AttemptCancelledError extends Error {}

/** Returns the file's size in bytes. */
async function writeExportFile(
  dependencies: Dependencies,
  attempt: Attempt,
  shutdownSignal: AbortSignal,
): Promise<number> {
  const { database, fileStorage } = dependencies;
  const { siteName } = getFirstRow(
    await database.select({ siteName: sites.name }).from(sites).where(eq(sites.id, attempt.siteId)),
  );
  let reportedPercentage = 0;

  async function reportProgress(fraction: number): Promise<void> {
    shutdownSignal.throwIfAborted();
    const progressPercentage = Math.floor(fraction * 100);
    if (progressPercentage > reportedPercentage) {
      reportedPercentage = progressPercentage;
      if (!(await updateAttempt(dependencies, attempt, { progressPercentage }))) {
        throw new AttemptCancelledError();
      }
    }
  }

  const context = { dependencies, request: attempt, siteName, reportProgress };
  const chunks = FILE_FORMATS[attempt.format].generateChunks(context);
  return storeChunks(fileStorage, attempt.storageKey, chunks);
}

async function runAttempt(
  dependencies: Dependencies,
  attempt: Attempt,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { logger, fileStorage } = dependencies;
  const leaseTimer = setInterval(() => {
    renewLease(dependencies, attempt).catch((error: unknown) =>
      logger.warn({ error, exportId: attempt.id }, 'Export lease was not renewed'),
    );
  }, LEASE_MS / 4);
  try {
    const byteCount = await writeExportFile(dependencies, attempt, shutdownSignal);
    const result = { status: 'ready', progressPercentage: 100, byteCount } as const;
    if (!(await updateAttempt(dependencies, attempt, result))) {
      await fileStorage.deleteObject(attempt.storageKey);
    }
  } catch (error) {
    if (shutdownSignal.aborted) {
      const attemptCount = attempt.attemptCount - 1;
      await updateAttempt(dependencies, attempt, { status: 'queued', attemptCount });
    } else if (!(error instanceof AttemptCancelledError)) {
      logger.error({ error, exportId: attempt.id }, 'Export failed');
      await updateAttempt(dependencies, attempt, { status: 'failed' });
    }
  } finally {
    clearInterval(leaseTimer);
  }
}

/**
 * Runs the queued exports of all sites. The schedule restarts an export that was interrupted.
 */
export const exportJob: Job = {
  name: 'runQueuedExports',
  schedule: '* * * * *',
  async run(dependencies, _payload, shutdownSignal) {
    if (busyInstances.has(dependencies)) {
      return;
    }
    busyInstances.add(dependencies);
    try {
      while (!shutdownSignal.aborted) {
        const attempt = await claimNextExport(dependencies);
        if (!attempt) {
          return;
        }
        await (attempt.attemptCount > MAX_ATTEMPT_COUNT
          ? updateAttempt(dependencies, attempt, { status: 'failed' })
          : runAttempt(dependencies, attempt, shutdownSignal));
      }
    } finally {
      busyInstances.delete(dependencies);
    }
  },
};
