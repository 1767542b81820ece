import { createFieldError } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema, siteQuerySchema } from '../../http/schemas.js';
import { getRecord, listRecords } from '../../records/recordQueries.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { documentParamsSchema, webDocumentInputSchema } from './inputSchemas.js';
import { isValidOn } from './queries.js';
import { webDocumentsQuerySchema, webDocumentType } from './schemas.js';
import { deleteWebDocument, saveWebDocuments } from './service.js';

export const webDocumentRoutes = [
  defineRoute({
    name: 'listWebDocuments',
    summary: "Lists the site's web documents, or those that are valid on a date",
    method: 'get',
    path: '/web-documents',
    access: 'member',
    query: webDocumentsQuerySchema,
    status: 200,
    response: createListSchema(webDocumentType.schema),
    handle: ({ dependencies, caller, query: { date } }) =>
      listRecords(
        dependencies.database,
        webDocumentType,
        caller,
        date ? isValidOn(date) : undefined,
      ),
  }),
  defineRoute({
    name: 'getWebDocument',
    summary: 'Reads one web document',
    method: 'get',
    path: '/web-documents/{id}',
    access: 'member',
    params: idParamsSchema,
    query: siteQuerySchema,
    status: 200,
    response: webDocumentType.schema,
    handle: ({ dependencies, caller, params }) =>
      getRecord(dependencies.database, webDocumentType, caller, params.id),
  }),
  defineRoute({
    name: 'saveWebDocument',
    summary: 'Creates or replaces a web document, and answers with its record id',
    method: 'put',
    path: '/integration/web-documents/{id}',
    access: 'integration',
    params: documentParamsSchema,
    body: webDocumentInputSchema,
    status: 200,
    response: idParamsSchema,
    async handle({ dependencies, caller, params: { id }, body }) {
      if (body.id && body.id !== id) {
        throw createFieldError('id', 'Expected the id in the path');
      }
      await runSiteWrite(dependencies, caller.siteId, write =>
        saveWebDocuments(write, [{ ...body, id }]),
      );
      return { id };
    },
  }),
  defineRoute({
    name: 'deleteWebDocument',
    summary: 'Deletes a web document, if it exists',
    method: 'delete',
    path: '/integration/web-documents/{id}',
    access: 'integration',
    params: documentParamsSchema,
    status: 204,
    handle: ({ dependencies, caller, params }) =>
      runSiteWrite(dependencies, caller.siteId, write => deleteWebDocument(write, params.id)),
  }),
];
