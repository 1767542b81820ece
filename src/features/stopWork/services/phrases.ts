import i18next from 'i18next';
import { LANGUAGES } from '../../../shared/i18n/languages';

export const PHRASE_KEYS = ['fall', 'collapse', 'electricity', 'fire', 'machinery'] as const;

const SEPARATOR = ', ';

function splitDescription(description: string): string[] {
  return description.trim().split(SEPARATOR).filter(Boolean);
}

export function hasPhrase(description: string, phrase: string): boolean {
  return splitDescription(description).includes(phrase);
}

/** Appends `phrase` or removes it, and keeps the typed text. */
export function togglePhrase(description: string, phrase: string): string {
  const parts = splitDescription(description);
  const toggledParts = parts.includes(phrase)
    ? parts.filter(part => part !== phrase)
    : [...parts, phrase];
  return toggledParts.join(SEPARATOR);
}

function translatePhrase(text: string): string {
  const key = PHRASE_KEYS.find(candidate =>
    LANGUAGES.some(lng => i18next.t(`stopWork:phrases.${candidate}`, { lng }) === text),
  );
  return key ? i18next.t(`stopWork:phrases.${key}`) : text;
}

/** Shows one-tap phrases in the reader's language, and typed text as it was written. */
export function translateDescription(description: string): string {
  return description.split(SEPARATOR).map(translatePhrase).join(SEPARATOR);
}
