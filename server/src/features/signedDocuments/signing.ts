import { and, eq } from 'drizzle-orm';
import { forbidden, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { claimFiles } from '../files/index.js';
import { lockIfFullySigned } from './locking.js';
import {
  alreadySigned,
  contentMismatch,
  signatureImageReused,
  signatureNotRequested,
} from './problems.js';
import { getDocument } from './queries.js';
import type { SignDocumentInput } from './schemas.js';
import { signatureRequests, signatures } from './tables.js';

async function getPendingRequest(
  write: MemberWrite,
  docId: string,
  { signerId, signerRole }: SignDocumentInput,
): Promise<typeof signatureRequests.$inferSelect> {
  const [request] = await write.transaction
    .select()
    .from(signatureRequests)
    .where(
      and(
        eq(signatureRequests.docId, docId),
        eq(signatureRequests.userId, signerId),
        eq(signatureRequests.signerRole, signerRole),
      ),
    );
  if (!request) {
    throw new ProblemError(signatureNotRequested);
  }
  if (request.status === 'signed') {
    throw new ProblemError(alreadySigned);
  }
  return request;
}

/** Stores a signature, with the actor as its witness if the signer is another member. Returns the request's id. */
export async function signDocument(
  write: MemberWrite,
  docId: string,
  input: SignDocumentInput,
): Promise<string> {
  const { transaction, version, now, actor } = write;
  const { signerId, fileId, contentSha256 } = input;
  const isWitnessed = signerId !== actor.userId;
  if (isWitnessed && actor.role !== 'admin') {
    throw new ProblemError(forbidden);
  }
  const request = await getPendingRequest(write, docId, input);
  const document = await getDocument(write, docId);
  if (contentSha256 !== document.contentSha256) {
    throw new ProblemError(contentMismatch);
  }
  await claimFiles(write, [fileId], 'image');
  const inserted = await transaction
    .insert(signatures)
    .values({
      requestId: request.id,
      fileId,
      signedAt: new Date(input.occurredAt),
      receivedAt: now,
      contentSha256,
      ...(isWitnessed && { witnessId: actor.userId, witnessName: actor.name }),
    })
    .onConflictDoNothing({ target: signatures.fileId })
    .returning({ requestId: signatures.requestId });
  if (inserted.length === 0) {
    throw new ProblemError(signatureImageReused);
  }
  await transaction
    .update(signatureRequests)
    .set({ status: 'signed', userName: isWitnessed ? request.userName : actor.name, version })
    .where(eq(signatureRequests.id, request.id));
  announceToUsers(write, [signerId]);
  await lockIfFullySigned(write, document);
  return request.id;
}
