import { defineDateListRoute } from '../../http/dateListRoute.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { workHasTbmLog, workPlanUnavailable } from './problems.js';
import { repeatPreviousWorks } from './repeatWorks.js';
import {
  createDailyWorkInputSchema,
  dailyWorkType,
  repeatDailyWorksInputSchema,
  repeatResultSchema,
  updateDailyWorkInputSchema,
} from './schemas.js';
import { createDailyWork, deleteDailyWork, updateDailyWork } from './service.js';
import { dailyWorks } from './tables.js';

export const dailyWorkRoutes = [
  defineDateListRoute({
    name: 'listDailyWorks',
    summary: 'Lists the works of a date',
    path: '/daily-works',
    access: 'member',
    type: dailyWorkType,
    dateColumn: dailyWorks.date,
  }),
  defineWriteRoute({
    name: 'createDailyWork',
    summary: 'Registers a work',
    method: 'post',
    path: '/daily-works',
    access: 'admin',
    body: createDailyWorkInputSchema,
    status: 201,
    response: dailyWorkType.schema,
    problems: [workPlanUnavailable],
    async handle(write, { body }) {
      await createDailyWork(write, body);
      return getRecord(write.transaction, dailyWorkType, write.actor, body.id);
    },
  }),
  defineWriteRoute({
    name: 'repeatDailyWorks',
    summary: "Copies the previous work day's works whose plans are still valid",
    method: 'post',
    path: '/daily-works/repeat',
    access: 'admin',
    body: repeatDailyWorksInputSchema,
    status: 200,
    response: repeatResultSchema,
    handle: (write, { body }) => repeatPreviousWorks(write, body.date),
  }),
  defineWriteRoute({
    name: 'updateDailyWork',
    summary: 'Edits a work',
    method: 'put',
    path: '/daily-works/{id}',
    access: 'admin',
    siteOf: dailyWorks,
    params: idParamsSchema,
    body: updateDailyWorkInputSchema,
    status: 200,
    response: dailyWorkType.schema,
    problems: [workPlanUnavailable],
    async handle(write, { params, body }) {
      await updateDailyWork(write, params.id, body);
      return getRecord(write.transaction, dailyWorkType, write.actor, params.id);
    },
  }),
  defineWriteRoute({
    name: 'deleteDailyWork',
    summary: 'Deletes a work',
    method: 'delete',
    path: '/daily-works/{id}',
    access: 'admin',
    siteOf: dailyWorks,
    params: idParamsSchema,
    status: 204,
    problems: [workHasTbmLog],
    handle: (write, { params }) => deleteDailyWork(write, params.id),
  }),
];
