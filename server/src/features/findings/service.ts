import { eq } from 'drizzle-orm';
import { getActionDate } from '../../http/actionTime.js';
import { createFieldError, duplicateId, notFound, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { recordDeletion } from '../../records/siteWrite.js';
import { claimFiles, MAX_PHOTO_COUNT } from '../files/index.js';
import { listMemberUserIds } from '../members/index.js';
import { findingAlreadyResolved, notFindingAuthor } from './problems.js';
import { findingType, type CreateFindingInput, type ResolveFindingInput } from './schemas.js';
import { findings } from './tables.js';

type FindingRow = typeof findings.$inferSelect;

function getResolverFields({ actor }: MemberWrite, occurredAt: string): Partial<FindingRow> {
  return { resolvedAt: new Date(occurredAt), resolverId: actor.userId, resolverName: actor.name };
}

async function getFindingRow({ transaction }: MemberWrite, id: string): Promise<FindingRow> {
  const [row] = await transaction.select().from(findings).where(eq(findings.id, id));
  if (!row) {
    throw new ProblemError(notFound);
  }
  return row;
}

export async function createFinding(
  write: MemberWrite,
  { occurredAt, ...input }: CreateFindingInput,
): Promise<void> {
  await claimFiles(write, input.photoIds, 'image');
  const { rowCount } = await write.transaction
    .insert(findings)
    .values({
      ...(input.status === 'resolved' && getResolverFields(write, occurredAt)),
      ...input,
      version: write.version,
      date: getActionDate(write, occurredAt),
      authorId: write.actor.userId,
      authorName: write.actor.name,
      createdAt: new Date(occurredAt),
      receivedAt: write.now,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ProblemError(duplicateId);
  }
}

export async function resolveFinding(
  write: MemberWrite,
  id: string,
  { occurredAt, ...input }: ResolveFindingInput,
): Promise<void> {
  const finding = await getFindingRow(write, id);
  if (finding.status === 'resolved') {
    throw new ProblemError(findingAlreadyResolved);
  }
  const remainingCount = MAX_PHOTO_COUNT - finding.photoIds.length;
  if (input.afterPhotoIds.length > remainingCount) {
    throw createFieldError('afterPhotoIds', `Expected at most ${remainingCount} file ids`);
  }
  await claimFiles(write, input.afterPhotoIds, 'image');
  await write.transaction
    .update(findings)
    .set({
      ...input,
      ...getResolverFields(write, occurredAt),
      status: 'resolved',
      version: write.version,
    })
    .where(eq(findings.id, id));
}

/** The audit log keeps the whole row, and its photos stay stored. */
export async function deleteFinding(write: MemberWrite, id: string): Promise<void> {
  const finding = await getFindingRow(write, id);
  if (finding.authorId !== write.actor.userId) {
    throw new ProblemError(notFindingAuthor);
  }
  await write.transaction.delete(findings).where(eq(findings.id, id));
  const administratorIds = await listMemberUserIds(write.transaction, write.siteId, 'admin');
  await recordDeletion(write, findingType, id, administratorIds);
  write.auditDetails = finding;
}
