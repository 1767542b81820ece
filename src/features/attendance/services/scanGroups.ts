import { groupBy, sortBy } from '../../../shared/utils/collections';
import type { RefusedScan } from './types';

export interface ScanGroup extends Pick<RefusedScan, 'userId' | 'workerName' | 'date'> {
  /** Oldest first, so that a check-in is accepted before its check-out. */
  scans: RefusedScan[];
}

/** The open scans by worker and date, newest date first. */
export function groupOpenScans(refusedScans: readonly RefusedScan[]): ScanGroup[] {
  const openScans = sortBy(
    refusedScans.filter(scan => scan.status === 'open'),
    scan => Date.parse(scan.correctedAt),
  );
  const groups = [...groupBy(openScans, scan => `${scan.userId} ${scan.date}`).values()].flatMap(
    scans =>
      scans
        .slice(0, 1)
        .map(({ userId, workerName, date }) => ({ userId, workerName, date, scans })),
  );
  return sortBy(groups, group => group.date, 'desc');
}
