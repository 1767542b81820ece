import { eq } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { createFieldError, duplicateId, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { recordDeletion } from '../../records/siteWrite.js';
import { getSiteDate } from '../../utils/siteTime.js';
import { claimFiles } from '../files/index.js';
import { getMemberships, listMemberUserIds } from '../members/index.js';
import { isMeetingKind } from './kinds.js';
import { notADraft, notDraftAuthor } from './problems.js';
import { getDocument, getDraft, updateDocument } from './queries.js';
import { signedDocumentType } from './recordTypes.js';
import type { CreateDraftInput, UpdateDraftInput } from './schemas.js';
import { copySource } from './sourceCopy.js';
import { signedDocuments, type SignedDocumentRow } from './tables.js';

/** Returns the `sourceId` that `document` was created with; undefined for a meeting record. */
function getSourceId(document: SignedDocumentRow): string | undefined {
  return document.dailyWorkId ?? document.copy.sources[0]?.id;
}

/** Repeating the call with the same `input` changes nothing. */
export async function createDraft(write: MemberWrite, input: CreateDraftInput): Promise<void> {
  const { transaction, siteId, version, now, actor } = write;
  const { id, kind, sourceId } = input;
  const source = await copySource(write, kind, sourceId);
  const inserted = await transaction
    .insert(signedDocuments)
    .values({
      ...source,
      id,
      siteId,
      version,
      kind,
      status: 'draft',
      authorId: actor.userId,
      createdAt: now,
      startsAt: kind === 'tbm' && source.date === getSiteDate(now) ? now : null,
      leaderId: actor.userId,
      leaderName: actor.name,
    })
    .onConflictDoNothing()
    .returning({ id: signedDocuments.id });
  if (inserted.length === 0) {
    const existing = getFirstRow(
      await transaction.select().from(signedDocuments).where(eq(signedDocuments.id, id)),
    );
    if (
      existing.siteId !== siteId ||
      existing.authorId !== actor.userId ||
      existing.kind !== kind ||
      (!isMeetingKind(kind) && getSourceId(existing) !== sourceId)
    ) {
      throw new ProblemError(duplicateId);
    }
  }
}

function assertKnownRiskRows(draft: SignedDocumentRow, input: UpdateDraftInput): void {
  const riskRowIds = new Set(draft.copy.riskRows.map(row => row.id));
  if (input.keyRiskRowId && !riskRowIds.has(input.keyRiskRowId)) {
    throw createFieldError('keyRiskRowId', 'Expected the id of a row in copy.riskRows');
  }
  // Deleting each id also detects a row that is checked twice.
  if (!input.controlChecks.every(check => riskRowIds.delete(check.riskRowId))) {
    throw createFieldError('controlChecks', 'Expected distinct ids of rows in copy.riskRows');
  }
}

export async function updateDraft(
  write: MemberWrite,
  id: string,
  input: UpdateDraftInput,
): Promise<void> {
  const { version, attendeeIds, title, ...fields } = input;
  const draft = await getDraft(write, id, version);
  assertKnownRiskRows(draft, input);
  const leader = getFirstRow(
    await getMemberships(write.transaction, write.siteId, [input.leaderId]),
  );
  await getMemberships(write.transaction, write.siteId, attendeeIds);
  const addedPhotoIds = input.photoIds.filter(photoId => !draft.photoIds.includes(photoId));
  await claimFiles(write, addedPhotoIds, 'image');
  const startsAt = input.startsAt ? new Date(input.startsAt) : null;
  await updateDocument(write, id, {
    ...fields,
    ...(isMeetingKind(draft.kind) && {
      title,
      date: startsAt ? getSiteDate(startsAt) : draft.date,
    }),
    startsAt,
    endsAt: input.endsAt ? new Date(input.endsAt) : null,
    leaderName: leader.name,
    draftAttendeeIds: [...new Set(attendeeIds)],
  });
}

/** Copies the draft's source again. Answers about the earlier risk rows no longer apply. */
export async function refreshDraftCopy(
  write: MemberWrite,
  id: string,
  version: number,
): Promise<void> {
  const draft = await getDraft(write, id, version);
  if (isMeetingKind(draft.kind)) {
    return;
  }
  const { copy, title } = await copySource(write, draft.kind, getSourceId(draft));
  await updateDocument(write, id, { copy, title, keyRiskRowId: null, controlChecks: [] });
}

export async function deleteDraft(write: MemberWrite, id: string): Promise<void> {
  const document = await getDocument(write, id);
  if (document.status !== 'draft') {
    throw new ProblemError(notADraft);
  }
  if (document.authorId !== write.actor.userId) {
    throw new ProblemError(notDraftAuthor);
  }
  await write.transaction.delete(signedDocuments).where(eq(signedDocuments.id, id));
  const adminIds = await listMemberUserIds(write.transaction, write.siteId, 'admin');
  await recordDeletion(write, signedDocumentType, id, adminIds);
}
