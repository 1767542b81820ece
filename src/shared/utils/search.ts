import { getOrCreate } from './collections';
import { toSearchKey } from './text';

/** True when each word of a search occurs in one of `texts`. An empty search matches everything. */
export type SearchMatcher = (texts: readonly (string | null | undefined)[]) => boolean;

/** `keysByText` caches the search key of each text. */
export function createSearchMatcher(
  searchText: string,
  keysByText = new Map<string, string>(),
): SearchMatcher {
  const words = searchText.split(/\s+/).map(toSearchKey).filter(Boolean);
  const getKey = (text: string): string => getOrCreate(keysByText, text, () => toSearchKey(text));
  return texts => words.every(word => texts.some(text => text && getKey(text).includes(word)));
}
