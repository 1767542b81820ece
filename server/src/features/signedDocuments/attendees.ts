import { and, eq } from 'drizzle-orm';
import { ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers, recordDeletions } from '../../records/siteWrite.js';
import { listMemberUserIds } from '../members/index.js';
import { lockIfFullySigned } from './locking.js';
import { alreadySigned, attendeesRequired, documentLocked, tooManyAttendees } from './problems.js';
import {
  getFrozenDocument,
  isPendingAttendeeOf,
  isRequestOfUsers,
  updateDocument,
} from './queries.js';
import { documentNoteType, signatureRequestType, signedDocumentType } from './recordTypes.js';
import { alertSigners, insertRequests } from './requests.js';
import { MAX_ATTENDEE_COUNT, type ChangeAttendeesInput } from './schemas.js';
import { documentNotes, signatureRequests, type SignedDocumentRow } from './tables.js';

async function addAttendees(
  write: MemberWrite,
  document: SignedDocumentRow,
  userIds: string[],
): Promise<void> {
  await insertRequests(write, document, 'attendee', userIds);
  await alertSigners(write, document, userIds);
  // A new version moves the existing notes past the new attendees' sync cursors.
  await write.transaction
    .update(documentNotes)
    .set({ version: write.version })
    .where(eq(documentNotes.docId, document.id));
}

async function removeAttendees(
  write: MemberWrite,
  document: SignedDocumentRow,
  userIds: string[],
): Promise<void> {
  const { transaction, siteId } = write;
  const requests = await transaction
    .delete(signatureRequests)
    .where(and(isPendingAttendeeOf(document.id), isRequestOfUsers(userIds)))
    .returning({ id: signatureRequests.id, userId: signatureRequests.userId });
  const notes = await transaction
    .select({ id: documentNotes.id })
    .from(documentNotes)
    .where(eq(documentNotes.docId, document.id));
  const adminIds = await listMemberUserIds(transaction, siteId, 'admin');
  const formerViewerIds = userIds.filter(
    userId => userId !== document.leaderId && !adminIds.includes(userId),
  );
  await recordDeletions(write, [
    ...requests.map(({ id, userId }) => ({
      type: signatureRequestType,
      recordId: id,
      userIds: [userId, ...adminIds],
    })),
    ...notes.map(({ id }) => ({ type: documentNoteType, recordId: id, userIds: formerViewerIds })),
    { type: signedDocumentType, recordId: document.id, userIds: formerViewerIds },
  ]);
}

/** Ignores an added user who is an attendee and a removed one who is not, so it can be repeated. */
export async function changeAttendees(
  write: MemberWrite,
  id: string,
  input: ChangeAttendeesInput,
): Promise<void> {
  const document = await getFrozenDocument(write, id);
  if (document.status === 'locked') {
    throw new ProblemError(documentLocked);
  }
  const attendees = await write.transaction
    .select({ userId: signatureRequests.userId, status: signatureRequests.status })
    .from(signatureRequests)
    .where(and(eq(signatureRequests.docId, id), eq(signatureRequests.signerRole, 'attendee')));
  const statusByUserId = new Map(attendees.map(({ userId, status }) => [userId, status]));
  const addedUserIds = [...new Set(input.addedUserIds)].filter(
    userId => !statusByUserId.has(userId),
  );
  const removedUserIds = [...new Set(input.removedUserIds)].filter(userId =>
    statusByUserId.has(userId),
  );
  if (removedUserIds.some(userId => statusByUserId.get(userId) === 'signed')) {
    throw new ProblemError(alreadySigned);
  }
  const attendeeCount = attendees.length + addedUserIds.length - removedUserIds.length;
  if (attendeeCount === 0) {
    throw new ProblemError(attendeesRequired);
  }
  if (attendeeCount > MAX_ATTENDEE_COUNT) {
    throw new ProblemError(tooManyAttendees);
  }

  if (addedUserIds.length > 0) {
    await addAttendees(write, document, addedUserIds);
  }
  await removeAttendees(write, document, removedUserIds);
  // A new version delivers the document to the new attendees, and the new count to the others.
  await updateDocument(write, id);
  announceToUsers(write, [document.leaderId, ...statusByUserId.keys()]);
  await lockIfFullySigned(write, document);
  write.auditDetails = { addedUserIds, removedUserIds };
}
