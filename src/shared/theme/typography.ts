export const typography = {
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 24, lineHeight: 31, fontWeight: '800' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  pill: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
} as const;

export type TextVariant = keyof typeof typography;

/** The mean width of a bold Latin letter, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;
/** Chinese characters end a word, because a line can break between any two. */
const WORD_SEPARATOR = /[\s\u3400-\u9fff-]/;
const HANGUL_SYLLABLE = /[\uac00-\ud7af]/;

/** Estimates the narrowest column in which no word of `text` breaks, at a font scale of 1. */
export function estimateLongestWordWidth(text: string, variant: TextVariant): number {
  const widths = text
    .split(WORD_SEPARATOR)
    .map(word => word.length * (HANGUL_SYLLABLE.test(word) ? 1 : LETTER_WIDTH_RATIO));
  return Math.max(...widths) * typography[variant].fontSize;
}
