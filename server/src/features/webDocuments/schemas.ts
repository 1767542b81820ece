import { or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { isInSubquery } from '../../database/conditions.js';
import { dateSchema, instantSchema, siteQuerySchema } from '../../http/schemas.js';
import { allowEveryMember, defineRecordType, recordSchema } from '../../records/recordType.js';
import { isValidOnOrAfter } from './queries.js';
import { WEB_DOCUMENT_KINDS, webDocuments } from './tables.js';

export const documentSectionSchema = z
  .object({ heading: z.string(), body: z.string() })
  .meta({ id: 'DocumentSection' });

export const riskRowSchema = z
  .object({ id: z.string(), hazard: z.string(), level: z.int(), control: z.string() })
  .meta({ id: 'RiskRow' });

export const webDocumentType = defineRecordType({
  name: 'webDocument',
  table: webDocuments,
  schema: recordSchema
    .extend({
      kind: z.enum(WEB_DOCUMENT_KINDS),
      date: dateSchema,
      validUntil: dateSchema.nullable(),
      title: z.string(),
      sections: z.array(documentSectionSchema),
      riskRows: z.array(riskRowSchema),
      trainingContent: z.string().nullable(),
      linkedWorkPlanId: z.uuid().nullable(),
      contentVersion: z
        .int()
        .nullable()
        .describe('The version of the last content change. Null when that is `version`'),
      updatedAt: instantSchema,
    })
    .meta({ id: 'WebDocument' }),
  isVisibleTo: allowEveryMember,
  // An assessment applies as long as its plan does, whatever its own dates.
  isInSnapshot: (firstDate, { siteId }) =>
    or(
      isValidOnOrAfter(firstDate),
      isInSubquery(
        webDocuments.linkedWorkPlanId,
        sql`select ${webDocuments.id} from ${webDocuments}
            where ${webDocuments.siteId} = ${siteId} and ${isValidOnOrAfter(firstDate)}`,
      ),
    ),
});

export const webDocumentsQuerySchema = siteQuerySchema.extend({ date: dateSchema.optional() });
