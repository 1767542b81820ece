import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue, useQueuedWrites } from '../../../shared/sync/useQueue';
import { createId } from '../../../shared/utils/ids';
import { useDiscardFiles, usePhotoCopies } from '../../files';
import type { FindingFormParams } from '../routes';
import { getSequenceKey } from '../services/findingItems';
import { NEW_FINDING_DRAFT, validateFinding, type FindingValues } from '../services/findingValues';

interface FindingFormViewModel {
  form: Form<FindingValues>;
  photoHint?: string;
  isDiscarding: boolean;
  setIsDiscarding(isDiscarding: boolean): void;
  discardDraft(): void;
}

export function useFindingFormViewModel({
  hazard = '',
  location = '',
  photoIds = [],
  writeId,
}: FindingFormParams): FindingFormViewModel {
  const { t } = useTranslation('findings');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const enqueue = useEnqueue();
  const discardFiles = useDiscardFiles();
  const { clock } = useDevice();
  const { siteId } = useSite();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const refusedWrite = useQueuedWrites('/findings').find(write => write.id === writeId);
  const initialFields = refusedWrite?.body ?? {
    hazard,
    location,
    measure: '',
    status: 'open' as const,
  };

  const form = useForm<FindingValues>({
    // A correction and each prefill have their own draft, so that none replaces another.
    draftName: [NEW_FINDING_DRAFT, writeId, hazard, location].filter(Boolean).join('_'),
    initialValues: { ...initialFields, photos: refusedWrite?.files ?? [] },
    validateValues: validateFinding,
    async onSubmit({ photos, ...fields }) {
      const id = refusedWrite?.body.id ?? createId();
      const occurredAt = refusedWrite?.body.occurredAt ?? clock.now().toISOString();
      await enqueue('/findings', {
        body: { ...fields, id, siteId, occurredAt, photoIds: photos.map(photo => photo.id) },
        files: photos,
        recordType: 'finding',
        sequenceKey: getSequenceKey(id),
        replacesId: refusedWrite?.id,
      });
      showToast(t('saved'));
      navigation.goBack();
    },
  });

  return {
    form,
    photoHint: usePhotoCopies(photoIds, form.values.photos, photos =>
      form.updateValues({ photos }),
    ),
    isDiscarding,
    setIsDiscarding,
    discardDraft() {
      form.discardDraft();
      discardFiles(form.values.photos);
    },
  };
}
