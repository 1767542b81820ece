import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { HeaderButton } from '../../../shared/components/HeaderButton';
import { Banner, Notice } from '../../../shared/components/Notice';
import { getDisplayName } from '../../../shared/i18n/displayName';
import { translateErrorCode } from '../../../shared/i18n/errorMessages';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { useAction } from '../../../shared/utils/useAction';
import type { SignedDocument } from '../services/documents';
import { formatRequestTime, type SignatureRequest } from '../services/signatureRequests';
import { AppendedNotes } from './AppendedNotes';
import { DocumentSummary } from './DocumentSummary';
import { SignaturePad, type SignaturePadHandle } from './SignaturePad';

interface Props {
  document: SignedDocument;
  request: SignatureRequest;
  isWitnessed: boolean;
  onSubmit(pngBase64: string): Promise<void>;
}

/** The pad is in the fixed footer, so it is always whole and a stroke never scrolls the summary. */
export function SignatureForm({ document, request, isWitnessed, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const navigation = useStackNavigation();
  const witnessName = getDisplayName(useOwnMember()?.name);
  const signerName = getDisplayName(request.userName);
  const time = formatRequestTime(request, useToday());
  const padRef = useRef<SignaturePadHandle>(null);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const confirmation = useAction(async () => {
    const pngBase64 = await padRef.current?.exportSignature();
    if (pngBase64) {
      await onSubmit(pngBase64);
    } else {
      setInvalidSubmitCount(count => count + 1);
      AccessibilityInfo.announceForAccessibility(t('padEmpty'));
    }
  });
  const errorMessage =
    confirmation.errorMessage ?? (request.refusal && translateErrorCode(request.refusal.code));
  const requestLine = request.requestedByName
    ? t('requestedBy', { time, name: request.requestedByName })
    : t('requested', { time });

  return (
    <FormContainer
      title={t(`signTitles.${document.kind}`)}
      subtitle={isWitnessed ? signerName : requestLine}
      headerActions={
        <HeaderButton
          icon="file-text"
          label={t('readWholeDocument')}
          onPress={() => navigation.navigate('DocumentReader', { documentId: document.id })}
        />
      }
      form={{ invalidSubmitCount, errorMessage }}
      footer={
        <>
          <SignaturePad
            ref={padRef}
            title={t(`${isWitnessed ? 'witnessed' : 'own'}PadTitles.${request.signerRole}`)}
            isValidated={invalidSubmitCount > 0}
          />
          <Button
            label={t('confirmSignature')}
            icon="check"
            onPress={confirmation.run}
            isBusy={confirmation.isRunning}
          />
        </>
      }
    >
      {isWitnessed && (
        <Banner
          tone="info"
          icon="eye"
          title={t('handOverTo', { name: signerName })}
          message={t('witnessedBy', { name: witnessName })}
        />
      )}
      {request.isLate && <Notice tone="warning" icon="clock" text={t('lateNotice')} />}
      <DocumentSummary document={document} />
      <AppendedNotes documentId={document.id} />
    </FormContainer>
  );
}
