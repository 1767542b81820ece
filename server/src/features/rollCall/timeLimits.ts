import { HOUR_MS, MINUTE_MS } from '../../utils/siteTime.js';
import type { RollCallRow } from './tables.js';

export const MAX_ACTION_AGE_MS = 15 * MINUTE_MS;
const MAX_ALARM_AGE_MS = 2 * HOUR_MS;

export function isStale(actionTime: Date, referenceTime: Date): boolean {
  return referenceTime.getTime() - actionTime.getTime() > MAX_ACTION_AGE_MS;
}

export function getLatestAlarmTime(rollCall: RollCallRow): Date {
  return rollCall.workersAlertedAt ?? rollCall.startedAt;
}

/** True for a roll call that was left open, so that a start at `startTime` is another event. */
export function isAlarmExpired(rollCall: RollCallRow, startTime: Date): boolean {
  return startTime.getTime() - getLatestAlarmTime(rollCall).getTime() > MAX_ALARM_AGE_MS;
}
