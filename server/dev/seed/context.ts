import type { Dependencies } from '../../src/dependencies.js';
import { addDays, getSiteDate, getSiteInstant } from '../../src/utils/siteTime.js';
import type { InsertedMember } from '../factories.js';

export interface SeedSite {
  siteId: string;
  admin: InsertedMember;
  workers: InsertedMember[];
}

export interface SeedContext {
  dependencies: Dependencies;
  /** Gets a believable day and past week. Its first worker has not checked in today. */
  busySite: SeedSite;
  /** Has members and lists only. */
  emptySite: SeedSite;
}

const LATEST_SEEDED_TIME_TODAY = '09:00';

/**
 * Returns `time` (`HH:mm`) on the date `daysAgo` before today. Today's times must not be after
 * 09:00; before that hour they are scaled towards midnight, so that none is in the future.
 */
export function getSeedInstant({ dependencies }: SeedContext, daysAgo: number, time: string): Date {
  const now = dependencies.clock.now();
  const date = addDays(getSiteDate(now), -daysAgo);
  const midnight = getSiteInstant(date).getTime();
  const latest = getSiteInstant(date, LATEST_SEEDED_TIME_TODAY).getTime();
  const scale = daysAgo === 0 ? Math.min(1, (now.getTime() - midnight) / (latest - midnight)) : 1;
  return new Date(midnight + (getSiteInstant(date, time).getTime() - midnight) * scale);
}
