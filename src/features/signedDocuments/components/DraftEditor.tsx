import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { DeleteDialog } from '../../../shared/components/DeleteDialog';
import { Banner } from '../../../shared/components/Notice';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatChosenDate } from '../../../shared/utils/siteTime';
import { useIsKeyboardVisible } from '../../../shared/utils/useIsKeyboardVisible';
import type { SignedDocument } from '../../signatures';
import { isMeetingKind } from '../services/draftValues';
import { useDraftEditorViewModel } from '../viewmodels/useDraftEditorViewModel';
import { AttendeesField } from './AttendeesField';
import { CopiedDocumentFields } from './CopiedDocumentFields';
import { DocumentPanel } from './DocumentPanel';
import { MeetingFields } from './MeetingFields';
import { RequestDialog } from './RequestDialog';
import { SourceLinks } from './SourceLinks';
import { StatusPill } from './StatusPill';

export function DraftEditor({ document }: { document: SignedDocument }): ReactNode {
  const { t } = useTranslation(['signedDocuments', 'signatures', 'common']);
  const today = useToday();
  const model = useDraftEditorViewModel(document);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { form, attendees, leader, dialog, runningIntent } = model;
  const isMeeting = isMeetingKind(document.kind);
  const fieldProps = { document, form, leader };
  const closeDialog = (): void => model.setDialog(undefined);

  return (
    <FormContainer
      title={t(`signatures:kinds.${document.kind}`)}
      subtitle={formatChosenDate(form.values.date, today)}
      headerActions={<StatusPill status="draft" />}
      headerSummary={
        !isMeeting &&
        !isKeyboardVisible && <DocumentPanel document={document} leaderName={leader?.name} />
      }
      form={form}
      footer={
        <ButtonRow
          secondary={
            <Button
              label={t('common:save')}
              variant="secondary"
              isBusy={runningIntent === 'save'}
              onPress={() => model.submitDraft('save')}
            />
          }
        >
          <Button
            label={t('requestSignatures')}
            icon="send"
            isBusy={runningIntent === 'request'}
            onPress={() => model.submitDraft('request')}
          />
        </ButtonRow>
      }
    >
      {model.isWorkDeleted && (
        <Banner
          tone="warning"
          icon="alert-triangle"
          title={t('workDeletedTitle')}
          message={t('workDeletedMessage')}
        />
      )}
      {isMeeting && <MeetingFields {...fieldProps} />}
      <AttendeesField documentId={document.id} form={form} attendees={attendees} />
      {!isMeeting && (
        <>
          <CopiedDocumentFields {...fieldProps} />
          <SourceLinks
            sources={document.copy.sources}
            onRefresh={() => model.setDialog('refreshCopy')}
          />
        </>
      )}
      {model.canDelete && (
        <Button
          label={t('deleteDraft')}
          variant="dangerLink"
          icon="trash-2"
          onPress={() => model.setDialog('delete')}
        />
      )}

      {dialog === 'request' && (
        <RequestDialog
          document={document}
          onConfirm={model.requestSignatures}
          onClose={closeDialog}
        />
      )}
      {dialog === 'refreshCopy' && (
        <ConfirmDialog
          icon="refresh-cw"
          title={t('refreshCopyTitle')}
          message={t('refreshCopyMessage')}
          confirmLabel={t('refreshCopy')}
          onConfirm={model.refreshCopy}
          onClose={closeDialog}
        />
      )}
      {dialog === 'delete' && (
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
