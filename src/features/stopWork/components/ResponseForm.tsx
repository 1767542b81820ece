import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import type { ScreenHeaderProps } from '../../../shared/components/containers/ScreenHeader';
import { TextField } from '../../../shared/forms/TextField';
import type { StopWorkRequest } from '../services/requests';
import { RESPONSE_LIMIT, useResponseViewModel } from '../viewmodels/useResponseViewModel';
import { Timeline } from './Timeline';

interface Props {
  request: StopWorkRequest;
  header: ScreenHeaderProps;
  /** The cards above the response field. */
  report: ReactNode;
}

/** An administrator's view of an acknowledged request. */
export function ResponseForm({ request, header, report }: Props): ReactNode {
  const { t } = useTranslation('stopWork');
  const { form, reply, ...confirmation } = useResponseViewModel(request.id);
  return (
    <FormContainer
      {...header}
      hasSyncBanner
      form={{ ...form, errorMessage: form.errorMessage ?? reply.errorMessage }}
      footer={
        <ButtonRow
          secondary={
            <Button
              label={t('response.send')}
              variant="secondary"
              onPress={reply.run}
              isBusy={reply.isRunning}
            />
          }
        >
          <Button
            label={t('response.resolve')}
            icon="check"
            onPress={confirmation.openConfirmation}
            isBusy={form.isSubmitting}
          />
        </ButtonRow>
      }
    >
      {report}
      <Card>
        <TextField
          label={t('response.title')}
          placeholder={t('response.placeholder')}
          hint={t('response.hint')}
          isRequired
          multiline
          value={form.values.response}
          onChangeText={response => form.updateValues({ response })}
          error={form.errors.response}
          maxCharacterCount={RESPONSE_LIMIT.max}
        />
      </Card>
      <Timeline request={request} />
      {confirmation.isConfirmationOpen && (
        <ConfirmDialog
          icon="check"
          title={t('response.confirmTitle')}
          message={t('response.confirmMessage')}
          confirmLabel={t('response.resolve')}
          onConfirm={() => void form.submitForm()}
          onClose={confirmation.closeConfirmation}
        />
      )}
    </FormContainer>
  );
}
