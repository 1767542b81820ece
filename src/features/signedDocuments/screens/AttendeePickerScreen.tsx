import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ErrorNotice } from '../../../shared/components/ErrorNotice';
import { useStackNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import { useAction } from '../../../shared/utils/useAction';
import type { SignatureRequest, SignedDocument } from '../../signatures';
import { AttendeeChecklist } from '../components/AttendeeChecklist';
import { DocumentLoader } from '../components/DocumentLoader';
import { useAttendeeChanges } from '../viewmodels/useAttendeeChanges';
import { useDraftValues } from '../viewmodels/useDraftValues';

function DraftAttendees({ document }: { document: SignedDocument }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [values, updateValues] = useDraftValues(document);
  return (
    <AttendeeChecklist
      selectedIds={values.attendeeIds}
      onChange={attendeeIds => updateValues({ attendeeIds })}
      footer={<Button label={t('done')} icon="check" onPress={navigation.goBack} />}
    />
  );
}

function SigningAttendees({
  documentId,
  requests,
}: {
  documentId: string;
  requests: SignatureRequest[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { selectedIds, signedIds, changeSelection, saveChanges } = useAttendeeChanges(
    documentId,
    requests,
  );
  const save = useAction(async () => {
    await saveChanges();
    navigation.goBack();
  });
  return (
    <AttendeeChecklist
      selectedIds={selectedIds}
      signedIds={signedIds}
      onChange={changeSelection}
      footer={
        <>
          <ErrorNotice message={save.errorMessage} />
          <Button label={t('save')} icon="check" isBusy={save.isRunning} onPress={save.run} />
        </>
      }
    />
  );
}

export function AttendeePickerScreen({ route }: ScreenProps<'AttendeePicker'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {({ document, requests }) =>
        document.status === 'draft' ? (
          <DraftAttendees document={document} />
        ) : (
          <SigningAttendees documentId={document.id} requests={requests} />
        )
      }
    </DocumentLoader>
  );
}
