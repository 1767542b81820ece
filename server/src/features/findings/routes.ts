import { defineDateListRoute } from '../../http/dateListRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { fileProblems } from '../files/index.js';
import { findingAlreadyResolved, notFindingAuthor } from './problems.js';
import { createFindingInputSchema, findingType, resolveFindingInputSchema } from './schemas.js';
import { createFinding, deleteFinding, resolveFinding } from './service.js';
import { findings } from './tables.js';

export const findingRoutes = [
  defineDateListRoute({
    name: 'listFindings',
    summary: 'Lists the findings of a date',
    path: '/findings',
    access: 'admin',
    type: findingType,
    dateColumn: findings.date,
  }),
  defineWriteRoute({
    name: 'createFinding',
    summary: 'Records a hazard with its photos',
    method: 'post',
    path: '/findings',
    access: 'admin',
    body: createFindingInputSchema,
    status: 201,
    response: findingType.schema,
    problems: fileProblems,
    async handle(write, { body }) {
      await createFinding(write, body);
      return getRecord(write.transaction, findingType, write.actor, body.id);
    },
  }),
  defineWriteRoute({
    name: 'resolveFinding',
    summary: 'Resolves an open finding',
    method: 'post',
    path: '/findings/{id}/resolve',
    access: 'admin',
    siteOf: findings,
    params: idParamsSchema,
    body: resolveFindingInputSchema,
    status: 200,
    response: findingType.schema,
    problems: [...fileProblems, findingAlreadyResolved],
    async handle(write, { params, body }) {
      await resolveFinding(write, params.id, body);
      return getRecord(write.transaction, findingType, write.actor, params.id);
    },
  }),
  defineWriteRoute({
    name: 'deleteFinding',
    summary: "Deletes the caller's own finding",
    method: 'delete',
    path: '/findings/{id}',
    access: 'admin',
    siteOf: findings,
    params: idParamsSchema,
    status: 204,
    problems: [notFindingAuthor],
    handle: (write, { params }) => deleteFinding(write, params.id),
  }),
];
