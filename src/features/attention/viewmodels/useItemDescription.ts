import { useNow } from '../../../shared/sync/useServerTime';
import { MINUTE_MS } from '../../../shared/utils/siteTime';
import { useListLabel } from '../../lists';
import { describeItem, type ItemText } from '../services/describeItem';
import type { AttentionItem } from '../services/types';

export function useItemDescription(): (item: AttentionItem) => ItemText {
  const now = useNow(MINUTE_MS);
  const getCrewLabel = useListLabel('crews');
  const getWorkLabel = useListLabel('workTypes');
  return item => describeItem(item, { now, getCrewLabel, getWorkLabel });
}
