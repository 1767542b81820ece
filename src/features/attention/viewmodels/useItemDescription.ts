import { useMemo } from 'react';
import { useNow } from '../../../shared/sync/useServerTime';
import { getOrCreate } from '../../../shared/utils/collections';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import { useListLabel } from '../../lists';
import { describeItem, type ItemText } from '../services/describeItem';
import type { AttentionItem } from '../services/types';

/** Each item's text is kept, because a search reads all of them on every keystroke. */
export function useItemDescription(): (item: AttentionItem) => ItemText {
  const now = useNow(MINUTE_MS);
  const getCrewLabel = useListLabel('crews');
  const getWorkLabel = useListLabel('workTypes');
  return useMemo(() => {
    const textsByItem = new Map<AttentionItem, ItemText>();
    const context = { now, getCrewLabel, getWorkLabel };
    return item => getOrCreate(textsByItem, item, () => describeItem(item, context));
  }, [now, getCrewLabel, getWorkLabel]);
}
