/** Counts as the server does: code points, after trimming and NFC normalization. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

/**
 * The form in which search text is compared: no case, spaces, hyphens or Latin diacritics. Hangul
 * is decomposed, so a syllable that is still being typed matches.
 */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s-]/g, '')
    .replace(/đ/g, 'd');
}

/** Joins the parts of a secondary line, and skips the absent ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats an E.164 Korean mobile number as `010-1234-5678`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+82(\d{2})(\d{4})(\d{4})$/, '0$1-$2-$3');
}
