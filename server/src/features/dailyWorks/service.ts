import { eq } from 'drizzle-orm';
import { getSqlState } from '../../database/sqlState.js';
import { duplicateId, ProblemError, staleVersion } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToEveryMember, recordDeletion, type SiteWrite } from '../../records/siteWrite.js';
import { getWorkPlanTitles } from '../webDocuments/index.js';
import { workHasTbmLog, workPlanUnavailable } from './problems.js';
import { getDailyWork } from './queries.js';
import { dailyWorkType, type CreateDailyWorkInput, type UpdateDailyWorkInput } from './schemas.js';
import { dailyWorks } from './tables.js';

/** `on delete restrict` raises 23503 before PostgreSQL 18, and 23001 from that version on. */
const REFERENCED_ROW_SQLSTATES = ['23503', '23001'];

async function getWorkPlanTitle(
  { transaction, siteId }: SiteWrite,
  workPlanId: string,
  date: string,
): Promise<string> {
  const title = (await getWorkPlanTitles(transaction, siteId, date)).get(workPlanId);
  if (!title) {
    throw new ProblemError(workPlanUnavailable);
  }
  return title;
}

export async function createDailyWork(
  write: SiteWrite,
  input: CreateDailyWorkInput,
): Promise<void> {
  const workPlanTitle = await getWorkPlanTitle(write, input.workPlanId, input.date);
  const { rowCount } = await write.transaction
    .insert(dailyWorks)
    .values({ ...input, workPlanTitle, version: write.version, createdAt: write.now })
    .onConflictDoNothing();
  if (!rowCount) {
    throw new ProblemError(duplicateId);
  }
  announceToEveryMember(write);
}

/** A work keeps its plan through an edit even when the web system has deleted that plan. */
export async function updateDailyWork(
  write: MemberWrite,
  id: string,
  { version, ...fields }: UpdateDailyWorkInput,
): Promise<void> {
  const work = await getDailyWork(write.transaction, write.siteId, id);
  if (work.version !== version) {
    throw new ProblemError(staleVersion);
  }
  const workPlanTitle =
    fields.workPlanId === work.workPlanId
      ? work.workPlanTitle
      : await getWorkPlanTitle(write, fields.workPlanId, work.date);
  await write.transaction
    .update(dailyWorks)
    .set({ ...fields, workPlanTitle, version: write.version })
    .where(eq(dailyWorks.id, id));
  write.auditDetails = { previous: work };
  announceToEveryMember(write);
}

function isReferencedRowError(error: unknown): boolean {
  return REFERENCED_ROW_SQLSTATES.includes(getSqlState(error) ?? '');
}

/** The foreign key of a TBM log that is in signing or locked restricts the deletion. */
export async function deleteDailyWork(write: MemberWrite, id: string): Promise<void> {
  write.auditDetails = { previous: await getDailyWork(write.transaction, write.siteId, id) };
  try {
    await write.transaction.delete(dailyWorks).where(eq(dailyWorks.id, id));
  } catch (error) {
    throw isReferencedRowError(error) ? new ProblemError(workHasTbmLog) : error;
  }
  await recordDeletion(write, dailyWorkType, id);
}
