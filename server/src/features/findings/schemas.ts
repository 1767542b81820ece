import { eq, gte, or } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { allowAdministrators, defineRecordType, recordSchema } from '../../records/recordType.js';
import { getSiteInstant } from '../../utils/siteTime.js';
import { createPhotoIdsSchema } from '../files/index.js';
import { FINDING_STATUSES, findings } from './tables.js';

const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_LOCATION_LENGTH = 100;

export const findingType = defineRecordType({
  name: 'finding',
  table: findings,
  schema: recordSchema
    .extend({
      date: dateSchema,
      authorId: z.uuid(),
      authorName: z.string(),
      hazard: z.string(),
      location: z.string(),
      measure: z.string(),
      photoIds: z.array(z.uuid()),
      status: z.enum(FINDING_STATUSES),
      createdAt: instantSchema,
      resolution: z.string().nullable(),
      afterPhotoIds: z.array(z.uuid()),
      resolvedAt: instantSchema.nullable(),
      resolverName: z.string().nullable(),
    })
    .meta({ id: 'Finding' }),
  isVisibleTo: allowAdministrators,
  isInSnapshot: firstDate =>
    or(
      eq(findings.status, 'open'),
      gte(findings.date, firstDate),
      gte(findings.resolvedAt, getSiteInstant(firstDate)),
    ),
});

export const createFindingInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    occurredAt: instantSchema,
    hazard: createTextSchema(1, MAX_DESCRIPTION_LENGTH),
    location: createTextSchema(1, MAX_LOCATION_LENGTH),
    measure: createTextSchema(0, MAX_DESCRIPTION_LENGTH),
    status: z.enum(FINDING_STATUSES),
    photoIds: createPhotoIdsSchema(1),
  })
  .refine(input => input.status === 'open' || input.measure !== '', {
    path: ['measure'],
    message: 'Expected a measure when status is resolved',
  })
  .meta({ id: 'CreateFindingInput' });
export type CreateFindingInput = z.infer<typeof createFindingInputSchema>;

export const resolveFindingInputSchema = z
  .object({
    occurredAt: instantSchema,
    resolution: createTextSchema(1, MAX_DESCRIPTION_LENGTH),
    afterPhotoIds: createPhotoIdsSchema(0),
  })
  .meta({ id: 'ResolveFindingInput' });
export type ResolveFindingInput = z.infer<typeof resolveFindingInputSchema>;
