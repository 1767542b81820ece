import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { ContentText, TFontDictionary } from 'pdfmake/interfaces.js';

const { resolve: resolvePath } = createRequire(import.meta.url);

/** Covers Hangul, Latin with Vietnamese, and Cyrillic, but no Chinese characters. */
const primaryFiles = {
  normal: resolvePath('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf'),
  bold: resolvePath('pretendard/dist/public/static/alternative/Pretendard-Bold.ttf'),
};
const fallbackFiles = {
  normal: resolvePath('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
  bold: resolvePath('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
};

export const fonts = { primary: primaryFiles, fallback: fallbackFiles } satisfies TFontDictionary;
export const fontPaths = Object.values(fonts).flatMap(files => Object.values(files));

let primaryCodePoints: Set<number> | undefined;

function selectFont(character: string): keyof typeof fonts {
  primaryCodePoints ??= new Set((openSync(primaryFiles.normal) as Font).characterSet);
  const isCovered = character === '\n' || primaryCodePoints.has(character.codePointAt(0) ?? 0);
  return isCovered ? 'primary' : 'fallback';
}

/** pdfmake has no font fallback: it prints a box for a missing glyph, with no error. */
export function splitIntoFontRuns(text: string): ContentText[] {
  const runs: { text: string; font: string }[] = [];
  // The fonts have no glyphs for decomposed Hangul.
  const printedText = text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ');
  for (const character of printedText) {
    const font = selectFont(character);
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font });
    }
  }
  return runs;
}
