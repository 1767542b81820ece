import { sortBy } from '../../../shared/utils/collections';
import type { SignatureRequest, SignedDocument } from '../../signatures';

/** Returns the attendees' requests: unsigned ones first, each group by name. */
export function selectAttendees(requests: readonly SignatureRequest[]): SignatureRequest[] {
  return sortBy(
    requests.filter(request => request.signerRole === 'attendee'),
    request => `${request.status === 'pending' ? 0 : 1}${request.userName}`,
  );
}

/**
 * `requests` are those of `document`, and can be incomplete. A snapshot omits signed requests of a
 * locked document, and the pending requests of a new one arrive after the document itself.
 */
export function countSignedAttendees(
  document: SignedDocument,
  requests: readonly SignatureRequest[],
): number {
  const attendees = requests.filter(request => request.signerRole === 'attendee');
  const pendingCount = attendees.filter(request => request.status === 'pending').length;
  return (document.status === 'locked' ? document.attendeeCount : attendees.length) - pendingCount;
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
