import { useDraft } from '../../../shared/forms/useDraft';
import type { SignedDocument } from '../../signatures';
import { createDraftValues, type DraftValues } from '../services/draftValues';

export function getDraftName(documentId: string): string {
  return `signedDocument_${documentId}`;
}

/** The editor's unsaved values, for the picker screens that it opens. */
export function useDraftValues(
  document: SignedDocument,
): [DraftValues, (changes: Partial<DraftValues>) => void] {
  const [draft, saveDraft] = useDraft<DraftValues>(getDraftName(document.id));
  const values = { ...createDraftValues(document), ...draft };
  return [values, changes => saveDraft({ ...values, ...changes })];
}
