import i18next from 'i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { FormErrors } from '../../../shared/forms/useForm';
import { LANGUAGES } from '../../../shared/i18n/languages';
import { countCharacters } from '../../../shared/utils/text';
import type { Attendance, DeclarationKind } from './types';

export const NOTE_LIMIT = inputLimits.HealthReportInput.note;

export const PHRASE_KEYS = {
  abnormalHealth: ['dizzy', 'fever', 'poorSleep', 'backPain', 'chestPain'],
  injury: ['cut', 'fall', 'struck', 'caught', 'sprain'],
} as const;
export const BODY_PARTS = [
  'head',
  'eye',
  'shoulder',
  'torso',
  'back',
  'arm',
  'leftHand',
  'rightHand',
  'leg',
  'foot',
  'other',
] as const;

type PhraseKey = (typeof PHRASE_KEYS)[DeclarationKind][number];
export type HealthAnswer = Pick<Attendance, 'healthStatus' | 'healthNote' | 'healthPhraseKey'>;
export type InjuryAnswer = Pick<
  Attendance,
  'injured' | 'injuryPart' | 'injuryNote' | 'injuryPhraseKey'
>;

/** A health or injury answer while it is being entered. */
export interface Declaration {
  /** True for abnormal health or an injury; null until an answer is chosen. */
  isPositive: boolean | null;
  note: string;
  phraseKey: string | null;
  injuryPart: string | null;
}

export const EMPTY_DECLARATION: Declaration = {
  isPositive: null,
  note: '',
  phraseKey: null,
  injuryPart: null,
};

/** Returns undefined for a key that this release does not know. */
export function toPhraseKey(key: string | null | undefined): PhraseKey | undefined {
  return [...PHRASE_KEYS.abnormalHealth, ...PHRASE_KEYS.injury].find(
    candidate => candidate === key,
  );
}

/** Returns the phrase as `note` holds it, in whichever language it was tapped. */
export function findPhraseText(note: string, key: string | null | undefined): string | undefined {
  const phraseKey = toPhraseKey(key);
  return (
    phraseKey &&
    LANGUAGES.map(lng => i18next.t(`attendance:phrases.${phraseKey}`, { lng })).find(text =>
      note.includes(text),
    )
  );
}

/** A phrase counts only while the note holds its text, so that a translation never contradicts it. */
export function getActivePhraseKey({ note, phraseKey }: Declaration): string | null {
  return findPhraseText(note, phraseKey) ? phraseKey : null;
}

/** Puts the phrase in the note in place of the previous one, and keeps any typed text. */
export function selectPhrase(declaration: Declaration, phraseKey: PhraseKey): Declaration {
  const phrase = i18next.t(`attendance:phrases.${phraseKey}`);
  const previous = findPhraseText(declaration.note, declaration.phraseKey);
  const note = previous
    ? declaration.note.replace(previous, phrase)
    : `${phrase} ${declaration.note}`.trim();
  return { ...declaration, note, phraseKey };
}

export function validateDeclaration(
  kind: DeclarationKind,
  { isPositive, note, injuryPart }: Declaration,
): FormErrors {
  if (!isPositive) {
    return {};
  }
  const errors: FormErrors = {};
  if (kind === 'injury' && !injuryPart) {
    errors.injuryPart = i18next.t('attendance:declaration.partRequired');
  }
  if (countCharacters(note) < NOTE_LIMIT.min) {
    errors[`${kind}Note`] = i18next.t('attendance:declaration.noteTooShort', NOTE_LIMIT);
  } else if (countCharacters(note) > NOTE_LIMIT.max) {
    errors[`${kind}Note`] = i18next.t('validation.tooLong', NOTE_LIMIT);
  }
  return errors;
}

export function toHealthAnswer(declaration: Declaration): HealthAnswer {
  if (declaration.isPositive) {
    return {
      healthStatus: 'abnormal',
      healthNote: declaration.note,
      healthPhraseKey: getActivePhraseKey(declaration),
    };
  }
  return {
    healthStatus: declaration.isPositive === null ? null : 'normal',
    healthNote: null,
    healthPhraseKey: null,
  };
}

export function toInjuryAnswer(declaration: Declaration): InjuryAnswer {
  const { isPositive, injuryPart, note } = declaration;
  return isPositive
    ? {
        injured: true,
        injuryPart,
        injuryNote: note,
        injuryPhraseKey: getActivePhraseKey(declaration),
      }
    : { injured: isPositive, injuryPart: null, injuryNote: null, injuryPhraseKey: null };
}
