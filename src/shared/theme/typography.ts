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
