import i18next from 'i18next';
import { initializeI18n } from '../../../app/i18n';
import { LANGUAGES } from '../../../shared/i18n/languages';
import {
  EMPTY_DECLARATION,
  PHRASE_KEYS,
  selectPhrase,
  toHealthAnswer,
  validateDeclaration,
} from './declaration';

const abnormal = { ...EMPTY_DECLARATION, isPositive: true };

beforeEach(() => initializeI18n('en'));

it.each(LANGUAGES)('accepts each one-tap phrase as a whole note in %s', async language => {
  await i18next.changeLanguage(language);
  const keys = Object.values(PHRASE_KEYS).flat();

  const refusedKeys = keys.filter(
    key => validateDeclaration('abnormalHealth', selectPhrase(abnormal, key)).abnormalHealthNote,
  );

  expect(refusedKeys).toEqual([]);
});

it('replaces the previous phrase and keeps typed text', () => {
  const dizzy = { ...abnormal, note: 'I feel dizzy since 5', phraseKey: 'dizzy' };

  expect(selectPhrase(dizzy, 'fever').note).toBe('I have a fever since 5');
});

it('drops the phrase key when the note no longer holds the phrase', () => {
  const edited = { ...selectPhrase(abnormal, 'dizzy'), note: 'My knee hurts' };

  expect(toHealthAnswer(edited).healthPhraseKey).toBeNull();
});

it('counts a note after trimming and NFC normalization', () => {
  const note = ` ${'어지러움'.normalize('NFD')} `;

  expect(validateDeclaration('abnormalHealth', { ...abnormal, note })).toHaveProperty(
    'abnormalHealthNote',
  );
});
