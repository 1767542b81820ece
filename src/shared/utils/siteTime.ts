import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';
import { getDateLocale } from '../i18n/languages';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every site is at +09:00. Arithmetic replaces `Intl`, whose time zones are unreliable on Hermes. */
const SITE_UTC_OFFSET_MS = 9 * HOUR_MS;

type Instant = Date | string;

function toSiteIsoText(instant: Instant): string {
  return new Date(new Date(instant).getTime() + SITE_UTC_OFFSET_MS).toISOString();
}

/** Returns `YYYY-MM-DD` in the site's zone. */
export function getSiteDate(instant: Instant): string {
  return toSiteIsoText(instant).slice(0, 10);
}

/** Returns the instant of `time` (`HH:mm`) on `date` in the site's zone. */
export function getSiteInstant(date: string, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function addDays(date: string, dayCount: number): string {
  return getSiteDate(new Date(getSiteInstant(date).getTime() + dayCount * DAY_MS));
}

/** Returns `HH:mm` in the site's zone. */
export function formatTime(instant: Instant): string {
  return toSiteIsoText(instant).slice(11, 16);
}

/** long: "Monday 11 January"; medium: "Mon 11 Jan"; short: "11 Jan"; withYear: "11 Jan 2027". */
export function formatDate(
  date: string,
  style: 'long' | 'medium' | 'short' | 'withYear' = 'medium',
): string {
  return format(parseISO(date), i18next.t(`datePatterns.${style}`), { locale: getDateLocale() });
}

function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

/** A date that the user chose: "Mon 11 Jan" in the year of `today`, otherwise "31 Dec 2026". */
export function formatChosenDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? 'medium' : 'withYear');
}

/** "Today 07:10" on `today`, "31 Dec 2026 07:10" in another year, otherwise "10 Jan 07:10". */
export function formatDateTime(instant: Instant, today?: string): string {
  const date = getSiteDate(instant);
  const style = today && !isSameYear(date, today) ? 'withYear' : 'short';
  return `${date === today ? i18next.t('today') : formatDate(date, style)} ${formatTime(instant)}`;
}

/** Returns `m:ss`. */
export function formatCountdown(durationMs: number): string {
  const seconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
