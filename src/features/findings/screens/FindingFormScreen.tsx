import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PhotoField } from '../../files';
import { useFindingFormViewModel } from '../viewmodels/useFindingFormViewModel';

const STATUSES = ['open', 'resolved'] as const;

export function FindingFormScreen({ route }: ScreenProps<'FindingForm'>): ReactNode {
  const { t } = useTranslation(['findings', 'common']);
  const { form, ...model } = useFindingFormViewModel(route.params ?? {});
  const { values, errors, updateValues } = form;
  return (
    <FormContainer
      form={form}
      title={t('newFinding')}
      subtitle={form.hasDraft ? t('common:draftSaved') : undefined}
      headerActions={
        form.hasDraft && (
          <HeaderButton
            icon="trash-2"
            label={t('discard')}
            onPress={() => model.setIsDiscarding(true)}
          />
        )
      }
      footer={<Button label={t('save')} onPress={form.submitForm} isBusy={form.isSubmitting} />}
    >
      <Card>
        <TextField
          label={t('hazard')}
          placeholder={t('hazardExample')}
          isRequired
          multiline
          value={values.hazard}
          error={errors.hazard}
          onChangeText={hazard => updateValues({ hazard })}
        />
        <TextField
          label={t('location')}
          placeholder={t('locationExample')}
          isRequired
          value={values.location}
          error={errors.location}
          onChangeText={location => updateValues({ location })}
        />
      </Card>
      <Card>
        <PhotoField
          isRequired
          value={values.photos}
          hint={model.photoHint}
          error={errors.photos}
          onChange={photos => updateValues({ photos })}
        />
      </Card>
      <Card>
        <FieldFrame label={t('status')}>
          <ChipGroup>
            {STATUSES.map(status => (
              <Chip
                key={status}
                label={t(`statuses.${status}`)}
                isSelected={values.status === status}
                onPress={() => updateValues({ status })}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
        <TextField
          label={t('measure')}
          placeholder={t('measureExample')}
          isRequired={values.status === 'resolved'}
          multiline
          value={values.measure}
          error={errors.measure}
          onChangeText={measure => updateValues({ measure })}
        />
      </Card>
      {model.isDiscarding && (
        <DeleteDialog
          title={t('discardTitle')}
          message={t('discardMessage')}
          confirmLabel={t('discard')}
          onConfirm={model.discardDraft}
          onClose={() => model.setIsDiscarding(false)}
        />
      )}
    </FormContainer>
  );
}
