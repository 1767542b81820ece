import { useState } from 'react';
import { toSearchKey } from '../../../shared/utils/text';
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
  const searchKey = toSearchKey(searchText);
  function matchesSearch(item: AttentionItem): boolean {
    const { title, subtitle } = describeItem(item);
    return [title, subtitle].some(text => toSearchKey(text).includes(searchKey));
  }
  return {
    items: searchKey ? allItems.filter(matchesSearch) : allItems,
    totalCount: allItems.length,
    searchText,
    setSearchText,
    describeItem,
  };
}
