import { addDays, getSiteDate } from '../utils/siteTime.js';

export const SNAPSHOT_DAY_COUNT = 7;

/** Returns the earliest site date that a first sync at `now` covers. */
export function getSnapshotFirstDate(now: Date): string {
  return addDays(getSiteDate(now), 1 - SNAPSHOT_DAY_COUNT);
}
