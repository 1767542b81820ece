import { gte, ne, or } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { getSiteInstant } from '../../utils/siteTime.js';
import { createPhotoIdsSchema } from '../files/index.js';
import { STOP_WORK_STATUSES, stopWorkRequests } from './tables.js';

const MAX_RESPONSE_LENGTH = 1000;

export const stopWorkRequestType = defineRecordType({
  name: 'stopWorkRequest',
  table: stopWorkRequests,
  schema: recordSchema
    .extend({
      date: dateSchema,
      requesterId: z.uuid(),
      requesterName: z.string(),
      description: z.string(),
      location: z.string(),
      photoIds: z.array(z.uuid()),
      status: z.enum(STOP_WORK_STATUSES),
      response: z.string().nullable(),
      responses: z.array(
        z.object({
          text: z.string(),
          authorId: z.uuid(),
          authorName: z.string(),
          createdAt: instantSchema,
        }),
      ),
      createdAt: instantSchema,
      receivedAt: instantSchema,
      updatedAt: instantSchema,
      acknowledgedAt: instantSchema.nullable(),
      acknowledgedByName: z.string().nullable(),
      resolvedAt: instantSchema.nullable(),
      resolvedByName: z.string().nullable(),
    })
    .meta({ id: 'StopWorkRequest' }),
  isVisibleTo: member => allowAdministratorsAndOwner(member, stopWorkRequests.requesterId),
  // A worker has few requests and keeps all of them.
  isInSnapshot: (firstDate, member) =>
    member.role === 'worker'
      ? undefined
      : or(
          ne(stopWorkRequests.status, 'resolved'),
          gte(stopWorkRequests.updatedAt, getSiteInstant(firstDate)),
        ),
});

export type StopWorkRequest = z.output<typeof stopWorkRequestType.schema>;

export const stopWorkRequestInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    occurredAt: instantSchema,
    description: createTextSchema(1, 500),
    location: createTextSchema(1, 100),
    // No minimum, because a phone with no usable camera must still report danger.
    photoIds: createPhotoIdsSchema(0),
  })
  .meta({ id: 'StopWorkRequestInput' });

export type StopWorkRequestInput = z.output<typeof stopWorkRequestInputSchema>;

export const acknowledgementInputSchema = z
  .object({ response: createTextSchema(0, MAX_RESPONSE_LENGTH).optional() })
  .meta({ id: 'StopWorkAcknowledgementInput' });

export const responseInputSchema = z
  .object({ response: createTextSchema(1, MAX_RESPONSE_LENGTH) })
  .meta({ id: 'StopWorkResponseInput' });
