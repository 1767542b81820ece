import { useState } from 'react';
import { getErrorCode } from '../../../shared/api/ApiError';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import type { Schemas } from '../../../shared/api/types';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useUserServices } from '../../../shared/session/SessionContext';
import { createId } from '../../../shared/utils/ids';

export function useAppendNoteForm(
  documentId: string,
  onSaved: () => void,
): Form<Schemas['AppendNoteInput']> {
  const { api, cache } = useUserServices();
  const [id] = useState(createId);
  const form: Form<Schemas['AppendNoteInput']> = useForm<Schemas['AppendNoteInput']>({
    draftName: `documentNote_${documentId}`,
    initialValues: { id, kind: 'note', text: '' },
    validateValues: ({ text }) => ({ text: validateText(text, inputLimits.AppendNoteInput.text) }),
    async onSubmit(body) {
      try {
        await cache.saveRecords('documentNote', [
          await api.post('/signed-documents/{id}/notes', { params: { id: documentId }, body }),
        ]);
      } catch (error) {
        // An earlier attempt arrived and its answer was lost. Further text is a new note.
        if (getErrorCode(error) === 'duplicate_id') {
          form.updateValues({ id: createId() });
        }
        throw error;
      }
      onSaved();
    },
  });
  return form;
}
