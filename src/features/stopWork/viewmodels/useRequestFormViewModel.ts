import { useState } from 'react';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import { useForm, type Form, type FormErrors } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue, useQueuedWrites } from '../../../shared/sync/useQueue';
import { createId } from '../../../shared/utils/ids';
import { REQUESTS_PATH } from '../services/requests';

export const REQUEST_LIMITS = inputLimits.StopWorkRequestInput;

/** Long enough that a prompt answer never shows "Not delivered yet". */
const DELIVERY_TIMEOUT_MS = 1000;

interface RequestValues {
  description: string;
  location: string;
  photos: LocalFile[];
}

interface RequestFormViewModel {
  form: Form<RequestValues>;
  /** A request with no photo is sent after one confirmation, because the camera may be unusable. */
  isNoPhotoDialogOpen: boolean;
  closeNoPhotoDialog(): void;
  sendRequest(): void;
}

function validateValues({ description, location }: RequestValues): FormErrors {
  return {
    description: validateText(description, REQUEST_LIMITS.description),
    location: validateText(location, REQUEST_LIMITS.location),
  };
}

export function useRequestFormViewModel(replacesId?: string): RequestFormViewModel {
  const navigation = useStackNavigation();
  const { clock } = useDevice();
  const { siteId } = useSite();
  const enqueue = useEnqueue();
  const writes = useQueuedWrites(REQUESTS_PATH);
  const [refusedWrite] = useState(() => writes.find(write => write.id === replacesId));
  const [isNoPhotoDialogOpen, setIsNoPhotoDialogOpen] = useState(false);

  async function enqueueRequest({ photos, ...text }: RequestValues): Promise<void> {
    const id = createId();
    const occurredAt = refusedWrite?.body.occurredAt ?? clock.now().toISOString();
    const write = await enqueue(REQUESTS_PATH, {
      body: { ...text, id, siteId, occurredAt, photoIds: photos.map(photo => photo.id) },
      recordType: 'stopWorkRequest',
      files: photos,
      isUrgent: true,
      replacesId,
    });
    await write.waitForOutcome(DELIVERY_TIMEOUT_MS);
    navigation.replace('StopWorkDetail', { requestId: id });
  }

  const form = useForm<RequestValues>({
    draftName: `stopWork_${replacesId ?? 'new'}`,
    initialValues: {
      description: refusedWrite?.body.description ?? '',
      location: refusedWrite?.body.location ?? '',
      photos: refusedWrite?.files ?? [],
    },
    validateValues,
    onSubmit: enqueueRequest,
  });

  return {
    form,
    isNoPhotoDialogOpen,
    closeNoPhotoDialog: () => setIsNoPhotoDialogOpen(false),
    sendRequest() {
      const isValid = !Object.values(validateValues(form.values)).some(Boolean);
      if (isValid && form.values.photos.length === 0) {
        setIsNoPhotoDialogOpen(true);
      } else {
        void form.submitForm();
      }
    },
  };
}
