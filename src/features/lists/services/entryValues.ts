import i18next from 'i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { FormErrors } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { createId } from '../../../shared/utils/ids';
import type { ListEntry, ListItem, ListKind } from './listLabels';

export const TRANSLATED_LANGUAGES = ['en', 'zh', 'vi'] as const;
const { name: NAME_LIMIT, children: CHILD_LIMIT } = inputLimits.ListEntryInput;

export type ItemValues = Record<'name' | (typeof TRANSLATED_LANGUAGES)[number], string>;
export type ItemErrors = Partial<ItemValues>;

interface ChildValues extends ItemValues {
  /** Identifies the row while its name is edited. */
  key: string;
}

export interface EntryValues {
  /** The version of the list that the edit is based on. */
  baseVersion: number;
  entry: ItemValues;
  children: ChildValues[];
}

function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

function toItemValues(item?: ListItem): ItemValues {
  return { name: item?.name ?? '', en: '', zh: '', vi: '', ...item?.translations };
}

export function createChildValues(): ChildValues {
  return { ...toItemValues(), key: createId() };
}

export function toEntryValues(baseVersion: number, entry?: ListEntry): EntryValues {
  const children = entry?.children.map(child => ({ ...toItemValues(child), key: child.name }));
  return { baseVersion, entry: toItemValues(entry), children: children ?? [] };
}

export function toListItem(values: ItemValues): ListItem {
  const translations = TRANSLATED_LANGUAGES.map(code => [code, normalizeName(values[code])]);
  return {
    name: normalizeName(values.name),
    translations: Object.fromEntries(translations.filter(([, text]) => text)),
  };
}

/** Replaces the entry named `entryName`, or appends when the list has none of that name. */
export function upsertEntry(
  entries: readonly ListEntry[],
  entryName: string | undefined,
  values: EntryValues,
): ListEntry[] {
  const saved = { ...toListItem(values.entry), children: values.children.map(toListItem) };
  return entries.some(entry => entry.name === entryName)
    ? entries.map(entry => (entry.name === entryName ? saved : entry))
    : [...entries, saved];
}

function validateItem(path: string, values: ItemValues, otherNames: string[]): FormErrors {
  const isDuplicate = otherNames.includes(normalizeName(values.name));
  const errors: FormErrors = {
    [`${path}.name`]:
      validateText(values.name, NAME_LIMIT) ??
      (isDuplicate ? i18next.t('lists:validation.duplicate') : undefined),
  };
  for (const code of TRANSLATED_LANGUAGES) {
    errors[`${path}.${code}`] = validateText(values[code], { ...NAME_LIMIT, min: 0 });
  }
  return errors;
}

/** `path` is `entry` or `children.<index>`. */
export function getItemErrors(errors: FormErrors, path: string): ItemErrors {
  return Object.fromEntries(
    ['name', ...TRANSLATED_LANGUAGES].map(field => [field, errors[`${path}.${field}`]]),
  );
}

/** `otherNames` are the names of the list's other entries. */
export function validateEntry(
  kind: ListKind,
  { entry, children }: EntryValues,
  otherNames: string[],
): FormErrors {
  const errors = validateItem('entry', entry, otherNames);
  const childNames = children.map(child => normalizeName(child.name));
  children.forEach((child, index) =>
    Object.assign(errors, validateItem(`children.${index}`, child, childNames.slice(0, index))),
  );
  const { max: maxEntryCount } = inputLimits.SiteListInput.entries;
  if (otherNames.length >= maxEntryCount) {
    errors['entry.name'] = i18next.t('lists:validation.tooManyItems', { max: maxEntryCount });
  }
  if (kind !== 'crews' && children.length === 0) {
    errors.children = i18next.t('lists:validation.noChildren');
  } else if (children.length > CHILD_LIMIT.max) {
    errors.children = i18next.t('lists:validation.tooManyItems', { max: CHILD_LIMIT.max });
  }
  return errors;
}
