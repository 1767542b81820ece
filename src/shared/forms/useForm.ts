import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { ErrorCode } from '../api/ApiError';
import { useAction } from '../utils/useAction';
import { useDraft } from './useDraft';

/** The message of each invalid field. Keys are usually field names. */
export type FormErrors = Partial<Record<string, string>>;

export interface FormStatus {
  /** Rises with each submit that validation refuses. */
  invalidSubmitCount: number;
  /** Why `onSubmit` failed. */
  errorMessage?: string;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Empty until the first submit, then current. */
  errors: FormErrors;
  errorCode?: ErrorCode;
  hasDraft: boolean;
  isSubmitting: boolean;
  updateValues(changes: Partial<Values> | ((current: Values) => Partial<Values>)): void;
  submitForm(): Promise<void>;
  discardDraft(): void;
}

interface FormOptions<Values> {
  /** Names the draft, which is saved on each change and deleted after a successful submit. */
  draftName: string;
  initialValues: Values;
  validateValues(values: Values): FormErrors;
  onSubmit(values: Values): Promise<unknown>;
}

export function useForm<Values extends object>({
  draftName,
  initialValues,
  validateValues,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const [draft, saveDraft] = useDraft<Partial<Values>>(draftName);
  // Keeps the input on screen while the form closes after its draft is deleted.
  const [submittedValues, setSubmittedValues] = useState<Values>();
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const baseValues = submittedValues ?? initialValues;
  const values = { ...baseValues, ...draft };

  const submission = useAction(async () => {
    const firstError = Object.values(validateValues(values)).find(Boolean);
    if (firstError) {
      setInvalidSubmitCount(count => count + 1);
      AccessibilityInfo.announceForAccessibility(firstError);
      return;
    }
    Keyboard.dismiss();
    await onSubmit(values);
    setSubmittedValues(values);
    setInvalidSubmitCount(0);
    saveDraft(undefined);
  });

  return {
    values,
    errors: invalidSubmitCount > 0 ? validateValues(values) : {},
    invalidSubmitCount,
    errorCode: submission.errorCode,
    errorMessage: submission.errorMessage,
    hasDraft: draft !== undefined,
    isSubmitting: submission.isRunning,
    submitForm: submission.run,
    updateValues: changes =>
      saveDraft(currentDraft => {
        const current = { ...baseValues, ...currentDraft };
        return { ...current, ...(changes instanceof Function ? changes(current) : changes) };
      }),
    discardDraft() {
      setSubmittedValues(undefined);
      setInvalidSubmitCount(0);
      saveDraft(undefined);
    },
  };
}
