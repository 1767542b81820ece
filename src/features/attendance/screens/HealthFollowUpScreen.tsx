import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { FlagCard } from '../components/FlagCard';
import { FOLLOW_UP_LIMIT, useFollowUpViewModel } from '../viewmodels/useFollowUpViewModel';

export function HealthFollowUpScreen({ route }: ScreenProps<'HealthFollowUp'>): ReactNode {
  const { t } = useTranslation('attendance');
  const { flag, form } = useFollowUpViewModel(route.params.flagId);
  return (
    <FormContainer
      title={t('followUp.title')}
      subtitle={flag?.workerName}
      form={form}
      footer={
        <Button
          label={t('followUp.submit')}
          icon="check"
          onPress={form.submitForm}
          isBusy={form.isSubmitting}
        />
      }
    >
      {flag && <FlagCard flag={flag} />}
      <Card>
        <TextField
          label={t('followUp.label')}
          isRequired
          multiline
          placeholder={t('followUp.placeholder')}
          hint={t('followUp.help')}
          maxCharacterCount={FOLLOW_UP_LIMIT.max}
          error={form.errors.note}
          value={form.values.note}
          onChangeText={note => form.updateValues({ note })}
        />
      </Card>
    </FormContainer>
  );
}
