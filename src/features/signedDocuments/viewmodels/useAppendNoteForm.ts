import { useState } from 'react';
import { getErrorCode } from '../../../shared/api/ApiError';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { Schemas } from '../../../shared/api/types';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useSite, useUserServices } from '../../../shared/session/SessionContext';
import { createId } from '../../../shared/utils/ids';

export function useAppendNoteForm(
  documentId: string,
  onSaved: () => void,
): Form<Schemas['AppendNoteInput']> {
  const { api, cache, feed } = useUserServices();
  const { siteId } = useSite();
  const [id] = useState(createId);

  async function saveNote(body: Schemas['AppendNoteInput']): Promise<void> {
    await cache.saveRecords('documentNote', [
      await api.post('/signed-documents/{id}/notes', { params: { id: documentId }, body }),
    ]);
  }

  return useForm<Schemas['AppendNoteInput']>({
    draftName: `documentNote_${documentId}`,
    initialValues: { id, kind: 'note', text: '' },
    validateValues: ({ text }) => ({ text: validateText(text, inputLimits.AppendNoteInput.text) }),
    async onSubmit(body) {
      try {
        await saveNote(body);
      } catch (error) {
        if (getErrorCode(error) !== 'duplicate_id') {
          throw error;
        }
        // An earlier attempt arrived and its response was lost. Only edited text is a new note.
        await feed.pullSite(siteId);
        const stored = cache.getRecord(siteId, 'documentNote', body.id);
        if (!stored) {
          throw error;
        }
        if (stored.text !== body.text.normalize().trim()) {
          await saveNote({ ...body, id: createId() });
        }
      }
      onSaved();
    },
  });
}
