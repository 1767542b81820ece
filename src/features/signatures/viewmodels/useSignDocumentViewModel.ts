import { useState } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';
import type { RouteParams } from '../../../shared/navigation/routes';
import { useSite } from '../../../shared/session/SessionContext';
import { useEnqueue } from '../../../shared/sync/useQueue';
import type { LoadState } from '../../../shared/sync/useRecords';
import { createId } from '../../../shared/utils/ids';
import { SECOND_MS } from '../../../shared/utils/siteTime';
import type { SignedDocument } from '../services/documents';
import { SIGN_PATH, type SignatureRequest } from '../services/signatureRequests';
import { useOwnRequests } from './useSignatureRequests';
import { useSignedDocument } from './useSignedDocument';

const OUTCOME_TIMEOUT_MS = 3 * SECOND_MS;

interface SignDocumentViewModel {
  document?: SignedDocument;
  request?: SignatureRequest;
  /** Another request that waits for the signed-in user. */
  nextRequest?: SignatureRequest;
  loadState: LoadState;
  isWitnessed: boolean;
  /** `confirmation` follows a signature made on this screen; `signed` is an earlier one. */
  step: 'pad' | 'confirmation' | 'signed';
  submitSignature(pngBase64: string): Promise<void>;
}

export function useSignDocumentViewModel(
  params: RouteParams['SignDocument'],
): SignDocumentViewModel {
  const { clock, fileStore } = useDevice();
  const { userId } = useSite();
  const enqueue = useEnqueue();
  const { document, requests, loadState } = useSignedDocument(params.documentId);
  const ownRequests = useOwnRequests();
  const [submission, setSubmission] = useState<{ requestId: string; isWaiting: boolean }>();

  const { signerId = userId, signerRole } = params;
  const candidates = requests.filter(
    candidate =>
      candidate.userId === signerId && (!signerRole || candidate.signerRole === signerRole),
  );
  const request =
    candidates.find(candidate => candidate.id === submission?.requestId) ??
    candidates.find(candidate => candidate.status === 'pending') ??
    candidates[0];

  async function submitSignature(pngBase64: string): Promise<void> {
    if (!request || !document?.contentSha256) {
      return;
    }
    const occurredAt = clock.now().toISOString();
    const fileId = createId();
    const name = `${fileId}.png`;
    const size = await fileStore.writeBase64(name, pngBase64);
    setSubmission({ requestId: request.id, isWaiting: true });
    const write = await enqueue(SIGN_PATH, {
      params: { id: document.id },
      body: {
        signerId,
        signerRole: request.signerRole,
        fileId,
        occurredAt,
        contentSha256: document.contentSha256,
      },
      recordType: 'signatureRequest',
      files: [{ id: fileId, name, mime: 'image/png', size }],
      replacesId: request.refusal?.writeId,
    });
    await write.waitForOutcome(OUTCOME_TIMEOUT_MS);
    setSubmission({ requestId: request.id, isWaiting: false });
  }

  const signedStep = submission ? 'confirmation' : 'signed';
  return {
    document,
    request,
    nextRequest: ownRequests.find(other => other.status === 'pending' && other.id !== request?.id),
    loadState,
    isWitnessed: signerId !== userId,
    step: request?.status === 'signed' && !submission?.isWaiting ? signedStep : 'pad',
    submitSignature,
  };
}
