import type { RecordOf } from '../../../shared/api/types';
import { sortBy } from '../../../shared/utils/collections';

export type DailyWork = RecordOf<'dailyWork'>;

export interface RepeatOffer {
  date: string;
  workCount: number;
}

export function selectWorksOfDate(works: readonly DailyWork[], date: string): DailyWork[] {
  return sortBy(
    works.filter(work => work.date === date),
    work => Date.parse(work.createdAt),
  );
}

function getWorkKey({ workType, detailType, location, workPlanId }: DailyWork): string {
  return JSON.stringify([workType, detailType, location, workPlanId]);
}

/** Returns what repeating the previous work day adds to `today`, or undefined if nothing. */
export function findRepeatOffer(
  works: readonly DailyWork[],
  validPlanIds: string[],
  today: string,
): RepeatOffer | undefined {
  const earlierDates = works.map(work => work.date).filter(date => date < today);
  const date = earlierDates.sort().pop();
  const existingKeys = selectWorksOfDate(works, today).map(getWorkKey);
  const workCount = works.filter(
    work =>
      work.date === date &&
      validPlanIds.includes(work.workPlanId) &&
      !existingKeys.includes(getWorkKey(work)),
  ).length;
  return date && workCount > 0 ? { date, workCount } : undefined;
}
