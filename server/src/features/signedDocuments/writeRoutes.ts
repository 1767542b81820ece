import type { z } from 'zod';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute, type MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { fileProblems } from '../files/index.js';
import { unknownMember } from '../members/index.js';
import { changeAttendees } from './attendees.js';
import { createDraft, deleteDraft, refreshDraftCopy, updateDraft } from './drafts.js';
import { lockManually } from './locking.js';
import { appendNote } from './notes.js';
import * as problems from './problems.js';
import { documentNoteType, signatureRequestType, signedDocumentType } from './recordTypes.js';
import { remindAttendees } from './reminders.js';
import { requestSignatures } from './requests.js';
import * as schemas from './schemas.js';
import { signDocument } from './signing.js';
import { signedDocuments } from './tables.js';

const documentWrite = {
  method: 'post',
  access: 'admin',
  siteOf: signedDocuments,
  params: idParamsSchema,
} as const;
const documentChange = {
  ...documentWrite,
  status: 200,
  response: signedDocumentType.schema,
} as const;

function getDocumentRecord(
  write: MemberWrite,
  id: string,
): Promise<z.output<typeof signedDocumentType.schema>> {
  return getRecord(write.transaction, signedDocumentType, write.actor, id);
}

export const writeRoutes = [
  defineWriteRoute({
    name: 'createSignedDocument',
    summary: 'Creates a draft with a copy of its daily work or risk assessment',
    method: 'post',
    path: '/signed-documents',
    access: 'admin',
    body: schemas.createDraftInputSchema,
    status: 201,
    response: signedDocumentType.schema,
    problems: [problems.sourceUnavailable, problems.sourceTooLarge],
    async handle(write, { body }) {
      await createDraft(write, body);
      return getDocumentRecord(write, body.id);
    },
  }),
  defineWriteRoute({
    ...documentChange,
    name: 'updateSignedDocument',
    summary: "Replaces a draft's editable fields",
    method: 'put',
    path: '/signed-documents/{id}',
    body: schemas.updateDraftInputSchema,
    problems: [problems.notADraft, unknownMember, ...fileProblems],
    async handle(write, { params, body }) {
      await updateDraft(write, params.id, body);
      return getDocumentRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...documentChange,
    name: 'refreshSignedDocumentCopy',
    summary: "Copies a draft's daily work or risk assessment again",
    path: '/signed-documents/{id}/refresh-copy',
    body: schemas.versionInputSchema,
    problems: [problems.notADraft, problems.sourceUnavailable, problems.sourceTooLarge],
    async handle(write, { params, body }) {
      await refreshDraftCopy(write, params.id, body.version);
      return getDocumentRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...documentWrite,
    name: 'deleteSignedDocument',
    summary: "Deletes the caller's own draft",
    method: 'delete',
    path: '/signed-documents/{id}',
    status: 204,
    problems: [problems.notADraft, problems.notDraftAuthor],
    handle: (write, { params }) => deleteDraft(write, params.id),
  }),
  defineWriteRoute({
    ...documentChange,
    name: 'requestSignatures',
    summary: "Freezes a draft's content and alerts its attendees",
    path: '/signed-documents/{id}/request-signatures',
    body: schemas.versionInputSchema,
    problems: [
      problems.notADraft,
      problems.attendeesRequired,
      problems.sourceUnavailable,
      unknownMember,
    ],
    async handle(write, { params, body }) {
      await requestSignatures(write, params.id, body.version);
      return getDocumentRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...documentChange,
    name: 'changeAttendees',
    summary: 'Adds attendees and removes unsigned ones during signing',
    path: '/signed-documents/{id}/attendees',
    body: schemas.changeAttendeesInputSchema,
    problems: [
      problems.documentIsDraft,
      problems.documentLocked,
      problems.alreadySigned,
      problems.attendeesRequired,
      problems.tooManyAttendees,
      unknownMember,
    ],
    async handle(write, { params, body }) {
      await changeAttendees(write, params.id, body);
      return getDocumentRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...documentChange,
    name: 'lockSignedDocument',
    summary: 'Locks a document and marks its unsigned attendees late',
    path: '/signed-documents/{id}/lock',
    problems: [problems.documentIsDraft],
    async handle(write, { params }) {
      await lockManually(write, params.id);
      return getDocumentRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...documentWrite,
    name: 'remindAttendees',
    summary: 'Sends an SMS to the unsigned attendees, at most once in 10 minutes',
    path: '/signed-documents/{id}/remind',
    status: 204,
    problems: [problems.documentIsDraft, problems.remindedRecently],
    handle: (write, { params }) => remindAttendees(write, params.id),
  }),
  defineWriteRoute({
    ...documentWrite,
    name: 'appendDocumentNote',
    summary: 'Appends a dated note to a document that is in signing or locked',
    path: '/signed-documents/{id}/notes',
    body: schemas.appendNoteInputSchema,
    status: 201,
    response: documentNoteType.schema,
    problems: [problems.documentIsDraft],
    async handle(write, { params, body }) {
      await appendNote(write, params.id, body);
      return getRecord(write.transaction, documentNoteType, write.actor, body.id);
    },
  }),
  defineWriteRoute({
    ...documentWrite,
    name: 'signDocument',
    summary: "Stores the caller's signature, or one that the calling administrator witnesses",
    path: '/signed-documents/{id}/signatures',
    access: 'member',
    body: schemas.signDocumentInputSchema,
    status: 201,
    response: signatureRequestType.schema,
    problems: [
      problems.signatureNotRequested,
      problems.alreadySigned,
      problems.contentMismatch,
      problems.signatureImageReused,
      ...fileProblems,
    ],
    async handle(write, { params, body }) {
      const requestId = await signDocument(write, params.id, body);
      return getRecord(write.transaction, signatureRequestType, write.actor, requestId);
    },
  }),
];
