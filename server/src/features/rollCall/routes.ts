import { eq } from 'drizzle-orm';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { listRecords } from '../../records/recordQueries.js';
import { unknownMember } from '../members/index.js';
import { markMember } from './marks.js';
import { helpNotCleared } from './problems.js';
import {
  endInputSchema,
  markInputSchema,
  rollCallEntryType,
  rollCallType,
  startInputSchema,
} from './schemas.js';
import { endRollCall, startRollCall } from './service.js';
import { rollCallEntries, rollCalls } from './tables.js';

// Marks and ends carry `rollCallId` in the body, because it can be the id of a start that joined.
export const rollCallRoutes = [
  defineWriteRoute({
    name: 'startRollCall',
    summary: 'Starts an evacuation roll call, or joins the open one',
    method: 'post',
    path: '/roll-calls',
    access: 'admin',
    body: startInputSchema,
    status: 201,
    response: rollCallType.schema,
    handle: (write, { body }) => startRollCall(write, body),
  }),
  defineWriteRoute({
    name: 'markRollCallMember',
    summary: "Records a worker's own answer, or an administrator's mark for any member",
    method: 'post',
    path: '/roll-calls/mark',
    access: 'member',
    body: markInputSchema,
    status: 200,
    response: rollCallEntryType.schema,
    problems: [helpNotCleared, unknownMember],
    handle: (write, { body }) => markMember(write, body),
  }),
  defineWriteRoute({
    name: 'endRollCall',
    summary: 'Ends a roll call; a repeat changes nothing',
    method: 'post',
    path: '/roll-calls/end',
    access: 'admin',
    body: endInputSchema,
    status: 200,
    response: rollCallType.schema,
    handle: (write, { body }) => endRollCall(write, body),
  }),
  defineRoute({
    name: 'listRollCallEntries',
    summary: "Lists every member's status in a roll call",
    method: 'get',
    path: '/roll-calls/{id}/entries',
    access: 'admin',
    siteOf: rollCalls,
    params: idParamsSchema,
    status: 200,
    response: createListSchema(rollCallEntryType.schema),
    handle: ({ dependencies: { database }, caller, params }) =>
      listRecords(database, rollCallEntryType, caller, eq(rollCallEntries.rollCallId, params.id)),
  }),
];
