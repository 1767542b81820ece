import { useState } from 'react';
import { useToast } from '../../../shared/components/Toast';
import { translateError } from '../../../shared/i18n/errorMessages';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { useRecords } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { createId } from '../../../shared/utils/ids';
import { useAction } from '../../../shared/utils/useAction';
import type { DocumentKind, SignedDocument } from '../../signatures';

export interface DraftOpener {
  openDraft(kind: DocumentKind, sourceId?: string): Promise<void>;
  /** The source, or the kind, whose draft is being created. */
  busyKey?: string;
}

/** Opens a work's draft or the user's own unfinished one, or creates one. `onOpen` receives its id. */
export function useOpenDraft(onOpen: (documentId: string) => void): DraftOpener {
  const { api, cache } = useUserServices();
  const { siteId, userId } = useSite();
  const showToast = useToast();
  const today = useToday();
  const documents = useRecords('signedDocument');
  const [busyKey, setBusyKey] = useState<string>();

  function isDraftOf(document: SignedDocument, kind: DocumentKind, sourceId?: string): boolean {
    if (document.status !== 'draft' || document.kind !== kind) {
      return false;
    }
    if (kind === 'tbm') {
      return document.dailyWorkId === sourceId;
    }
    return (
      document.authorId === userId &&
      document.date === today &&
      (sourceId ? document.copy.sources[0]?.id === sourceId : !document.title)
    );
  }

  const action = useAction(async (kind: DocumentKind, sourceId?: string) => {
    const existing = documents.find(document => isDraftOf(document, kind, sourceId));
    setBusyKey(sourceId ?? kind);
    try {
      const draft =
        existing ??
        (await api.post('/signed-documents', { body: { id: createId(), siteId, kind, sourceId } }));
      await cache.saveRecords('signedDocument', [draft]);
      onOpen(draft.id);
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  });
  return { openDraft: action.run, busyKey: action.isRunning ? busyKey : undefined };
}
