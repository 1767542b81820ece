import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import i18next from 'i18next';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { ko: '한국어', en: 'English', zh: '中文', vi: 'Tiếng Việt' };

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Types a translation file by the English one, so that a missing key fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

const DATE_LOCALES: Record<Language, Locale> = { ko, en: enUS, zh: zhCN, vi };

export function getLanguage(): Language {
  return i18next.language as Language;
}

export function getDateLocale(): Locale {
  return DATE_LOCALES[getLanguage()];
}

/** Returns the first supported language of the phone's `tags`, or English. */
export function matchLanguage(tags: string[]): Language {
  const codes = tags.map(tag => tag.split(/[-_]/)[0]?.toLowerCase());
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
