import { sql } from 'drizzle-orm';
import { z } from 'zod';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from '../../http/schemas.js';
import { allowEveryMember, defineRecordType, recordSchema } from '../../records/recordType.js';
import { dailyWorks } from './tables.js';

export const dailyWorkType = defineRecordType({
  name: 'dailyWork',
  table: dailyWorks,
  schema: recordSchema
    .extend({
      date: dateSchema,
      workType: z.string(),
      detailType: z.string(),
      location: z.string(),
      workPlanId: z.uuid(),
      workPlanTitle: z.string(),
      createdAt: instantSchema,
    })
    .meta({ id: 'DailyWork' }),
  isVisibleTo: allowEveryMember,
  // One earlier work day is included, so that the app can offer to repeat it after a long break.
  isInSnapshot: (firstDate, { siteId }) => sql`${dailyWorks.date} >= (
    select coalesce(max(${dailyWorks.date}), ${firstDate}) from ${dailyWorks}
    where ${dailyWorks.siteId} = ${siteId} and ${dailyWorks.date} <= ${firstDate})`,
});

const editableFieldsSchema = z.object({
  workType: createTextSchema(1, 100),
  detailType: createTextSchema(1, 100),
  location: createTextSchema(0, 100).default(''),
  workPlanId: idSchema,
});

export const createDailyWorkInputSchema = editableFieldsSchema
  .extend({ id: idSchema, siteId: idSchema, date: dateSchema })
  .meta({ id: 'CreateDailyWorkInput' });
export type CreateDailyWorkInput = z.output<typeof createDailyWorkInputSchema>;

export const updateDailyWorkInputSchema = editableFieldsSchema
  .extend({ version: z.int().min(0) })
  .meta({ id: 'UpdateDailyWorkInput' });
export type UpdateDailyWorkInput = z.output<typeof updateDailyWorkInputSchema>;

export const repeatDailyWorksInputSchema = z
  .object({ siteId: idSchema, date: dateSchema })
  .meta({ id: 'RepeatDailyWorksInput' });

export const repeatResultSchema = createListSchema(dailyWorkType.schema).extend({
  skippedCount: z.int().describe('Works that were not copied because their plan is not valid'),
});
export type RepeatResult = z.output<typeof repeatResultSchema>;
