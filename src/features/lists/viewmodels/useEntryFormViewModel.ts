import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../shared/api/ApiError';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useUserServices } from '../../../shared/session/SessionContext';
import {
  createChildValues,
  toEntryValues,
  upsertEntry,
  validateEntry,
  type EntryValues,
  type ItemValues,
} from '../services/entryValues';
import type { ListEntry, SiteList } from '../services/listLabels';

interface EntryFormViewModel {
  form: Form<EntryValues>;
  /** The saved entry; undefined for a new one. */
  entry?: ListEntry;
  /** Every list except `crews` must keep one entry. */
  isLastEntry: boolean;
  updateEntry(changes: Partial<ItemValues>): void;
  updateChild(key: string, changes: Partial<ItemValues>): void;
  addChild(): void;
  removeChild(key: string): void;
  deleteEntry(): Promise<void>;
}

export function useEntryFormViewModel(list: SiteList, entryName?: string): EntryFormViewModel {
  const { t } = useTranslation(['lists', 'common']);
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { api, cache, feed } = useUserServices();
  const { id, siteId, kind } = list;
  const entry = list.entries.find(({ name }) => name === entryName);
  const otherEntries = list.entries.filter(other => other !== entry);

  /** After a conflict the typed values stay, and the next save is based on the newest list. */
  async function saveEntries(version: number, entries: ListEntry[]): Promise<void> {
    try {
      const body = { version, entries };
      const saved = await api.put('/site-lists/{id}', { params: { id }, body });
      await cache.saveRecords('siteList', [saved]);
    } catch (error) {
      if (getErrorCode(error) === 'stale_version') {
        await feed.pullSite(siteId);
        const newest = cache.getRecord(siteId, 'siteList', id) ?? list;
        form.updateValues({ baseVersion: newest.version });
      }
      throw error;
    }
  }

  const form: Form<EntryValues> = useForm({
    draftName: `listEntry_${kind}_${entryName ?? ''}`,
    initialValues: toEntryValues(list.version, entry),
    validateValues: values =>
      validateEntry(
        kind,
        values,
        otherEntries.map(({ name }) => name),
      ),
    async onSubmit(values) {
      await saveEntries(values.baseVersion, upsertEntry(list.entries, entryName, values));
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return {
    form,
    entry,
    isLastEntry: kind !== 'crews' && otherEntries.length === 0,
    updateEntry: changes =>
      form.updateValues(values => ({ entry: { ...values.entry, ...changes } })),
    updateChild: (key, changes) =>
      form.updateValues(({ children }) => ({
        children: children.map(child => (child.key === key ? { ...child, ...changes } : child)),
      })),
    addChild: () =>
      form.updateValues(({ children }) => ({ children: [...children, createChildValues()] })),
    removeChild: key =>
      form.updateValues(({ children }) => ({
        children: children.filter(child => child.key !== key),
      })),
    async deleteEntry() {
      await saveEntries(list.version, otherEntries);
      form.discardDraft();
      showToast(t('deleted'));
      navigation.goBack();
    },
  };
}
