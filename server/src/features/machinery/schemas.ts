import { and, gte, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { createPhotoIdsSchema } from '../files/index.js';
import { listNameSchema, MAX_CHILD_COUNT, translationsSchema } from '../lists/index.js';
import { ITEM_RESULTS, machineInspections } from './tables.js';

const inspectionItemSchema = z
  .object({
    label: listNameSchema,
    translations: translationsSchema,
    result: z.enum(ITEM_RESULTS),
    note: createTextSchema(0, 300),
  })
  .refine(item => item.result !== 'fail' || item.note !== '', {
    path: ['note'],
    error: 'Expected a note when result is fail',
  })
  .meta({ id: 'InspectionItemInput' });

const inspectionFields = {
  occurredAt: instantSchema,
  machineType: listNameSchema,
  machineTypeTranslations: translationsSchema,
  regNo: createTextSchema(1, 30),
  operatorUserId: idSchema,
  items: z.array(inspectionItemSchema).min(1).max(MAX_CHILD_COUNT),
  photoIds: createPhotoIdsSchema(1),
};

export const machineInspectionInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    ...inspectionFields,
    reinspectionOfId: idSchema.optional(),
  })
  .meta({ id: 'MachineInspectionInput' });

export const machineInspectionType = defineRecordType({
  name: 'machineInspection',
  table: machineInspections,
  schema: recordSchema
    .extend({
      ...inspectionFields,
      date: dateSchema,
      /** A `draft` exists only on its author's phone. */
      status: z.literal('done'),
      operatorName: z.string(),
      inspectorId: z.uuid(),
      inspectorName: z.string(),
      receivedAt: instantSchema,
      hasFailure: z.boolean(),
      reinspectionOfId: z.uuid().nullable(),
      clearedById: z.uuid().nullable(),
    })
    .meta({ id: 'MachineInspection' }),
  computedFields: { status: sql`'done'` },
  isVisibleTo: member => allowAdministratorsAndOwner(member, machineInspections.operatorUserId),
  isInSnapshot: firstDate =>
    or(
      gte(machineInspections.date, firstDate),
      and(machineInspections.hasFailure.getSQL(), isNull(machineInspections.clearedById)),
    ),
});

export type MachineInspection = z.output<typeof machineInspectionType.schema>;
export type MachineInspectionInput = z.output<typeof machineInspectionInputSchema>;
