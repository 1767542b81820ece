import { getLanguage } from '../../../shared/i18n/languages';
import type { RecordCache } from '../../../shared/sync/RecordCache';
import { createLabelGetter, type GetListLabel, type ListKind } from './listLabels';

/** `useListLabel` for code outside a component, and for any of the user's sites. */
export function readListLabel(cache: RecordCache, siteId: string, kind: ListKind): GetListLabel {
  const lists = cache.observeRecords(siteId, 'siteList').getValue();
  return createLabelGetter(lists.find(list => list.kind === kind)?.entries ?? [], getLanguage());
}
