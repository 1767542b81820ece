import { defineDateListRoute } from '../../http/dateListRoute.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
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
  defineDateListRoute({
    name: 'listMachineInspections',
    summary: 'Lists the inspections of a date; a worker gets those of machines that they operate',
    path: '/machine-inspections',
    access: 'member',
    type: machineInspectionType,
    dateColumn: machineInspections.date,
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
