import { duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { getFrozenDocument, listSignerIds } from './queries.js';
import type { AppendNoteInput } from './schemas.js';
import { documentNotes } from './tables.js';

export async function appendNote(
  write: MemberWrite,
  docId: string,
  input: AppendNoteInput,
): Promise<void> {
  const { transaction, siteId, version, now, actor } = write;
  await getFrozenDocument(write, docId);
  const inserted = await transaction
    .insert(documentNotes)
    .values({
      ...input,
      siteId,
      version,
      docId,
      authorId: actor.userId,
      authorName: actor.name,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: documentNotes.id });
  if (inserted.length === 0) {
    throw new ProblemError(duplicateId);
  }
  announceToUsers(write, await listSignerIds(write, docId));
}
