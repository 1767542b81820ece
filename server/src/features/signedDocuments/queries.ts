import { and, eq, sql, type SQL } from 'drizzle-orm';
import { notFound, ProblemError, staleVersion } from '../../http/problem.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { documentIsDraft, notADraft } from './problems.js';
import { signatureRequests, signedDocuments, type SignedDocumentRow } from './tables.js';

export async function getDocument(write: SiteWrite, id: string): Promise<SignedDocumentRow> {
  const [document] = await write.transaction
    .select()
    .from(signedDocuments)
    .where(and(eq(signedDocuments.id, id), eq(signedDocuments.siteId, write.siteId)));
  if (!document) {
    throw new ProblemError(notFound);
  }
  return document;
}

/** Throws unless the document is a draft that is still at `version`. */
export async function getDraft(
  write: SiteWrite,
  id: string,
  version: number,
): Promise<SignedDocumentRow> {
  const document = await getDocument(write, id);
  if (document.status !== 'draft') {
    throw new ProblemError(notADraft);
  }
  if (document.version !== version) {
    throw new ProblemError(staleVersion);
  }
  return document;
}

/** Throws unless the document is in signing or locked. */
export async function getFrozenDocument(write: SiteWrite, id: string): Promise<SignedDocumentRow> {
  const document = await getDocument(write, id);
  if (document.status === 'draft') {
    throw new ProblemError(documentIsDraft);
  }
  return document;
}

export async function updateDocument(
  write: SiteWrite,
  id: string,
  changes: Partial<SignedDocumentRow> = {},
): Promise<void> {
  await write.transaction
    .update(signedDocuments)
    .set({ ...changes, version: write.version })
    .where(eq(signedDocuments.id, id));
}

export function isPendingAttendeeOf(docId: string): SQL | undefined {
  return and(
    eq(signatureRequests.docId, docId),
    eq(signatureRequests.signerRole, 'attendee'),
    eq(signatureRequests.status, 'pending'),
  );
}

export function isRequestOfUsers(userIds: string[]): SQL {
  return sql`${signatureRequests.userId} = any(${sql.param(userIds)}::uuid[])`;
}

/** Returns the user ids of the leader and the attendees, who all see the document. */
export async function listSignerIds(write: SiteWrite, docId: string): Promise<string[]> {
  const rows = await write.transaction
    .select({ userId: signatureRequests.userId })
    .from(signatureRequests)
    .where(eq(signatureRequests.docId, docId));
  return rows.map(row => row.userId);
}
