import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { RecordOf } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import type { FormErrors } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue } from '../../../shared/sync/useQueue';
import { useDiscardFiles } from '../../files';
import {
  toInspectionWrite,
  validateDraft,
  type DraftItem,
  type InspectionDraft,
} from '../services/drafts';
import { hasFailedItem, type Inspection } from '../services/inspections';
import { useInspectionDrafts, useRefusedWrite } from './useInspectionDrafts';
import { useInspections } from './useInspections';
import { useOperator } from './useOperator';

interface ChecklistViewModel {
  operator?: RecordOf<'member'>;
  /** The failed inspection that the draft repeats. */
  failure?: Inspection;
  /** A refused submission is dismissed in the queue, not here. */
  isDeletable: boolean;
  /** Empty until the first submit, then current. */
  errors: FormErrors;
  invalidSubmitCount: number;
  dialog?: 'submit' | 'delete';
  setDialog(dialog: 'delete' | undefined): void;
  updateItem(index: number, changes: Partial<DraftItem>): void;
  updatePhotos(photos: LocalFile[]): void;
  /** Opens the confirmation if the draft is valid. */
  requestSubmission(): void;
  submitDraft(): Promise<void>;
  deleteDraft(): void;
}

export function useChecklistViewModel(draft: InspectionDraft): ChecklistViewModel {
  const { t } = useTranslation('machinery');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const enqueue = useEnqueue();
  const discardFiles = useDiscardFiles();
  const { clock } = useDevice();
  const { siteId } = useSite();
  const { updateDraft, removeDraft } = useInspectionDrafts();
  const refusedWrite = useRefusedWrite(draft.id);
  const operator = useOperator(draft.operatorUserId);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const [dialog, setDialog] = useState<ChecklistViewModel['dialog']>();
  const errors: FormErrors = {
    operator: operator?.removedAt ? t('validation.formerOperator') : undefined,
    ...validateDraft(draft),
  };

  return {
    operator,
    failure: useInspections().find(item => item.id === draft.reinspectionOfId),
    isDeletable: !refusedWrite,
    errors: invalidSubmitCount > 0 ? errors : { operator: errors.operator },
    invalidSubmitCount,
    dialog,
    setDialog,
    updateItem: (itemIndex, changes) =>
      updateDraft(draft, ({ items }) => ({
        items: items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item)),
      })),
    updatePhotos: photos => updateDraft(draft, () => ({ photos })),
    requestSubmission() {
      const firstError = Object.values(errors).find(Boolean);
      if (firstError) {
        setInvalidSubmitCount(count => count + 1);
        AccessibilityInfo.announceForAccessibility(firstError);
      } else {
        Keyboard.dismiss();
        setDialog('submit');
      }
    },
    async submitDraft() {
      const occurredAt = refusedWrite?.body.occurredAt ?? clock.now().toISOString();
      await enqueue('/machine-inspections', {
        ...toInspectionWrite(draft, siteId, occurredAt),
        replacesId: refusedWrite?.id,
      });
      removeDraft(draft.id);
      showToast(t('submitted'));
      if (hasFailedItem(draft.items)) {
        navigation.replace('MachineInspection', { inspectionId: draft.id });
      } else {
        navigation.goBack();
      }
    },
    deleteDraft() {
      removeDraft(draft.id);
      discardFiles(draft.photos);
      navigation.goBack();
    },
  };
}
