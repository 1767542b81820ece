import { sql } from 'drizzle-orm';
import { getFirstRow } from '../../database/rows.js';
import { createFieldError, ProblemError } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { announceToUsers } from '../../records/siteWrite.js';
import { alertUsers } from '../alerts/index.js';
import { getMemberships } from '../members/index.js';
import { memberships } from '../members/tables.js';
import { isMeetingKind, type SignerRole } from './kinds.js';
import { computeContentSha256 } from './contentHash.js';
import { attendeesRequired } from './problems.js';
import { getDraft, updateDocument } from './queries.js';
import { getSourceWork } from './sourceCopy.js';
import { signatureRequests, type SignedDocumentRow } from './tables.js';

const REQUIRED_MEETING_FIELDS = ['title', 'startsAt', 'endsAt', 'location', 'description'] as const;

/** Inserts one request per user with one statement. Throws `unknown_member` for a non-member. */
export async function insertRequests(
  write: MemberWrite,
  document: SignedDocumentRow,
  signerRole: SignerRole,
  userIds: string[],
): Promise<void> {
  const { transaction, siteId, version, now, actor } = write;
  await getMemberships(transaction, siteId, userIds);
  await transaction.execute(sql`
    insert into ${signatureRequests} (site_id, version, doc_id, doc_kind, doc_date, doc_title,
      signer_role, requested_at, requested_by_name, user_id, user_name, crew)
    select ${siteId}, ${version}, ${document.id}, ${document.kind}, ${document.date},
      ${document.title}, ${signerRole}, ${now}, ${actor.name}, user_id, name, crew
    from ${memberships}
    where site_id = ${siteId} and user_id = any(${sql.param(userIds)}::uuid[])`);
  announceToUsers(write, userIds);
}

export async function alertSigners(
  write: MemberWrite,
  document: SignedDocumentRow,
  userIds: string[],
): Promise<void> {
  await alertUsers(write, [...new Set(userIds)], {
    kind: 'signatureRequested',
    recordId: document.id,
    parameters: { docKind: document.kind, title: document.title },
  });
}

async function assertReadyForSigning(write: MemberWrite, draft: SignedDocumentRow): Promise<void> {
  const missingField = REQUIRED_MEETING_FIELDS.find(field => !draft[field]);
  if (isMeetingKind(draft.kind) && missingField) {
    throw createFieldError(missingField, `Required for kind ${draft.kind}`);
  }
  if (draft.draftAttendeeIds.length === 0) {
    throw new ProblemError(attendeesRequired);
  }
  if (draft.dailyWorkId) {
    await getSourceWork(write, draft.dailyWorkId);
  }
}

/** Freezes the draft's content and asks its attendees and its leader to sign. */
export async function requestSignatures(
  write: MemberWrite,
  id: string,
  version: number,
): Promise<void> {
  const draft = await getDraft(write, id, version);
  await assertReadyForSigning(write, draft);
  const { leaderId, draftAttendeeIds } = draft;
  const leader = getFirstRow(await getMemberships(write.transaction, write.siteId, [leaderId]));
  const contentSha256 = computeContentSha256({ ...draft, leaderName: leader.name });
  await updateDocument(write, id, {
    status: 'signing',
    requestedAt: write.now,
    protectedWorkId: draft.dailyWorkId,
    leaderName: leader.name,
    draftAttendeeIds: [],
    contentSha256,
  });
  await insertRequests(write, draft, 'attendee', draftAttendeeIds);
  await insertRequests(write, draft, 'leader', [leaderId]);
  const isLedByActor = leaderId === write.actor.userId;
  await alertSigners(
    write,
    draft,
    isLedByActor ? draftAttendeeIds : [...draftAttendeeIds, leaderId],
  );
  write.auditDetails = { contentSha256, attendeeCount: draftAttendeeIds.length };
}
