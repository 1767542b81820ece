import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDraft } from '../../../shared/forms/useDraft';
import type { FormErrors, FormStatus } from '../../../shared/forms/useForm';
import { useToday } from '../../../shared/sync/useServerTime';
import { EMPTY_DECLARATION, validateDeclaration, type Declaration } from '../services/declaration';
import type { DeclarationKind } from '../services/types';

export interface DeclarationDraft extends FormStatus {
  declaration: Declaration;
  errors: FormErrors;
  saveDeclaration(declaration: Declaration): void;
  /** Shows the errors, and returns true if there are none. */
  validateDraft(): boolean;
  discardDraft(): void;
}

/** Unlike `useForm`'s, this draft outlives the submit, because the camera opens before the write. */
export function useDeclarationDraft(draftName: string, kind: DeclarationKind): DeclarationDraft {
  const today = useToday();
  const [openingDate] = useState(today);
  const [draft, saveDraft] = useDraft<Declaration & { date: string }>(draftName);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  // An earlier date's draft would preselect today's answer.
  const declaration = draft && draft.date >= openingDate ? draft : EMPTY_DECLARATION;
  const errors = validateDeclaration(kind, declaration);
  return {
    declaration,
    errors: invalidSubmitCount > 0 ? errors : {},
    invalidSubmitCount,
    saveDeclaration: changed => saveDraft({ ...changed, date: today }),
    discardDraft: () => saveDraft(undefined),
    validateDraft() {
      const firstError = Object.values(errors).find(Boolean);
      setInvalidSubmitCount(count => (firstError ? count + 1 : 0));
      if (firstError) {
        AccessibilityInfo.announceForAccessibility(firstError);
      }
      return !firstError;
    },
  };
}
