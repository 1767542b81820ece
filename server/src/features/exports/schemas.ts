import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { allowAdministrators, defineRecordType, recordSchema } from '../../records/recordType.js';
import { EXPORT_FORMATS, EXPORT_STATUSES, recordExports } from './tables.js';

const optionsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  firstDate: dateSchema,
  lastDate: dateSchema,
  includesHealthNotes: z.boolean(),
});

export const recordExportType = defineRecordType({
  name: 'recordExport',
  table: recordExports,
  schema: recordSchema
    .extend({
      ...optionsSchema.shape,
      requesterName: z.string(),
      createdAt: instantSchema,
      expiresAt: instantSchema,
      status: z.enum(EXPORT_STATUSES),
      progressPercentage: z.int(),
      byteCount: z.int().nullable(),
    })
    .meta({ id: 'RecordExport' }),
  isVisibleTo: allowAdministrators,
});

export const createExportInputSchema = optionsSchema
  .extend({ id: idSchema, siteId: idSchema, includesHealthNotes: z.boolean().default(false) })
  .meta({ id: 'CreateExportInput' });
export type CreateExportInput = z.output<typeof createExportInputSchema>;
