import type { Schemas } from '../../../shared/api/types';
import { MINUTE_MS } from '../../../shared/utils/siteTime';

export const QR_WINDOW_MS = 5 * MINUTE_MS;
/** An online phone therefore always holds over 23 hours of codes. */
const REFRESH_AGE_MS = 30 * MINUTE_MS;

export type SiteCode = Schemas['QrPayloadList']['items'][number];

/** Checks the shape and the site. Only the server can check the HMAC and the window. */
export function isSitePayload(payload: string, siteId: string): boolean {
  return /^([^|]+)\|\d{1,12}\|[0-9a-f]{64}$/.exec(payload)?.[1] === siteId;
}

export function getRemainingMs(code: SiteCode, now: Date): number {
  return Date.parse(code.validFrom) + QR_WINDOW_MS - now.getTime();
}

export function findCurrentCode(codes: SiteCode[], now: Date): SiteCode | undefined {
  const code = codes.find(candidate => getRemainingMs(candidate, now) > 0);
  // The first code can start a moment after `now`, which lags the server by a response's latency.
  return code && getRemainingMs(code, now) <= QR_WINDOW_MS + MINUTE_MS ? code : undefined;
}

export function isRefreshDue([firstCode]: SiteCode[], now: Date): boolean {
  return !firstCode || Math.abs(now.getTime() - Date.parse(firstCode.validFrom)) > REFRESH_AGE_MS;
}
