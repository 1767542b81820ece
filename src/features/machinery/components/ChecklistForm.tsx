import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { Notice } from '../../../shared/components/Notice';
import { InvalidFieldAnchor } from '../../../shared/forms/InvalidFieldAnchor';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { LicenseNotice } from '../../credentials';
import { PhotoField } from '../../files';
import { countAnswers, type InspectionDraft } from '../services/drafts';
import { getMachineLabel } from '../services/labels';
import { useChecklistViewModel } from '../viewmodels/useChecklistViewModel';
import { ChecklistItemCard } from './ChecklistItemCard';
import { ChecklistProgress } from './ChecklistProgress';
import { ReinspectionNotice } from './ReinspectionNotice';
import { StatusPill } from './StatusPill';
import { SubmitDialog } from './SubmitDialog';

export function ChecklistForm({ draft }: { draft: InspectionDraft }): ReactNode {
  const { t } = useTranslation(['machinery', 'common']);
  const navigation = useStackNavigation();
  const today = useToday();
  const model = useChecklistViewModel(draft);
  const { operator, failure, errors } = model;
  const failedItems = failure?.items.filter(item => item.result === 'fail');
  const editMachine = (): void => navigation.navigate('MachineForm', { draftId: draft.id });
  const closeDialog = (): void => model.setDialog(undefined);
  return (
    <FormContainer
      form={model}
      title={getMachineLabel(draft)}
      subtitle={joinDetails(draft.regNo, operator?.name)}
      headerActions={<StatusPill status="draft" />}
      headerSummary={<ChecklistProgress draft={draft} />}
      footer={<Button label={t('submit')} onPress={model.requestSubmission} />}
    >
      {errors.operator ? (
        <InvalidFieldAnchor isInvalid>
          <Notice
            tone="danger"
            icon="alert-circle"
            text={errors.operator}
            action={{ label: t('common:edit'), onPress: editMachine }}
          />
        </InvalidFieldAnchor>
      ) : (
        operator && <LicenseNotice member={operator} today={today} isRequired />
      )}
      {failure && <ReinspectionNotice failure={failure} />}
      {draft.startDate < today && countAnswers(draft) > 0 && (
        <Notice
          tone="warning"
          icon="clock"
          text={t('startedOn', { date: formatChosenDate(draft.startDate, today) })}
        />
      )}
      {draft.items.map((item, index) => (
        <ChecklistItemCard
          key={item.label}
          number={index + 1}
          item={item}
          error={errors[`items.${index}`]}
          previousNote={failedItems?.find(({ label }) => label === item.label)?.note}
          onChange={changes => model.updateItem(index, changes)}
        />
      ))}
      <Card>
        <PhotoField
          isRequired
          value={draft.photos}
          error={errors.photos}
          onChange={model.updatePhotos}
        />
      </Card>
      <Button label={t('editMachine')} icon="edit-2" variant="secondary" onPress={editMachine} />
      {model.isDeletable && (
        <Button
          label={t('deleteDraft')}
          icon="trash-2"
          variant="dangerLink"
          onPress={() => model.setDialog('delete')}
        />
      )}
      {model.dialog === 'submit' && (
        <SubmitDialog draft={draft} onConfirm={model.submitDraft} onClose={closeDialog} />
      )}
      {model.dialog === 'delete' && (
        <DeleteDialog
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          onConfirm={model.deleteDraft}
          onClose={closeDialog}
        />
      )}
    </FormContainer>
  );
}
