import i18next from 'i18next';
import { useState } from 'react';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useToast } from '../../../shared/components/Toast';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useApi, useUserServices } from '../../../shared/session/SessionContext';
import { useAction, type Action } from '../../../shared/utils/useAction';

export const RESPONSE_LIMIT = inputLimits.StopWorkResponseInput.response;

interface ResponseViewModel {
  /** Submitting it resolves the request. */
  form: Form<{ response: string }>;
  /** Sends the response and leaves the request open. */
  reply: Action<[]>;
  isConfirmationOpen: boolean;
  openConfirmation(): void;
  closeConfirmation(): void;
}

function validateResponse(response: string): string | undefined {
  return response.trim()
    ? validateText(response, RESPONSE_LIMIT)
    : i18next.t('stopWork:response.required');
}

export function useResponseViewModel(id: string): ResponseViewModel {
  const api = useApi();
  const { cache } = useUserServices();
  const showToast = useToast();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  async function postResponse(action: 'respond' | 'resolve', response: string): Promise<void> {
    const record = await api.post(`/stop-work-requests/{id}/${action}`, {
      params: { id },
      body: { response },
    });
    await cache.saveRecords('stopWorkRequest', [record]);
  }

  const form = useForm({
    draftName: `stopWorkResponse_${id}`,
    initialValues: { response: '' },
    validateValues: ({ response }) => ({ response: validateResponse(response) }),
    onSubmit: ({ response }) => postResponse('resolve', response),
  });
  // Submitting an invalid form only shows its error.
  const isInvalid = validateResponse(form.values.response) !== undefined;

  return {
    form,
    reply: useAction(async () => {
      if (isInvalid) {
        await form.submitForm();
        return;
      }
      await postResponse('respond', form.values.response);
      form.discardDraft();
      showToast(i18next.t('stopWork:response.sent'));
    }),
    isConfirmationOpen,
    openConfirmation: () => (isInvalid ? void form.submitForm() : setIsConfirmationOpen(true)),
    closeConfirmation: () => setIsConfirmationOpen(false),
  };
}
