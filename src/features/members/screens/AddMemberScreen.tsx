import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Chip, ChipGroup } from '../../../shared/components/Chip';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { HealthConsentTerms, ProfileFields } from '../../profile';
import { useAddMemberForm } from '../viewmodels/useAddMemberForm';

export function AddMemberScreen(): ReactNode {
  const { t } = useTranslation(['members', 'profile']);
  const { form, isNameTaken } = useAddMemberForm();
  const { values, errors, updateValues } = form;
  return (
    <FormContainer
      title={t('add.title')}
      subtitle={t('add.subtitle')}
      form={form}
      footer={
        <Button
          label={t('add.submit')}
          icon="user-plus"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      <ProfileFields
        values={values}
        errors={errors}
        nameHint={isNameTaken ? t('add.nameTaken') : undefined}
        onChange={updateValues}
      />
      <Card>
        <FieldFrame
          label={t('profile:consent.title')}
          isRequired
          hint={t('add.consentHint')}
          error={errors.hasHealthConsent}
        >
          <ChipGroup>
            <Chip
              label={t('add.consentGiven')}
              isSelected={values.hasHealthConsent === true}
              onPress={() => updateValues({ hasHealthConsent: true })}
            />
            <Chip
              label={t('noConsent')}
              isSelected={values.hasHealthConsent === false}
              onPress={() => updateValues({ hasHealthConsent: false })}
            />
          </ChipGroup>
        </FieldFrame>
        <HealthConsentTerms />
      </Card>
    </FormContainer>
  );
}
