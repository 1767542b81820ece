import type { RecordOf } from '../../../shared/api/types';
import type { SelectOption } from '../../../shared/forms/SelectField';
import type { Language } from '../../../shared/i18n/languages';

export type SiteList = RecordOf<'siteList'>;
export type ListKind = SiteList['kind'];
export type ListEntry = SiteList['entries'][number];
export type ListItem = ListEntry['children'][number];

/** Maps a stored name to its label. A name that is no longer listed is its own label. */
export type GetListLabel = (name: string) => string;

/** `name` is Korean. Other languages fall back to English, then to `name`. */
export function getItemLabel({ name, translations }: ListItem, language: Language): string {
  return language === 'ko' ? name : (translations[language] ?? translations.en ?? name);
}

export function createLabelGetter(entries: readonly ListEntry[], language: Language): GetListLabel {
  const items = [...entries.flatMap(entry => entry.children), ...entries];
  const labelByName = new Map(items.map(item => [item.name, getItemLabel(item, language)]));
  return name => labelByName.get(name) ?? name;
}

/** Returns the entries as options, or with `parentName` that entry's children. */
export function getListOptions(
  entries: readonly ListEntry[],
  language: Language,
  parentName?: string,
): SelectOption[] {
  const items =
    parentName === undefined
      ? entries
      : (entries.find(entry => entry.name === parentName)?.children ?? []);
  return items.map(item => ({ value: item.name, label: getItemLabel(item, language) }));
}
