import { groupBy, sortBy } from '../../../shared/utils/collections';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import type { RefusedScan } from './types';

/** A later scan can be a separate event, which needs its own decision. */
const MAX_REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

/** A scan followed by its repeats. They are shown and decided together. */
export type ScanSeries = [RefusedScan, ...RefusedScan[]];

export interface ScanGroup extends Pick<RefusedScan, 'userId' | 'workerName' | 'date'> {
  /** Oldest first. */
  scans: RefusedScan[];
}

function isRepeatOf(first: RefusedScan, scan: RefusedScan): boolean {
  return (
    scan.direction === first.direction &&
    scan.reason === first.reason &&
    scan.status === first.status &&
    Date.parse(scan.correctedAt) - Date.parse(first.correctedAt) <= MAX_REPEAT_INTERVAL_MS
  );
}

/** Groups one worker's scans, oldest first, so that a check-in is decided before its check-out. */
export function listScanSeries(scans: readonly RefusedScan[]): ScanSeries[] {
  const allSeries: ScanSeries[] = [];
  for (const scan of sortBy(scans, ({ correctedAt }) => Date.parse(correctedAt))) {
    const lastSeries = allSeries.at(-1);
    if (lastSeries && isRepeatOf(lastSeries[0], scan)) {
      lastSeries.push(scan);
    } else {
      allSeries.push([scan]);
    }
  }
  return allSeries;
}

/** The open scans by worker and date, newest date first. */
export function groupOpenScans(scans: readonly RefusedScan[]): ScanGroup[] {
  const openScans = sortBy(
    scans.filter(scan => scan.status === 'open'),
    scan => Date.parse(scan.correctedAt),
  );
  const groups = [...groupBy(openScans, scan => `${scan.userId} ${scan.date}`).values()].flatMap(
    group =>
      group
        .slice(0, 1)
        .map(({ userId, workerName, date }) => ({ userId, workerName, date, scans: group })),
  );
  return sortBy(groups, group => group.date, 'desc');
}
