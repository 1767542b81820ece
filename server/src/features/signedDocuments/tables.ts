import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn, createRecordColumns } from '../../database/columns.js';
import { users } from '../auth/tables.js';
import { dailyWorks } from '../dailyWorks/tables.js';
import type { ControlCheck, DocumentCopy } from './content.js';
import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUSES,
  NOTE_KINDS,
  REQUEST_STATUSES,
  SIGNER_ROLES,
} from './kinds.js';

/** Holds no signing progress, because each change of a row sends its `copy` to every attendee. */
export const signedDocuments = pgTable(
  'signed_documents',
  {
    ...createRecordColumns(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    status: text({ enum: DOCUMENT_STATUSES }).notNull(),
    date: date().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: createInstantColumn().notNull(),
    /** Has no foreign key, so that a draft does not prevent the deletion of its work. */
    dailyWorkId: uuid(),
    /** Equals `dailyWorkId` once signatures are requested, and then protects the work. */
    protectedWorkId: uuid().references(() => dailyWorks.id, { onDelete: 'restrict' }),
    copy: jsonb().$type<DocumentCopy>().notNull(),
    title: text().notNull(),
    /** The work description of a TBM log, or the content of a meeting record. */
    description: text().notNull().default(''),
    location: text().notNull().default(''),
    startsAt: createInstantColumn(),
    endsAt: createInstantColumn(),
    leaderId: uuid()
      .notNull()
      .references(() => users.id),
    leaderName: text().notNull(),
    leaderOrganization: text().notNull().default(''),
    leaderPosition: text().notNull().default(''),
    keyRiskRowId: text(),
    controlChecks: jsonb().$type<ControlCheck[]>().notNull().default([]),
    inspectionResult: text().notNull().default(''),
    notes: text().notNull().default(''),
    photoIds: uuid().array().notNull().default([]),
    /** Emptied when signatures are requested; the attendees are then the signature requests. */
    draftAttendeeIds: uuid().array().notNull().default([]),
    contentSha256: text(),
    requestedAt: createInstantColumn(),
    lockedAt: createInstantColumn(),
    /** Null when the last signature locked the document. */
    lockedByName: text(),
  },
  table => [
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.date),
    index().on(table.protectedWorkId),
    index('signed_documents_open_index')
      .on(table.siteId)
      .where(sql`${table.status} <> 'locked'`),
    check(
      'signed_documents_hash_unless_draft',
      sql`(${table.status} = 'draft') = (${table.contentSha256} is null)`,
    ),
  ],
);

export const signatureRequests = pgTable(
  'signature_requests',
  {
    ...createRecordColumns(),
    docId: uuid()
      .notNull()
      .references(() => signedDocuments.id),
    docKind: text({ enum: DOCUMENT_KINDS }).notNull(),
    docDate: date().notNull(),
    docTitle: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    userName: text().notNull(),
    crew: text(),
    signerRole: text({ enum: SIGNER_ROLES }).notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    /** True for an attendee whose request was pending when the document locked. */
    isLate: boolean().notNull().default(false),
    requestedAt: createInstantColumn().notNull(),
    requestedByName: text().notNull(),
    remindedAt: createInstantColumn(),
  },
  table => [
    unique().on(table.docId, table.userId, table.signerRole),
    index().on(table.siteId, table.version),
    index().on(table.siteId, table.docDate),
    index().on(table.userId, table.siteId, table.version),
    index().on(table.userId, table.siteId, table.docDate),
    index('signature_requests_pending_index')
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export const signatures = pgTable('signatures', {
  requestId: uuid()
    .primaryKey()
    .references(() => signatureRequests.id),
  /** Unique, so that one image never stands for two signatures. */
  fileId: uuid().notNull().unique(),
  /** By the phone's clock. */
  signedAt: createInstantColumn().notNull(),
  receivedAt: createInstantColumn().notNull(),
  contentSha256: text().notNull(),
  /** The administrator on whose phone the signature was made. */
  witnessId: uuid().references(() => users.id),
  witnessName: text(),
});

export const documentNotes = pgTable(
  'document_notes',
  {
    ...createRecordColumns(),
    docId: uuid()
      .notNull()
      .references(() => signedDocuments.id),
    kind: text({ enum: NOTE_KINDS }).notNull(),
    text: text().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    authorName: text().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  table => [index().on(table.siteId, table.version), index().on(table.docId)],
);

export type SignedDocumentRow = typeof signedDocuments.$inferSelect;
