import { and, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { notFound, ProblemError, type Problem } from '../../http/problem.js';
import { dailyWorks } from './tables.js';

export type DailyWorkRow = typeof dailyWorks.$inferSelect;

/** Throws `problem` for an unknown `id` and for another site's work. */
export async function getDailyWork(
  database: Queryable,
  siteId: string,
  id: string,
  problem: Problem = notFound,
): Promise<DailyWorkRow> {
  const [row] = await database
    .select()
    .from(dailyWorks)
    .where(and(eq(dailyWorks.siteId, siteId), eq(dailyWorks.id, id)));
  if (!row) {
    throw new ProblemError(problem);
  }
  return row;
}

/** Returns the works of `date` in the order of their registration. */
export function listDailyWorks(
  database: Queryable,
  siteId: string,
  date: string | SQL,
): Promise<DailyWorkRow[]> {
  return database
    .select()
    .from(dailyWorks)
    .where(and(eq(dailyWorks.siteId, siteId), eq(dailyWorks.date, date)))
    .orderBy(dailyWorks.createdAt, dailyWorks.id);
}
