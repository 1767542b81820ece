import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { EmergencyCallButtons } from '../../calls';
import { PhotoField } from '../../files';
import { hasPhrase, PHRASE_KEYS, togglePhrase } from '../services/phrases';
import { REQUEST_LIMITS, useRequestFormViewModel } from '../viewmodels/useRequestFormViewModel';

export function StopWorkFormScreen({ route }: ScreenProps<'StopWorkForm'>): ReactNode {
  const { t } = useTranslation(['stopWork', 'common']);
  const viewModel = useRequestFormViewModel(route.params?.replacesId);
  const { form } = viewModel;
  const { description, location, photos } = form.values;

  return (
    <FormContainer
      title={t('title')}
      subtitle={form.hasDraft ? t('common:draftSaved') : undefined}
      form={form}
      footer={
        <Button
          label={t('form.send')}
          icon="send"
          variant="danger"
          onPress={viewModel.sendRequest}
          isBusy={form.isSubmitting}
        />
      }
    >
      <Notice tone="danger" icon="alert-octagon" text={t('form.safetyFirst')} />
      <EmergencyCallButtons />
      <Card>
        <TextField
          label={t('form.description')}
          placeholder={t('form.descriptionPlaceholder')}
          isRequired
          multiline
          value={description}
          onChangeText={text => form.updateValues({ description: text })}
          error={form.errors.description}
          maxCharacterCount={REQUEST_LIMITS.description.max}
        >
          <ChipGroup>
            {PHRASE_KEYS.map(key => t(`phrases.${key}`)).map(phrase => (
              <Chip
                key={phrase}
                label={phrase}
                role="checkbox"
                isSelected={hasPhrase(description, phrase)}
                onPress={() =>
                  form.updateValues({ description: togglePhrase(description, phrase) })
                }
              />
            ))}
          </ChipGroup>
        </TextField>
        <TextField
          label={t('form.location')}
          placeholder={t('form.locationPlaceholder')}
          isRequired
          value={location}
          onChangeText={text => form.updateValues({ location: text })}
          error={form.errors.location}
        />
      </Card>
      <Card>
        <PhotoField value={photos} onChange={value => form.updateValues({ photos: value })} />
      </Card>
      {viewModel.isNoPhotoDialogOpen && (
        <ConfirmDialog
          icon="camera-off"
          tone="danger"
          title={t('form.noPhotoTitle')}
          message={t('form.noPhotoMessage')}
          confirmLabel={t('form.sendWithoutPhoto')}
          onConfirm={() => void form.submitForm()}
          onClose={viewModel.closeNoPhotoDialog}
        />
      )}
    </FormContainer>
  );
}
