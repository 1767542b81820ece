export const LANGUAGES = ['ko', 'en', 'zh', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];
