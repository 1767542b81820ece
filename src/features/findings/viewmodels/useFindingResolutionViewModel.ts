import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../shared/api/inputLimits.generated';
import { useToast } from '../../../shared/components/Toast';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { LocalFile } from '../../../shared/device/files';
import { useForm, type Form } from '../../../shared/forms/useForm';
import { validateText } from '../../../shared/forms/validation';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useEnqueue, useQueuedWrites } from '../../../shared/sync/useQueue';
import { MAX_PHOTO_COUNT } from '../../files';
import { getSequenceKey, type FindingItem } from '../services/findingItems';
import { useFinding } from './useFindings';

interface ResolutionValues {
  resolution: string;
  photos: LocalFile[];
}

interface FindingResolutionViewModel {
  finding?: FindingItem;
  form: Form<ResolutionValues>;
  maxPhotoCount: number;
}

/** A refused resolution of the same finding prefills the form, and the submit replaces it. */
export function useFindingResolutionViewModel(findingId: string): FindingResolutionViewModel {
  const { t } = useTranslation('findings');
  const navigation = useStackNavigation();
  const showToast = useToast();
  const enqueue = useEnqueue();
  const { clock } = useDevice();
  const finding = useFinding(findingId);
  const refusedWrite = useQueuedWrites('/findings/{id}/resolve').find(
    write => write.params.id === findingId && write.refusalCode,
  );

  const closedMessage = finding ? t('errors.finding_already_resolved') : t('goneTitle');

  const form = useForm<ResolutionValues>({
    draftName: `findingResolution_${findingId}`,
    initialValues: {
      resolution: refusedWrite?.body.resolution ?? '',
      photos: refusedWrite?.files ?? [],
    },
    validateValues: ({ resolution }) => ({
      resolution:
        finding?.status === 'open'
          ? validateText(resolution, inputLimits.ResolveFindingInput.resolution)
          : closedMessage,
    }),
    async onSubmit({ resolution, photos }) {
      const occurredAt = refusedWrite?.body.occurredAt ?? clock.now().toISOString();
      await enqueue('/findings/{id}/resolve', {
        params: { id: findingId },
        body: { occurredAt, resolution, afterPhotoIds: photos.map(photo => photo.id) },
        files: photos,
        recordType: 'finding',
        sequenceKey: getSequenceKey(findingId),
        replacesId: refusedWrite?.id,
      });
      showToast(t('resolvedToast'));
      navigation.goBack();
    },
  });

  return { finding, form, maxPhotoCount: MAX_PHOTO_COUNT - (finding?.photoIds.length ?? 0) };
}
