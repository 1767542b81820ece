import { eq } from 'drizzle-orm';
import { defineRoute } from '../../http/route.js';
import { createListSchema, idParamsSchema, siteDateQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord, listRecords } from '../../records/recordQueries.js';
import { fileProblems } from '../files/index.js';
import { unknownMember } from '../members/index.js';
import { invalidReinspection } from './problems.js';
import { machineInspectionInputSchema, machineInspectionType } from './schemas.js';
import { submitInspection } from './service.js';
import { machineInspections } from './tables.js';

export const machineryRoutes = [
  defineWriteRoute({
    name: 'submitMachineInspection',
    summary: 'Stores a completed machine inspection, which is permanent',
    method: 'post',
    path: '/machine-inspections',
    access: 'admin',
    body: machineInspectionInputSchema,
    status: 201,
    response: machineInspectionType.schema,
    problems: [...fileProblems, unknownMember, invalidReinspection],
    handle: (write, { body }) => submitInspection(write, body),
  }),
  defineRoute({
    name: 'listMachineInspections',
    summary: 'Lists the inspections of a date; a worker gets those of machines that they operate',
    method: 'get',
    path: '/machine-inspections',
    access: 'member',
    query: siteDateQuerySchema,
    status: 200,
    response: createListSchema(machineInspectionType.schema),
    handle: ({ dependencies, caller, query }) =>
      listRecords(
        dependencies.database,
        machineInspectionType,
        caller,
        eq(machineInspections.date, query.date),
      ),
  }),
  defineRoute({
    name: 'getMachineInspection',
    summary: 'Returns one inspection, to an administrator or its operator',
    method: 'get',
    path: '/machine-inspections/{id}',
    access: 'member',
    siteOf: machineInspections,
    params: idParamsSchema,
    status: 200,
    response: machineInspectionType.schema,
    handle: ({ dependencies, caller, params }) =>
      getRecord(dependencies.database, machineInspectionType, caller, params.id),
  }),
];
