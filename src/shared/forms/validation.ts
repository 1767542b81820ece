import i18next from 'i18next';
import { countCharacters } from '../utils/text';

export interface LengthLimit {
  min: number;
  max: number;
}

/** Returns the message for `text` outside `limit`, which comes from `inputLimits`. */
export function validateText(text: string, limit: LengthLimit): string | undefined {
  const length = countCharacters(text);
  if (length < limit.min) {
    return limit.min === 1
      ? i18next.t('validation.required')
      : i18next.t('validation.tooShort', { min: limit.min });
  }
  return length > limit.max ? i18next.t('validation.tooLong', { max: limit.max }) : undefined;
}

export function validateChoice(value: unknown): string | undefined {
  return value === null || value === undefined || value === ''
    ? i18next.t('validation.choose')
    : undefined;
}
