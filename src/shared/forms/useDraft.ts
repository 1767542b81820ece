import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast';
import { useSignedInState, useUserServices } from '../session/SessionContext';
import { useStore } from '../utils/useStore';

type SaveDraft<Value> = (
  value: Value | undefined | ((current: Value | undefined) => Value | undefined),
) => void;

/**
 * A JSON value that survives a restart and a sign-out, per user and site. Saving undefined deletes
 * it. A release must keep reading the drafts of every earlier one.
 */
export function useDraft<Value>(name: string): [Value | undefined, SaveDraft<Value>] {
  const { t } = useTranslation();
  const showToast = useToast();
  const { drafts } = useUserServices();
  const key = `${useSignedInState()?.membership?.siteId}_${name}`;
  const store = drafts.observeDraft<Value>(key);
  const saveDraft = useCallback<SaveDraft<Value>>(
    update => {
      const value = update instanceof Function ? update(store.getValue()) : update;
      drafts.saveDraft(key, value).catch(() => showToast(t('draftNotSaved'), 'error'));
    },
    [drafts, key, showToast, store, t],
  );
  return [useStore(store), saveDraft];
}
