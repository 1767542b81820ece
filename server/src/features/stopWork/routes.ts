import { defineDateListRoute } from '../../http/dateListRoute.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { fileProblems } from '../files/index.js';
import { alreadyAcknowledged, alreadyResolved, notAcknowledged } from './problems.js';
import {
  acknowledgementInputSchema,
  responseInputSchema,
  stopWorkRequestInputSchema,
  stopWorkRequestType,
} from './schemas.js';
import { createStopWorkRequest } from './service.js';
import { stopWorkRequests } from './tables.js';
import { acknowledgeRequest, resolveRequest, respondToRequest } from './transitions.js';

const transitionDeclaration = {
  method: 'post',
  access: 'admin',
  siteOf: stopWorkRequests,
  params: idParamsSchema,
  status: 200,
  response: stopWorkRequestType.schema,
} as const;

export const stopWorkRoutes = [
  defineWriteRoute({
    name: 'createStopWorkRequest',
    summary: 'Sends a stop-work request and reserves photoIds for later uploads',
    method: 'post',
    path: '/stop-work-requests',
    access: 'member',
    body: stopWorkRequestInputSchema,
    status: 201,
    response: stopWorkRequestType.schema,
    problems: fileProblems,
    handle: (write, { body }) => createStopWorkRequest(write, body),
  }),
  defineDateListRoute({
    name: 'listStopWorkRequests',
    summary: "Lists a date's stop-work requests; a worker gets only their own",
    path: '/stop-work-requests',
    access: 'member',
    type: stopWorkRequestType,
    dateColumn: stopWorkRequests.date,
  }),
  defineRoute({
    name: 'getStopWorkRequest',
    summary: 'Reads one stop-work request',
    method: 'get',
    path: '/stop-work-requests/{id}',
    access: 'member',
    siteOf: stopWorkRequests,
    params: idParamsSchema,
    status: 200,
    response: stopWorkRequestType.schema,
    handle: ({ dependencies: { database }, caller, params }) =>
      getRecord(database, stopWorkRequestType, caller, params.id),
  }),
  defineWriteRoute({
    ...transitionDeclaration,
    name: 'acknowledgeStopWorkRequest',
    summary: 'Moves a request from sent to acknowledged, with an optional response',
    path: '/stop-work-requests/{id}/acknowledge',
    body: acknowledgementInputSchema.optional(),
    problems: [alreadyAcknowledged, alreadyResolved],
    handle: (write, { params, body }) => acknowledgeRequest(write, params.id, body?.response),
  }),
  defineWriteRoute({
    ...transitionDeclaration,
    name: 'respondToStopWorkRequest',
    summary: 'Adds a response to an acknowledged request',
    path: '/stop-work-requests/{id}/respond',
    body: responseInputSchema,
    problems: [notAcknowledged, alreadyResolved],
    handle: (write, { params, body }) => respondToRequest(write, params.id, body.response),
  }),
  defineWriteRoute({
    ...transitionDeclaration,
    name: 'resolveStopWorkRequest',
    summary: 'Moves a request from acknowledged to resolved, with a response',
    path: '/stop-work-requests/{id}/resolve',
    body: responseInputSchema,
    problems: [notAcknowledged, alreadyResolved],
    handle: (write, { params, body }) => resolveRequest(write, params.id, body.response),
  }),
];
