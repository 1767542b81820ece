import { sortBy } from '../../../shared/utils/collections';
import type { SignatureRequest, SignedDocument } from '../../signatures';

/** Returns the attendees' requests: unsigned ones first, each group by name. */
export function selectAttendees(requests: readonly SignatureRequest[]): SignatureRequest[] {
  return sortBy(
    requests.filter(request => request.signerRole === 'attendee'),
    request => `${request.status === 'pending' ? 0 : 1}${request.userName}`,
  );
}

/** Counts the attendees who have yet to sign an open document, or one of `today`. */
export function countAwaitedSignatures(
  requests: readonly SignatureRequest[],
  today: string,
): number {
  return requests.filter(
    ({ signerRole, status, isLate, docDate }) =>
      signerRole === 'attendee' && status === 'pending' && (!isLate || docDate === today),
  ).length;
}

/** Returns the documents of `date`; for `today`, also those of other dates that are still open. */
export function selectDocuments(
  documents: readonly SignedDocument[],
  date: string,
  today: string,
): SignedDocument[] {
  const listed = documents.filter(
    document => document.date === date || (date === today && document.status !== 'locked'),
  );
  return sortBy(listed, document => `${document.status === 'locked' ? 1 : 0}${document.createdAt}`);
}
