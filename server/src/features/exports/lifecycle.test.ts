import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { readAuditLog } from '../../../test/accounts.js';
import { TODAY } from '../../../test/attendance.js';
import { readFeed, readRecords } from '../../../test/client.js';
import {
  createExportLink,
  postExport,
  queueExport,
  readExport,
  runExport,
} from '../../../test/exports.js';
import { useTestServer } from '../../../test/testServer.js';
import { DAY_MS, HOUR_MS } from '../../utils/siteTime.js';
import { cleanupJob as fileCleanupJob } from '../files/cleanupJob.js';
import { claimNextExport, LEASE_MS, updateAttempt } from './attempts.js';
import { exportJob } from './exportJob.js';
import { cleanupJob } from './service.js';
import { recordExports } from './tables.js';

const server = useTestServer();

/** Drops the exports of earlier tests, because the job serves every site. */
async function createSite() {
  await server.database.delete(recordExports);
  server.fileStorage.objects.clear();
  return server.createSite();
}

function runJob(job, signal = new AbortController().signal) {
  return job.run(server.dependencies, undefined, signal);
}

/** Calls `callback` when the next export is about to be stored. */
function interceptStorage(callback) {
  const writeStream = server.fileStorage.writeStream.bind(server.fileStorage);
  vi.spyOn(server.fileStorage, 'writeStream').mockImplementationOnce(async (...args) => {
    await callback();
    await writeStream(...args);
  });
}

describe('request', () => {
  it('accepts a range of 31 days', async () => {
    const { admin } = await createSite();

    await postExport(admin, { firstDate: '2099-12-12' }).expect(201);
  });

  it.each([
    ['of 32 days', { firstDate: '2099-12-11' }],
    ['that ends before it starts', { lastDate: '2100-01-10' }],
    ['that ends after today', { lastDate: '2100-01-12' }],
  ])('refuses a range %s', async (_name, fields) => {
    const { admin } = await createSite();

    const { body } = await postExport(admin, fields).expect(422);

    expect(body.code).toBe('invalid_export_range');
  });

  it('refuses a sixth unfinished export', async () => {
    const { admin } = await createSite();
    await Promise.all(Array.from({ length: 5 }, () => queueExport(admin)));

    const { body } = await postExport(admin).expect(409);

    expect(body.code).toBe('too_many_exports');
  });

  it("refuses the id of another site's export", async () => {
    const { id } = await queueExport((await createSite()).admin);

    await postExport((await server.createSite()).admin, { id }).expect(409);
  });

  it("keeps exports out of a worker's feed", async () => {
    const { admin, worker } = await createSite();

    await runExport(server, admin);

    expect(await readRecords(worker, 'recordExport')).toEqual([]);
  });

  it('records the request and each link in the audit log', async () => {
    const { siteId, admin } = await createSite();

    const record = await runExport(server, admin, { includesHealthNotes: true });
    await createExportLink(admin, record);

    const entry = { actorId: admin.userId, recordId: record.id };
    const details = {
      format: 'xlsx',
      firstDate: TODAY,
      lastDate: TODAY,
      includesHealthNotes: true,
    };
    expect((await readAuditLog(server, siteId)).slice(-2)).toMatchObject([
      { ...entry, action: 'createExport', details },
      { ...entry, action: 'createExportLink' },
    ]);
  });
});

describe('job', () => {
  it('alerts only the requester when the file is ready', async () => {
    const { siteId, admin } = await createSite();
    const otherAdmin = await server.addMember(siteId, { role: 'admin' });

    const record = await runExport(server, admin);

    expect(record).toMatchObject({ status: 'ready', progressPercentage: 100 });
    expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual(['exportReady']);
    expect(server.pushGateway.getAlertKindsTo(otherAdmin.userId)).toEqual([]);
  });

  it('reports progress through the change feed', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    const { cursor } = await readFeed(admin);
    let feed;
    interceptStorage(async () => (feed = await readFeed(admin, cursor)));

    await server.runJobs();

    expect(feed.records.recordExport).toMatchObject([
      { id, status: 'running', progressPercentage: 60 },
    ]);
  });

  it('fails with an alert when the file cannot be stored', async () => {
    const { admin } = await createSite();
    interceptStorage(() => Promise.reject(new Error('Disk is full')));

    const record = await runExport(server, admin);

    expect(record.status).toBe('failed');
    expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual(['exportFailed']);
  });

  it('leaves an export to the instance that holds its lease', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    await claimNextExport(server.dependencies);

    await runJob(exportJob);

    expect((await readExport(admin, id)).status).toBe('running');
  });

  it('restarts the export of a crashed instance when its lease expires', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    await claimNextExport(server.dependencies);
    server.clock.advanceTime(LEASE_MS);

    await runJob(exportJob);

    expect((await readExport(admin, id)).status).toBe('ready');
  });

  it('ignores an attempt that another has replaced', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    const staleAttempt = await claimNextExport(server.dependencies);
    server.clock.advanceTime(LEASE_MS);
    await runJob(exportJob);

    await updateAttempt(server.dependencies, staleAttempt, { status: 'failed' });

    expect((await readExport(admin, id)).status).toBe('ready');
  });

  it('fails an export after three crashes', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    for (let crashCount = 0; crashCount < 3; crashCount += 1) {
      await claimNextExport(server.dependencies);
      server.clock.advanceTime(LEASE_MS);
    }

    await runJob(exportJob);

    expect((await readExport(admin, id)).status).toBe('failed');
  });

  it('queues a running export again when the server stops', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    const shutdown = new AbortController();

    const job = runJob(exportJob, shutdown.signal);
    shutdown.abort();
    await job;

    const [row] = await server.database
      .select()
      .from(recordExports)
      .where(eq(recordExports.id, id));
    expect(row).toMatchObject({ status: 'queued', attemptCount: 0 });
  });

  it('keeps no file of an export that is deleted while it runs', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);
    interceptStorage(() => admin.delete(`/exports/${id}`).expect(204));

    await runJob(exportJob);

    expect(server.fileStorage.objects.size).toBe(0);
    expect(server.pushGateway.getAlertKindsTo(admin.userId)).toEqual([]);
  });
});

describe('file', () => {
  it('has no link before it is ready', async () => {
    const { admin } = await createSite();
    const { id } = await queueExport(admin);

    const { body } = await admin.post(`/exports/${id}/links`).expect(409);

    expect(body.code).toBe('export_not_ready');
  });

  it('remains after the cleanup of an expired link', async () => {
    const { admin } = await createSite();
    const record = await runExport(server, admin);
    await createExportLink(admin, record);
    server.clock.advanceTime(HOUR_MS);

    await runJob(fileCleanupJob);
    await server.runJobs();

    await server.anonymous.get(await createExportLink(admin, record)).expect(200);
  });

  it('ends its links when the export is deleted', async () => {
    const { admin } = await createSite();
    const record = await runExport(server, admin);
    const path = await createExportLink(admin, record);

    await admin.delete(`/exports/${record.id}`).expect(204);

    await server.anonymous.get(path).expect(410);
  });

  it.each([
    ['is kept until the seventh day', 7 * DAY_MS - 1, 1],
    ['is deleted after 7 days', 7 * DAY_MS, 0],
  ])('%s', async (_name, ageMs, expectedCount) => {
    const { admin } = await createSite();
    await runExport(server, admin);
    server.clock.advanceTime(ageMs);

    await runJob(cleanupJob);
    await server.runJobs();

    expect(server.fileStorage.objects.size).toBe(expectedCount);
    expect(await readRecords(admin, 'recordExport')).toHaveLength(expectedCount);
  });
});
