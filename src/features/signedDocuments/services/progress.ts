import { sortBy } from '../../../shared/utils/collections';
import type { SignatureRequest, SignedDocument } from '../../signatures';

const STATUS_PRECEDENCE = ['signing', 'locked', 'draft'];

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

/** Returns the log whose status stands for the work, if it has one. */
export function findWorkLog(
  documents: readonly SignedDocument[],
  dailyWorkId: string,
): SignedDocument | undefined {
  const logs = documents.filter(document => document.dailyWorkId === dailyWorkId);
  return sortBy(logs, log => STATUS_PRECEDENCE.indexOf(log.status))[0];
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
