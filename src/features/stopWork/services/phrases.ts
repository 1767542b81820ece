export const PHRASE_KEYS = ['fall', 'collapse', 'electricity', 'fire', 'machinery'] as const;

const SEPARATOR = ', ';

function splitDescription(description: string): string[] {
  return description.trim().split(SEPARATOR).filter(Boolean);
}

export function hasPhrase(description: string, phrase: string): boolean {
  return splitDescription(description).includes(phrase);
}

/** Appends `phrase` or removes it, and keeps the typed text. */
export function togglePhrase(description: string, phrase: string): string {
  const parts = splitDescription(description);
  const toggledParts = parts.includes(phrase)
    ? parts.filter(part => part !== phrase)
    : [...parts, phrase];
  return toggledParts.join(SEPARATOR);
}
