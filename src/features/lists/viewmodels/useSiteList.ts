import { useMemo } from 'react';
import type { SelectOption } from '../../../shared/forms/SelectField';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useRecords } from '../../../shared/sync/useRecords';
import {
  createLabelGetter,
  getListOptions,
  type GetListLabel,
  type ListEntry,
  type ListKind,
  type SiteList,
} from '../services/listLabels';

const NO_ENTRIES: readonly ListEntry[] = [];

export function useSiteListRecord(kind: ListKind): SiteList | undefined {
  return useRecords('siteList').find(list => list.kind === kind);
}

/** Empty until the first sync. Workers do not receive `machineTypes`. */
export function useSiteList(kind: ListKind): readonly ListEntry[] {
  return useSiteListRecord(kind)?.entries ?? NO_ENTRIES;
}

/** Labels entries and children. The function changes only with the list or the language. */
export function useListLabel(kind: ListKind): GetListLabel {
  const entries = useSiteList(kind);
  const { language } = useLanguage();
  return useMemo(() => createLabelGetter(entries, language), [entries, language]);
}

/** Options for `SelectField`: the entries, or with `parentName` that entry's children. */
export function useListOptions(kind: ListKind, parentName?: string): SelectOption[] {
  const entries = useSiteList(kind);
  const { language } = useLanguage();
  return useMemo(
    () => getListOptions(entries, language, parentName),
    [entries, language, parentName],
  );
}
