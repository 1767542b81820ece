import { useMemo } from 'react';
import { useSite } from '../../../shared/session/SessionContext';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import {
  mergeQueuedSignatures,
  SIGN_PATH,
  type SignatureRequest,
} from '../services/signatureRequests';

/** Every cached request. One whose signature is queued on this phone is signed. */
export function useSignatureRequests(): SignatureRequest[] {
  const requests = useRecords('signatureRequest');
  const writes = useQueuedWrites(SIGN_PATH);
  return useMemo(() => mergeQueuedSignatures(requests, writes), [requests, writes]);
}

/** The signed-in user's requests, newest first. */
export function useOwnRequests(): SignatureRequest[] {
  const { userId } = useSite();
  const requests = useSignatureRequests();
  return useMemo(
    () =>
      sortBy(
        requests.filter(request => request.userId === userId),
        request => request.requestedAt,
        'desc',
      ),
    [requests, userId],
  );
}
