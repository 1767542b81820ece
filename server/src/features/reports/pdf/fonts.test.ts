import { openSync } from 'fontkit';
import { expect, it } from 'vitest';
import { fonts, splitIntoFontRuns } from './fonts.js';

it.each([
  '김민수 똠 ㎥ ※ ■ □ →',
  '王秀英 张强 金哲洙',
  'Nguyễn Đức Hường',
  'Иван Ёлкин Өлзий',
  'น้ำทิพย์ ศรีสุวรรณ',
  'សុខ សុភ័ក្ត្រ',
  'ສົມພອນ ວົງສະຫວັນ',
  'အောင်ကျော်ဦး',
  'राम बहादुर श्रेष्ठ',
  'মোহাম্মদ চৌধুরী',
  'සුනිල් ප්\u200dරනාන්දු',
  '👍🏽 👷 🔥',
  'a\tb',
  '안전난간'.normalize('NFD'),
])('selects a font with a glyph for each character of %s', text => {
  const missingCharacters = splitIntoFontRuns(text).flatMap(run => {
    const font = openSync(fonts[run.font].normal);
    return [...run.text].filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0)));
  });

  expect(missingCharacters).toEqual([]);
});
