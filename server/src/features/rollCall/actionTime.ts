import { correctDeviceTime, type MemberWrite } from '../../http/writeRoute.js';
import { MINUTE_MS } from '../../utils/siteTime.js';

const MAX_ACTION_AGE_MS = 15 * MINUTE_MS;

/** Returns the time of a queued action on the server's clock, never in the future. */
export function getActionTime(write: MemberWrite, deviceInstant: string): Date {
  const correctedTime = correctDeviceTime(write, deviceInstant);
  return correctedTime < write.now ? correctedTime : write.now;
}

export function isStale(actionTime: Date, referenceTime: Date): boolean {
  return referenceTime.getTime() - actionTime.getTime() > MAX_ACTION_AGE_MS;
}
