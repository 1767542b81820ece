import { useMemo, useState } from 'react';
import { createSearchMatcher, type SearchMatcher } from './search';

/** Normalizes each searched text once for the life of the screen, not once per keystroke. */
export function useSearchMatcher(searchText: string): SearchMatcher {
  const [keysByText] = useState(() => new Map<string, string>());
  return useMemo(() => createSearchMatcher(searchText, keysByText), [searchText, keysByText]);
}
