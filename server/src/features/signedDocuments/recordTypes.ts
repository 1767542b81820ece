import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { dateSchema, instantSchema } from '../../http/schemas.js';
import type { Viewer } from '../../records/member.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { controlCheckSchema, documentCopySchema } from './content.js';
import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  NOTE_KINDS,
  REQUEST_STATUSES,
  SIGNER_ROLES,
} from './kinds.js';
import {
  belongsToSnapshotDocument,
  isDocumentInSnapshot,
  isRequestInSnapshot,
} from './snapshot.js';
import { documentNotes, signatureRequests, signatures, signedDocuments } from './tables.js';

function allowAdministratorsAndSigners(member: Viewer, docId: PgColumn): SQL {
  return member.role === 'admin'
    ? sql`true`
    : sql`exists (select from ${signatureRequests} own
                  where own.doc_id = ${docId} and own.user_id = ${member.userId})`;
}

export const signedDocumentType = defineRecordType({
  name: 'signedDocument',
  table: signedDocuments,
  schema: recordSchema
    .extend({
      kind: z.enum(DOCUMENT_KINDS),
      status: z.enum(DOCUMENT_STATUSES),
      date: dateSchema,
      authorId: z.uuid(),
      createdAt: instantSchema,
      dailyWorkId: z.uuid().nullable(),
      copy: documentCopySchema,
      title: z.string(),
      description: z.string(),
      location: z.string(),
      startsAt: instantSchema.nullable(),
      endsAt: instantSchema.nullable(),
      leaderId: z.uuid(),
      leaderName: z.string(),
      leaderOrganization: z.string(),
      leaderPosition: z.string(),
      keyRiskRowId: z.string().nullable(),
      controlChecks: z.array(controlCheckSchema),
      inspectionResult: z.string(),
      notes: z.string(),
      photoIds: z.array(z.uuid()),
      draftAttendeeIds: z.array(z.uuid()),
      attendeeCount: z.int(),
      contentSha256: z.string().nullable(),
      requestedAt: instantSchema.nullable(),
      lockedAt: instantSchema.nullable(),
      lockedByName: z.string().nullable(),
    })
    .meta({ id: 'SignedDocument' }),
  computedFields: {
    attendeeCount: sql`cardinality(${signedDocuments.draftAttendeeIds}) + (
      select count(*) from ${signatureRequests} attendee
      where attendee.doc_id = ${signedDocuments.id} and attendee.signer_role = 'attendee')`,
  },
  isVisibleTo: member => allowAdministratorsAndSigners(member, signedDocuments.id),
  isInSnapshot: isDocumentInSnapshot,
});

export const signatureRequestType = defineRecordType({
  name: 'signatureRequest',
  table: signatureRequests,
  schema: recordSchema
    .extend({
      docId: z.uuid(),
      docKind: z.enum(DOCUMENT_KINDS),
      docDate: dateSchema,
      docTitle: z.string(),
      userId: z.uuid(),
      userName: z.string(),
      crew: z.string().nullable(),
      signerRole: z.enum(SIGNER_ROLES),
      status: z.enum(REQUEST_STATUSES),
      isLate: z.boolean(),
      requestedAt: instantSchema,
      requestedByName: z.string(),
      remindedAt: instantSchema.nullable(),
      signature: z
        .object({
          fileId: z.uuid(),
          signedAt: instantSchema,
          receivedAt: instantSchema,
          witnessName: z.string().nullable(),
        })
        .nullable(),
    })
    .meta({ id: 'SignatureRequest' }),
  computedFields: {
    signature: sql`(
      select json_build_object('fileId', ${signatures.fileId}, 'signedAt', ${signatures.signedAt},
        'receivedAt', ${signatures.receivedAt}, 'witnessName', ${signatures.witnessName})
      from ${signatures} where ${signatures.requestId} = ${signatureRequests.id})`,
  },
  isVisibleTo: member => allowAdministratorsAndOwner(member, signatureRequests.userId),
  isInSnapshot: isRequestInSnapshot,
});

export const documentNoteType = defineRecordType({
  name: 'documentNote',
  table: documentNotes,
  schema: recordSchema
    .extend({
      docId: z.uuid(),
      kind: z.enum(NOTE_KINDS),
      text: z.string(),
      authorName: z.string(),
      createdAt: instantSchema,
    })
    .meta({ id: 'DocumentNote' }),
  isVisibleTo: member => allowAdministratorsAndSigners(member, documentNotes.docId),
  isInSnapshot: (firstDate, member) =>
    belongsToSnapshotDocument(documentNotes.docId, firstDate, member),
});
