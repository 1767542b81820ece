import { eq } from 'drizzle-orm';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { downloadLinkSchema } from '../files/index.js';
import { exportNotReady, invalidExportRange, tooManyExports } from './problems.js';
import { createExportInputSchema, recordExportType } from './schemas.js';
import { createExport, createExportLink, deleteExports } from './service.js';
import { recordExports } from './tables.js';

export const exportRoutes = [
  defineWriteRoute({
    name: 'createExport',
    summary: 'Queues a PDF or a spreadsheet of the records of a date range',
    method: 'post',
    path: '/exports',
    access: 'admin',
    body: createExportInputSchema,
    status: 201,
    response: recordExportType.schema,
    problems: [invalidExportRange, tooManyExports],
    async handle(write, { body }) {
      await createExport(write, body);
      return getRecord(write.transaction, recordExportType, write.actor, body.id);
    },
  }),
  defineWriteRoute({
    name: 'deleteExport',
    summary: 'Deletes an export and its file, or cancels an unfinished one',
    method: 'delete',
    path: '/exports/{id}',
    access: 'admin',
    siteOf: recordExports,
    params: idParamsSchema,
    status: 204,
    handle: (write, { params }) => deleteExports(write, eq(recordExports.id, params.id)),
  }),
  defineRoute({
    name: 'createExportLink',
    summary: "Returns a short-lived link to an export's file, and records that in the audit log",
    method: 'post',
    path: '/exports/{id}/links',
    access: 'admin',
    siteOf: recordExports,
    params: idParamsSchema,
    status: 201,
    response: downloadLinkSchema,
    problems: [exportNotReady],
    handle: ({ dependencies, caller, params }) => createExportLink(dependencies, caller, params.id),
  }),
];
