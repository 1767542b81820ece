import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/Row';
import { StateMessage } from '../../../shared/components/StateMessage';
import { SelectField } from '../../../shared/forms/SelectField';
import { TextField } from '../../../shared/forms/TextField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { useListOptions } from '../../lists';
import { WebDocumentLink } from '../../webDocuments';
import { useDailyWorkFormViewModel } from '../viewmodels/useDailyWorkFormViewModel';

export function DailyWorkFormScreen({ route }: ScreenProps<'DailyWorkForm'>): ReactNode {
  const { t } = useTranslation(['dailyWorks', 'common']);
  const dailyWorkId = route.params?.dailyWorkId;
  const { date, work, form, planOptions, selectWorkType, deleteWork } =
    useDailyWorkFormViewModel(dailyWorkId);
  const { values, errors, updateValues } = form;
  const workTypeOptions = useListOptions('workTypes');
  const detailTypeOptions = useListOptions('workTypes', values.workType);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (dailyWorkId && !work) {
    return (
      <DetailContainer title={t('editTitle')}>
        <StateMessage
          icon="slash"
          tone="neutral"
          title={t('deleted')}
          message={t('deletedMessage')}
        />
      </DetailContainer>
    );
  }
  return (
    <FormContainer
      title={dailyWorkId ? t('editTitle') : t('add')}
      subtitle={joinDetails(formatDate(date), form.hasDraft && t('common:draftSaved'))}
      form={form}
      footer={<Button label={t('save')} onPress={form.submitForm} isBusy={form.isSubmitting} />}
    >
      {planOptions.length === 0 && <Notice tone="warning" icon="file-text" text={t('noPlans')} />}
      <Card>
        <SelectField
          label={t('workType')}
          isRequired
          options={workTypeOptions}
          value={values.workType}
          onChange={selectWorkType}
          error={errors.workType}
        />
        <SelectField
          label={t('detailType')}
          isRequired
          options={detailTypeOptions}
          value={values.detailType}
          onChange={detailType => updateValues({ detailType })}
          hint={values.workType ? undefined : t('detailTypeHint')}
          error={errors.detailType}
        />
        <SelectField
          label={t('workPlan')}
          isRequired
          options={planOptions}
          value={values.workPlanId}
          onChange={workPlanId => updateValues({ workPlanId })}
          error={errors.workPlanId}
        />
        <TextField
          label={t('location')}
          placeholder={t('locationPlaceholder')}
          value={values.location}
          onChangeText={location => updateValues({ location })}
          error={errors.location}
        />
      </Card>
      {values.workPlanId !== '' && (
        <RowGroup>
          <WebDocumentLink documentId={values.workPlanId} storedTitle={work?.workPlanTitle} />
        </RowGroup>
      )}
      {work && (
        <Button
          label={t('delete')}
          icon="trash-2"
          variant="dangerLink"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          onConfirm={deleteWork}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </FormContainer>
  );
}
