import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ConfirmationView } from '../../../shared/components/ConfirmationView';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { getDisplayName } from '../../../shared/i18n/displayName';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';
import { DocumentSummary } from '../components/DocumentSummary';
import { DocumentUnavailable } from '../components/DocumentUnavailable';
import { RequestStatusPill } from '../components/RequestStatusPill';
import { SignatureDetails } from '../components/SignatureDetails';
import { SignatureForm } from '../components/SignatureForm';
import { formatDocumentTime } from '../services/documents';
import { getSignedAt } from '../services/signatureRequests';
import { useDocumentTitle } from '../viewmodels/useDocumentTitle';
import { useSignDocumentViewModel } from '../viewmodels/useSignDocumentViewModel';

export function SignDocumentScreen({ navigation, route }: ScreenProps<'SignDocument'>): ReactNode {
  const { t } = useTranslation('signatures');
  const getTitle = useDocumentTitle();
  const today = useToday();
  const { document, request, nextRequest, loadState, isWitnessed, step, submitSignature } =
    useSignDocumentViewModel(route.params);
  // A stroke to the right must not start the swipe back of iOS.
  useEffect(() => navigation.setOptions({ gestureEnabled: step !== 'pad' }), [navigation, step]);

  if (!document || !request) {
    return (
      <DetailContainer
        title={t('signature')}
        loadState={loadState}
        emptyState={<DocumentUnavailable />}
      />
    );
  }
  const signedAt = getSignedAt(request);
  if (step === 'pad' || !signedAt) {
    return (
      <SignatureForm
        document={document}
        request={request}
        isWitnessed={isWitnessed}
        onSubmit={submitSignature}
      />
    );
  }
  if (step === 'confirmation') {
    return (
      <ConfirmationView
        title={
          isWitnessed ? t('signedBy', { name: getDisplayName(request.userName) }) : t('signed')
        }
        time={formatTime(signedAt)}
        message={joinDetails(t(`kinds.${document.kind}`), getTitle(document.kind, document.title))}
        isPending={request.queued !== undefined}
        doneLabel={isWitnessed ? t('nextAttendee') : undefined}
        onDone={navigation.goBack}
      >
        {nextRequest && !isWitnessed && (
          <Button
            label={t('signNext')}
            icon="edit-3"
            onPress={() =>
              navigation.replace('SignDocument', {
                documentId: nextRequest.docId,
                signerRole: nextRequest.signerRole,
              })
            }
          />
        )}
      </ConfirmationView>
    );
  }
  return (
    <DetailContainer
      title={t(`kinds.${document.kind}`)}
      subtitle={formatDocumentTime(document, today)}
      headerActions={<RequestStatusPill request={request} />}
      loadState={loadState}
    >
      <DocumentSummary document={document} />
      <Card>
        <SignatureDetails request={request} />
      </Card>
    </DetailContainer>
  );
}
