import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { Notice } from '../../../shared/components/Notice';
import { DateTimeField } from '../../../shared/forms/DateTimeField';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { joinDetails } from '../../../shared/utils/text';
import { DocumentField } from '../../files';
import { LicenseNotice } from '../components/LicenseNotice';
import { useCredentialFormViewModel } from '../viewmodels/useCredentialFormViewModel';

export function CredentialFormScreen({ route }: ScreenProps<'CredentialForm'>): ReactNode {
  const { t } = useTranslation(['credentials', 'common']);
  const { kind, userId } = route.params;
  const { form, savedFileId, ...model } = useCredentialFormViewModel(kind, userId);
  const { values, errors, updateValues } = form;
  const today = useToday();
  return (
    <FormContainer
      form={form}
      title={t(kind)}
      subtitle={joinDetails(model.holderName, form.hasDraft && t('common:draftSaved'))}
      footer={
        <Button label={t('common:save')} onPress={form.submitForm} isBusy={form.isSubmitting} />
      }
    >
      <Card>
        <DocumentField
          label={t('document')}
          isRequired
          value={values.newFile}
          savedFileId={savedFileId}
          error={errors.file}
          onChange={newFile => updateValues({ newFile })}
        />
      </Card>
      {kind === 'license' && (
        <Card>
          <TextField
            label={t('licenseNo')}
            isRequired
            autoCorrect={false}
            value={values.licenseNo}
            error={errors.licenseNo}
            onChangeText={licenseNo => updateValues({ licenseNo })}
          />
          <DateTimeField
            mode="date"
            label={t('licenseExpiry')}
            isRequired
            value={values.licenseExpiry}
            error={errors.licenseExpiry}
            onChange={licenseExpiry => updateValues({ licenseExpiry })}
          />
          <LicenseNotice member={values} today={today} />
        </Card>
      )}
      {model.holderName === undefined && <Notice tone="info" icon="lock" text={t('privacy')} />}
      {savedFileId && (
        <Button
          label={t('common:delete')}
          icon="trash-2"
          variant="dangerLink"
          onPress={() => model.setIsDeleting(true)}
        />
      )}
      {model.isDeleting && (
        <DeleteDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          onConfirm={model.deleteCredential}
          onClose={() => model.setIsDeleting(false)}
        />
      )}
    </FormContainer>
  );
}
