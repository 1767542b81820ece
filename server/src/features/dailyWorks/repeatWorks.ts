import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { announceToEveryMember, type SiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds } from '../../utils/siteTime.js';
import { getWorkPlanTitles } from '../webDocuments/index.js';
import { listDailyWorks, type DailyWorkRow } from './queries.js';
import type { RepeatResult } from './schemas.js';
import { dailyWorks } from './tables.js';

function getWorkKey({ workType, detailType, location, workPlanId }: DailyWorkRow): string {
  return JSON.stringify([workType, detailType, location, workPlanId]);
}

/**
 * Copies the works of the latest earlier date that has any to `date`. It omits a work that `date`
 * has already, so repeating the call adds nothing.
 */
export async function repeatPreviousWorks(write: SiteWrite, date: string): Promise<RepeatResult> {
  const { transaction, siteId, version, now } = write;
  const previousDate = sql`(
    select max(${dailyWorks.date}) from ${dailyWorks}
    where ${dailyWorks.siteId} = ${siteId} and ${dailyWorks.date} < ${date})`;
  const previousWorks = await listDailyWorks(transaction, siteId, previousDate);
  const existingKeys = new Set((await listDailyWorks(transaction, siteId, date)).map(getWorkKey));
  const planTitles = await getWorkPlanTitles(transaction, siteId, date);

  const missingWorks = previousWorks.filter(work => !existingKeys.has(getWorkKey(work)));
  const copies = missingWorks.flatMap((work, index) => {
    const workPlanTitle = planTitles.get(work.workPlanId);
    // Distinct instants preserve the order of the previous day.
    const createdAt = addMilliseconds(now, index);
    return workPlanTitle
      ? [{ ...work, id: randomUUID(), date, workPlanTitle, version, createdAt }]
      : [];
  });
  if (copies.length > 0) {
    await transaction.insert(dailyWorks).values(copies);
    announceToEveryMember(write);
  }
  return {
    items: copies.map(copy => ({ ...copy, createdAt: copy.createdAt.toISOString() })),
    skippedCount: missingWorks.length - copies.length,
  };
}
