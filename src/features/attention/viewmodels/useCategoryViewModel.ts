import { useState } from 'react';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import type { ItemText } from '../services/describeItem';
import type { AttentionItem, Category } from '../services/types';
import { useAttentionGroups } from './useAttentionGroups';
import { useItemDescription } from './useItemDescription';

interface CategoryViewModel {
  /** The items that match `searchText`. */
  items: AttentionItem[];
  totalCount: number;
  searchText: string;
  setSearchText(text: string): void;
  describeItem(item: AttentionItem): ItemText;
}

export function useCategoryViewModel(category: Category): CategoryViewModel {
  const [searchText, setSearchText] = useState('');
  const describeItem = useItemDescription();
  const allItems = useAttentionGroups().find(group => group.category === category)?.items ?? [];
  const matchesSearch = useSearchMatcher(searchText);
  function isMatch(item: AttentionItem): boolean {
    const { title, subtitle } = describeItem(item);
    return matchesSearch([title, subtitle]);
  }
  return {
    items: searchText ? allItems.filter(isMatch) : allItems,
    totalCount: allItems.length,
    searchText,
    setSearchText,
    describeItem,
  };
}
