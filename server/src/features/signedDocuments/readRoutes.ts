import { and, eq } from 'drizzle-orm';
import { isInMonth } from '../../database/conditions.js';
import { defineDateListRoute } from '../../http/dateListRoute.js';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { getRecord, listRecords } from '../../records/recordQueries.js';
import { documentNoteType, signatureRequestType, signedDocumentType } from './recordTypes.js';
import { siteMonthQuerySchema } from './schemas.js';
import { documentNotes, signatureRequests, signedDocuments } from './tables.js';

const memberRead = { method: 'get', access: 'member', status: 200 } as const;
const documentRead = { ...memberRead, siteOf: signedDocuments, params: idParamsSchema };

export const readRoutes = [
  defineDateListRoute({
    name: 'listSignedDocuments',
    summary: "Lists a date's documents; for a worker, those that they are asked to sign",
    path: '/signed-documents',
    access: 'member',
    type: signedDocumentType,
    dateColumn: signedDocuments.date,
  }),
  defineRoute({
    ...documentRead,
    name: 'getSignedDocument',
    summary: 'Returns one document',
    path: '/signed-documents/{id}',
    response: signedDocumentType.schema,
    handle: ({ dependencies, caller, params }) =>
      getRecord(dependencies.database, signedDocumentType, caller, params.id),
  }),
  defineRoute({
    ...documentRead,
    name: 'listDocumentSignatureRequests',
    summary: "Lists a document's signature requests; for a worker, their own",
    path: '/signed-documents/{id}/signature-requests',
    response: createListSchema(signatureRequestType.schema),
    handle: ({ dependencies, caller, params }) =>
      listRecords(
        dependencies.database,
        signatureRequestType,
        caller,
        eq(signatureRequests.docId, params.id),
      ),
  }),
  defineRoute({
    ...documentRead,
    name: 'listDocumentNotes',
    summary: "Lists a document's appended notes",
    path: '/signed-documents/{id}/notes',
    response: createListSchema(documentNoteType.schema),
    handle: ({ dependencies, caller, params }) =>
      listRecords(
        dependencies.database,
        documentNoteType,
        caller,
        eq(documentNotes.docId, params.id),
      ),
  }),
  defineDateListRoute({
    name: 'listSignatureRequests',
    summary: "Lists the signature requests on a date's documents; for a worker, their own",
    path: '/signature-requests',
    access: 'member',
    type: signatureRequestType,
    dateColumn: signatureRequests.docDate,
  }),
  defineRoute({
    ...memberRead,
    name: 'listOwnSignatureRequests',
    summary: "Lists the caller's signature requests on a month's documents",
    path: '/signature-requests/own',
    query: siteMonthQuerySchema,
    response: createListSchema(signatureRequestType.schema),
    handle: ({ dependencies, caller, query }) =>
      listRecords(
        dependencies.database,
        signatureRequestType,
        caller,
        and(
          eq(signatureRequests.userId, caller.userId),
          isInMonth(signatureRequests.docDate, query.month),
        ),
      ),
  }),
];
