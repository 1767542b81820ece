import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { RowContent } from '../../../shared/components/Row';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { FileImage, MAX_PHOTO_COUNT, PhotoField } from '../../files';
import { useFindingResolutionViewModel } from '../viewmodels/useFindingResolutionViewModel';

export function FindingResolutionScreen({ route }: ScreenProps<'FindingResolution'>): ReactNode {
  const { t } = useTranslation(['findings', 'common']);
  const { finding, form, maxPhotoCount } = useFindingResolutionViewModel(route.params.findingId);
  const { values, errors, updateValues } = form;
  return (
    <FormContainer
      form={form}
      title={t('resolveTitle')}
      subtitle={form.hasDraft ? t('common:draftSaved') : undefined}
      footer={
        <Button
          label={t('resolveSubmit')}
          icon="check"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      {finding && (
        <Card>
          <RowContent
            title={finding.hazard}
            subtitle={finding.location}
            leading={finding.photoIds[0] && <FileImage fileId={finding.photoIds[0]} />}
          />
        </Card>
      )}
      <Card>
        <TextField
          label={t('resolution')}
          placeholder={t('measureExample')}
          isRequired
          multiline
          value={values.resolution}
          error={errors.resolution}
          onChangeText={resolution => updateValues({ resolution })}
        />
      </Card>
      {maxPhotoCount > 0 ? (
        <Card>
          <PhotoField
            label={t('afterPhotos')}
            hint={t('afterPhotosHint', { maxCount: MAX_PHOTO_COUNT })}
            maxCount={maxPhotoCount}
            value={values.photos}
            onChange={photos => updateValues({ photos })}
          />
        </Card>
      ) : (
        <Notice tone="neutral" icon="image" text={t('photosFull', { maxCount: MAX_PHOTO_COUNT })} />
      )}
    </FormContainer>
  );
}
