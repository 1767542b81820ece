import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers, recordAudit } from '../../records/siteWrite.js';
import {
  getFrozenDocument,
  isPendingAttendeeOf,
  listSignerIds,
  updateDocument,
} from './queries.js';
import { signatureRequests, type SignedDocumentRow } from './tables.js';

async function lockDocument(
  write: MemberWrite,
  id: string,
  lockedByName: string | null,
): Promise<void> {
  await write.transaction
    .update(signatureRequests)
    .set({ isLate: true, version: write.version })
    .where(isPendingAttendeeOf(id));
  await updateDocument(write, id, { status: 'locked', lockedAt: write.now, lockedByName });
  announceToUsers(write, await listSignerIds(write, id));
}

/** Writes on one site are serialized, so exactly one of them finds no pending attendee. */
export async function lockIfFullySigned(
  write: MemberWrite,
  document: SignedDocumentRow,
): Promise<void> {
  if (document.status !== 'signing') {
    return;
  }
  if ((await write.transaction.$count(signatureRequests, isPendingAttendeeOf(document.id))) === 0) {
    await lockDocument(write, document.id, null);
    await recordAudit(write, {
      actorId: null,
      action: 'lockFullySignedDocument',
      recordId: document.id,
    });
  }
}

/** Changes nothing if the last signature has locked the document in the meantime. */
export async function lockManually(write: MemberWrite, id: string): Promise<void> {
  const document = await getFrozenDocument(write, id);
  if (document.status === 'signing') {
    await lockDocument(write, id, write.actor.name);
  }
}
