import { getSiteDate } from '../utils/siteTime';
import { isBeforeSnapshot } from './useServerTime';

/** The rule of the server's snapshot. The cache can also hold older records that were fetched. */
export function isOpenOrRecent(resolvedAt: string | null | undefined, today: string): boolean {
  return !resolvedAt || !isBeforeSnapshot(getSiteDate(resolvedAt), today);
}
