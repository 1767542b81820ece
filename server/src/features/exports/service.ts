import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { duplicateId, notFound, ProblemError } from '../../http/problem.js';
import type { Callers } from '../../http/route.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { enqueueJobs, type Job } from '../../jobs/job.js';
import {
  recordAudit,
  recordDeletions,
  runSiteWrite,
  type SiteWrite,
} from '../../records/siteWrite.js';
import { addDays, addMilliseconds, DAY_MS, getSiteDate } from '../../utils/siteTime.js';
import { createObjectLink, deleteLinkedObjects, type DownloadLink } from '../files/index.js';
import { listMemberUserIds } from '../members/index.js';
import { exportJob } from './exportJob.js';
import { FILE_FORMATS, getExportTitle } from './fileFormats.js';
import { exportNotReady, invalidExportRange, tooManyExports } from './problems.js';
import { recordExportType, type CreateExportInput } from './schemas.js';
import { recordExports } from './tables.js';

const MAX_DAY_COUNT = 31;
const MAX_UNFINISHED_COUNT = 5;
const RETENTION_MS = 7 * DAY_MS;

export async function createExport(write: MemberWrite, input: CreateExportInput): Promise<void> {
  const { transaction, siteId, version, now, actor } = write;
  const { id, format, firstDate, lastDate, includesHealthNotes } = input;
  const isTooLong = lastDate >= addDays(firstDate, MAX_DAY_COUNT);
  if (lastDate < firstDate || lastDate > getSiteDate(now) || isTooLong) {
    throw new ProblemError(invalidExportRange);
  }
  const unfinishedCount = await transaction.$count(
    recordExports,
    and(eq(recordExports.siteId, siteId), inArray(recordExports.status, ['queued', 'running'])),
  );
  if (unfinishedCount >= MAX_UNFINISHED_COUNT) {
    throw new ProblemError(tooManyExports);
  }
  const options = { format, firstDate, lastDate, includesHealthNotes };
  const { rowCount } = await transaction
    .insert(recordExports)
    .values({
      ...options,
      id,
      siteId,
      version,
      requesterId: actor.userId,
      requesterName: actor.name,
      createdAt: now,
      expiresAt: addMilliseconds(now, RETENTION_MS),
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ProblemError(duplicateId);
  }
  await enqueueJobs(transaction, exportJob, [{}]);
  write.auditDetails = options;
}

/** Also cancels a running export, whose next update finds no row. */
export async function deleteExports(write: SiteWrite, filter: SQL): Promise<void> {
  const { transaction, siteId } = write;
  const rows = await transaction
    .delete(recordExports)
    .where(and(eq(recordExports.siteId, siteId), filter))
    .returning();
  const userIds = await listMemberUserIds(transaction, siteId, 'admin');
  await deleteLinkedObjects(transaction, rows);
  await recordDeletions(
    write,
    rows.map(row => ({ type: recordExportType, recordId: row.id, userIds })),
  );
}

export async function createExportLink(
  dependencies: Dependencies,
  caller: Callers['member'],
  id: string,
): Promise<DownloadLink> {
  const download = await runSiteWrite(dependencies, caller.siteId, async write => {
    const [row] = await write.transaction
      .select()
      .from(recordExports)
      .where(eq(recordExports.id, id));
    if (!row) {
      throw new ProblemError(notFound);
    }
    if (row.status !== 'ready' || !row.storageKey) {
      throw new ProblemError(exportNotReady);
    }
    await recordAudit(write, { actorId: caller.userId, action: 'createExportLink', recordId: id });
    return {
      storageKey: row.storageKey,
      mime: FILE_FORMATS[row.format].mime,
      fileName: `${getExportTitle(row)}.${row.format}`,
    };
  });
  return createObjectLink(dependencies, caller, download);
}

export const cleanupJob: Job = {
  name: 'deleteExpiredExports',
  schedule: '23 * * * *',
  async run(dependencies) {
    const isExpired = lte(recordExports.expiresAt, dependencies.clock.now());
    const sites = await dependencies.database
      .selectDistinct({ siteId: recordExports.siteId })
      .from(recordExports)
      .where(isExpired);
    for (const { siteId } of sites) {
      await runSiteWrite(dependencies, siteId, write => deleteExports(write, isExpired));
    }
  },
};
