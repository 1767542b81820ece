export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea has no daylight saving time, so every site uses one fixed offset. */
const SITE_UTC_OFFSET_MS = 9 * HOUR_MS;

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}

/** Returns `YYYY-MM-DD` in the site's zone. */
export function getSiteDate(instant: Date): string {
  return addMilliseconds(instant, SITE_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns `HH:mm` in the site's zone. */
export function getSiteTime(instant: Date): string {
  return addMilliseconds(instant, SITE_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the instant of `time` (`HH:mm`) on `date` (`YYYY-MM-DD`) in the site's zone. */
export function getSiteInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function addDays(date: string, dayCount: number): string {
  return getSiteDate(addMilliseconds(getSiteInstant(date), dayCount * DAY_MS));
}
