import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { ROLES } from '../../records/member.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { phoneSchema } from '../auth/index.js';
import { users } from '../auth/tables.js';
import { memberships, REMOVAL_REASONS } from './tables.js';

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
      removalReason: z.enum(REMOVAL_REASONS).nullable(),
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

/** The version of the newest consent text. An older app build may send a lower one. */
const LATEST_HEALTH_CONSENT_VERSION = 1;

/** The Korean name of an entry of a site list. */
const listEntryNameSchema = createTextSchema(1, 100).nullable();

const profileSchema = z.object({
  name: createTextSchema(1, 50),
  upperJob: listEntryNameSchema,
  lowerJob: listEntryNameSchema,
  crew: listEntryNameSchema,
});

const healthConsentSchema = z.object({
  /** The version of the accepted text; null withdraws the consent. */
  healthConsentVersion: z.int().min(1).max(LATEST_HEALTH_CONSENT_VERSION).nullable(),
});

export const profileInputSchema = profileSchema
  .extend({ siteId: idSchema })
  .meta({ id: 'ProfileInput' });

export const healthConsentInputSchema = healthConsentSchema
  .extend({ siteId: idSchema, occurredAt: instantSchema })
  .meta({ id: 'HealthConsentInput' });

export const addMemberInputSchema = profileSchema
  .extend({ id: idSchema, siteId: idSchema, ...healthConsentSchema.shape })
  .meta({ id: 'AddMemberInput' });

export const memberProfileInputSchema = profileSchema
  .extend({ version: z.int().min(0) })
  .meta({ id: 'MemberProfileInput' });

export const memberHealthConsentInputSchema = healthConsentSchema.meta({
  id: 'MemberHealthConsentInput',
});

export const memberPhoneInputSchema = z
  .object({ phone: phoneSchema })
  .meta({ id: 'MemberPhoneInput' });

export const memberRoleInputSchema = z
  .object({ role: z.enum(ROLES) })
  .meta({ id: 'MemberRoleInput' });

export type MemberRecord = z.infer<typeof memberType.schema>;
export type Profile = z.infer<typeof profileSchema>;
export type AddMemberInput = z.infer<typeof addMemberInputSchema>;
