import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { ContentText } from 'pdfmake/interfaces.js';

const { resolve: resolvePath } = createRequire(import.meta.url);

/** Covers Hangul, Latin with Vietnamese, and Cyrillic, but no Chinese characters. */
const primaryFiles = {
  normal: resolvePath('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf'),
  bold: resolvePath('pretendard/dist/public/static/alternative/Pretendard-Bold.ttf'),
};

/** `family` is a Google Fonts name, such as "Noto Sans SC". */
function resolveGoogleFont(family: string): typeof primaryFiles {
  const directory = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const resolveWeight = (weight: string): string =>
    resolvePath(`${directory}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
  return { normal: resolveWeight('400Regular'), bold: resolveWeight('700Bold') };
}

/** For a character that the primary font lacks, the first match applies. */
const fallbackFonts = [
  { family: 'Noto Sans Thai', pattern: /\p{Script=Thai}/u },
  { family: 'Noto Sans Khmer', pattern: /\p{Script=Khmer}/u },
  { family: 'Noto Sans Lao', pattern: /\p{Script=Lao}/u },
  { family: 'Noto Sans Myanmar', pattern: /\p{Script=Myanmar}/u },
  { family: 'Noto Sans Devanagari', pattern: /\p{Script_Extensions=Devanagari}/u },
  { family: 'Noto Sans Bengali', pattern: /\p{Script=Bengali}/u },
  { family: 'Noto Sans Sinhala', pattern: /\p{Script=Sinhala}/u },
  { family: 'Noto Emoji', pattern: /\p{Emoji}/u },
];
const LAST_FALLBACK_FAMILY = 'Noto Sans SC';

export const fonts: Record<string, typeof primaryFiles> = {
  primary: primaryFiles,
  ...Object.fromEntries(
    [...fallbackFonts.map(({ family }) => family), LAST_FALLBACK_FAMILY].map(family => [
      family,
      resolveGoogleFont(family),
    ]),
  ),
};
export const fontPaths = Object.values(fonts).flatMap(files => Object.values(files));

let primaryCodePoints: Set<number> | undefined;

function selectFont(character: string): string {
  primaryCodePoints ??= new Set((openSync(primaryFiles.normal) as Font).characterSet);
  const isCovered = character === '\n' || primaryCodePoints.has(character.codePointAt(0) ?? 0);
  if (isCovered) {
    return 'primary';
  }
  return (
    fallbackFonts.find(({ pattern }) => pattern.test(character))?.family ?? LAST_FALLBACK_FAMILY
  );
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
    // A joiner or a variation selector shapes the character before it.
    if (lastRun && (lastRun.font === font || /\p{Default_Ignorable_Code_Point}/u.test(character))) {
      lastRun.text += character;
    } else {
      runs.push({ text: character, font });
    }
  }
  return runs;
}
