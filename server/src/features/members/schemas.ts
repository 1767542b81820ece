import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { dateSchema, instantSchema } from '../../http/schemas.js';
import { ROLES } from '../../records/member.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { users } from '../auth/tables.js';
import { memberships } from './tables.js';

const contactSchema = recordSchema.extend({
  userId: z.uuid(),
  name: z.string(),
  phone: z.string().nullable(),
});
const computedFields = {
  phone: sql`(select ${users.phone} from ${users} where ${users.id} = ${memberships.userId})`,
};

export const memberType = defineRecordType({
  name: 'member',
  table: memberships,
  schema: contactSchema
    .extend({
      role: z.enum(ROLES),
      joinedAt: instantSchema,
      removedAt: instantSchema.nullable(),
      crew: z.string().nullable(),
      upperJob: z.string().nullable(),
      lowerJob: z.string().nullable(),
      healthConsentVersion: z.int().nullable(),
      healthConsentAt: instantSchema.nullable(),
      eduCertFileId: z.uuid().nullable(),
      licenseFileId: z.uuid().nullable(),
      licenseNo: z.string().nullable(),
      licenseExpiry: dateSchema.nullable(),
    })
    .meta({ id: 'Member' }),
  computedFields,
  isVisibleTo: member => allowAdministratorsAndOwner(member, memberships.userId),
});

/** The part of an administrator's membership that workers may see. */
export const administratorType = defineRecordType({
  name: 'administrator',
  table: memberships,
  schema: contactSchema.meta({ id: 'Administrator' }),
  computedFields,
  isVisibleTo: () => and(eq(memberships.role, 'admin'), isNull(memberships.removedAt)),
});
