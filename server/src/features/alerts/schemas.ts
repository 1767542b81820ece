import { eq, gte } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { defineRecordType, recordSchema } from '../../records/recordType.js';
import { getSiteInstant } from '../../utils/siteTime.js';
import { alerts } from './tables.js';

export const alertType = defineRecordType({
  name: 'alert',
  table: alerts,
  schema: recordSchema
    .extend({
      kind: z.string(),
      recordId: z.uuid(),
      parameters: z.record(z.string(), z.string()),
      createdAt: instantSchema,
      readAt: instantSchema.nullable(),
    })
    .meta({ id: 'Alert' }),
  isVisibleTo: member => eq(alerts.userId, member.userId),
  isInSnapshot: firstDate => gte(alerts.createdAt, getSiteInstant(firstDate)),
});

export const markAlertsReadInputSchema = z
  .object({ siteId: idSchema, throughVersion: z.int().min(0) })
  .meta({ id: 'MarkAlertsReadInput' });
