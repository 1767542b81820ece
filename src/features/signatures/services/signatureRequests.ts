import type { ErrorCode } from '../../../shared/api/ApiError';
import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { formatDateTime, formatTime, getSiteDate } from '../../../shared/utils/siteTime';

export const SIGN_PATH = '/signed-documents/{id}/signatures';

/** A cached request, with the state of a signature that the server has not accepted. */
export type SignatureRequest = RecordOf<'signatureRequest'> & {
  /** Present while the signature is only on this phone. */
  queued?: { signedAt: string; fileId: string };
  refusal?: { writeId: string; code: ErrorCode };
};
export type SignerRole = SignatureRequest['signerRole'];

/** Shows a request as signed once its signature is queued. Other requests keep their identity. */
export function mergeQueuedSignatures(
  requests: readonly RecordOf<'signatureRequest'>[],
  writes: QueuedWriteOf<typeof SIGN_PATH>[],
): SignatureRequest[] {
  const writesByKey = new Map(
    writes.map(write => [
      `${write.params.id}/${write.body.signerId}/${write.body.signerRole}`,
      write,
    ]),
  );
  return requests.map(request => {
    const write =
      request.status === 'pending' &&
      writesByKey.get(`${request.docId}/${request.userId}/${request.signerRole}`);
    if (!write) {
      return request;
    }
    return write.refusalCode
      ? { ...request, refusal: { writeId: write.id, code: write.refusalCode } }
      : {
          ...request,
          status: 'signed',
          queued: { signedAt: write.body.occurredAt, fileId: write.body.fileId },
        };
  });
}

export function getSignedAt(request: SignatureRequest): string | undefined {
  return request.signature?.signedAt ?? request.queued?.signedAt;
}

/** Returns the time of the request, with its date unless that is `today`. */
export function formatRequestTime({ requestedAt }: SignatureRequest, today: string): string {
  return getSiteDate(requestedAt) === today
    ? formatTime(requestedAt)
    : formatDateTime(requestedAt, today);
}

/** On a large site, a snapshot omits the signed attendees' requests of older locked documents. */
export function hasEveryAttendee(
  document: RecordOf<'signedDocument'>,
  requests: readonly SignatureRequest[],
): boolean {
  const attendees = requests.filter(request => request.signerRole === 'attendee');
  return document.status !== 'locked' || attendees.length >= document.attendeeCount;
}
