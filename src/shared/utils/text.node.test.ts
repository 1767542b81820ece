import { countCharacters, formatPhone, toSearchKey } from './text';

it('counts decomposed Hangul as syllables, without surrounding spaces', () => {
  expect(countCharacters(` ${'어지러워요'.normalize('NFD')} `)).toBe(5);
});

it('counts an emoji as one character', () => {
  expect(countCharacters('🤕')).toBe(1);
});

it.each([
  ['Nguyễn Văn An', 'nguyen van'],
  ['Phạm Đức Huy', 'DUC'],
  ['김민수', '김미'],
  ['012가 4568', '012가4568'],
])('finds %s by %s', (text, query) => {
  expect(toSearchKey(text)).toContain(toSearchKey(query));
});

it('formats a mobile number as people write it', () => {
  expect(formatPhone('+821012345678')).toBe('010-1234-5678');
});
