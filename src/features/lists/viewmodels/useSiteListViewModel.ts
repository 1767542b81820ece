import { useState } from 'react';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { getItemLabel, type ListKind } from '../services/listLabels';
import { useSiteList } from './useSiteList';

interface SiteListViewModel {
  entryCount: number;
  /** The entries whose own or child's name or label matches `query`. */
  rows: { name: string; label: string; childLabels: string }[];
  query: string;
  setQuery(query: string): void;
}

export function useSiteListViewModel(kind: ListKind): SiteListViewModel {
  const entries = useSiteList(kind);
  const { language } = useLanguage();
  const [query, setQuery] = useState('');
  const matchesSearch = useSearchMatcher(query);
  const rows = entries
    .filter(entry =>
      matchesSearch(
        [entry, ...entry.children].flatMap(item => [item.name, getItemLabel(item, language)]),
      ),
    )
    .map(entry => ({
      name: entry.name,
      label: getItemLabel(entry, language),
      childLabels: entry.children.map(child => getItemLabel(child, language)).join(' / '),
    }));
  return { entryCount: entries.length, rows, query, setQuery };
}
