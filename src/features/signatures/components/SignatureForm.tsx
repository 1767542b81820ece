import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FormContainer } from '../../../shared/components/containers/FormContainer';
import { Banner, Notice } from '../../../shared/components/Notice';
import { translateErrorCode } from '../../../shared/i18n/errorMessages';
import { useOwnMember } from '../../../shared/sync/useRecords';
import { useToday } from '../../../shared/sync/useServerTime';
import { useAction } from '../../../shared/utils/useAction';
import type { SignedDocument } from '../services/documents';
import { formatRequestTime, type SignatureRequest } from '../services/signatureRequests';
import { DocumentSummary } from './DocumentSummary';
import { SignaturePad, type SignaturePadHandle } from './SignaturePad';

interface Props {
  document: SignedDocument;
  request: SignatureRequest;
  isWitnessed: boolean;
  onSubmit(pngBase64: string): Promise<void>;
}

export function SignatureForm({ document, request, isWitnessed, onSubmit }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const witnessName = useOwnMember()?.name ?? '';
  const time = formatRequestTime(request, useToday());
  const padRef = useRef<SignaturePadHandle>(null);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const confirmation = useAction(async () => {
    const pngBase64 = await padRef.current?.exportSignature();
    if (pngBase64) {
      await onSubmit(pngBase64);
    } else {
      setInvalidSubmitCount(count => count + 1);
    }
  });
  const errorMessage =
    confirmation.errorMessage ?? (request.refusal && translateErrorCode(request.refusal.code));
  const ownPadTitle = t(request.signerRole === 'leader' ? 'leaderSignature' : 'yourSignature');

  return (
    <FormContainer
      title={t(`signTitles.${document.kind}`)}
      subtitle={
        request.requestedByName
          ? t('requestedBy', { time, name: request.requestedByName })
          : t('requested', { time })
      }
      form={{ invalidSubmitCount, errorMessage }}
      footer={
        <Button
          label={t('confirmSignature')}
          icon="check"
          onPress={confirmation.run}
          isBusy={confirmation.isRunning}
        />
      }
    >
      {isWitnessed && (
        <Banner
          tone="info"
          icon="eye"
          title={t('handOverTo', { name: request.userName })}
          message={t('witnessedBy', { name: witnessName })}
        />
      )}
      {request.isLate && <Notice tone="warning" icon="clock" text={t('lateNotice')} />}
      <DocumentSummary document={document} />
      <SignaturePad
        ref={padRef}
        title={isWitnessed ? t('signatureOf', { name: request.userName }) : ownPadTitle}
        isValidated={invalidSubmitCount > 0}
      />
    </FormContainer>
  );
}
