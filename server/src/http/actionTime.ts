import { DAY_MS, getSiteDate, MINUTE_MS } from '../utils/siteTime.js';
import { correctDeviceTime, type MemberWrite } from './writeRoute.js';

export const MAX_PLAUSIBLE_AGE_MS = 365 * DAY_MS;
/** A corrected time includes its request's latency, so two close actions can swap their order. */
export const ACTION_ORDER_TOLERANCE_MS = MINUTE_MS;

/** Returns the time of a queued action on the server's clock, never in the future. */
export function getActionTime(write: MemberWrite, deviceInstant: string): Date {
  const correctedTime = correctDeviceTime(write, deviceInstant);
  return correctedTime < write.now ? correctedTime : write.now;
}

/**
 * Returns the site date of a queued action. A phone whose clock had been reset reports a time
 * years ago; that action gets the receipt date, because no list would show it otherwise.
 */
export function getActionDate(write: MemberWrite, deviceInstant: string): string {
  const actionTime = getActionTime(write, deviceInstant);
  const isPlausible = write.now.getTime() - actionTime.getTime() <= MAX_PLAUSIBLE_AGE_MS;
  return getSiteDate(isPlausible ? actionTime : write.now);
}
