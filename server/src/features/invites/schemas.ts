import { gte } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantSchema, normalizeTypedCode } from '../../http/schemas.js';
import { ROLES } from '../../records/member.js';
import { allowAdministrators, defineRecordType, recordSchema } from '../../records/recordType.js';
import { getSiteInstant } from '../../utils/siteTime.js';
import { invites } from './tables.js';

export const INVITE_CODE_LENGTH = 6;

export const inviteType = defineRecordType({
  name: 'invite',
  table: invites,
  schema: recordSchema
    .extend({
      code: z.string(),
      role: z.enum(ROLES),
      useCount: z.int(),
      createdAt: instantSchema,
      expiresAt: instantSchema,
      revokedAt: instantSchema.nullable(),
    })
    .meta({ id: 'Invite' }),
  isVisibleTo: allowAdministrators,
  isInSnapshot: firstDate => gte(invites.expiresAt, getSiteInstant(firstDate)),
});

export const createInviteInputSchema = z
  .object({ id: idSchema, siteId: idSchema, role: z.enum(ROLES) })
  .meta({ id: 'CreateInviteInput' });

export const joinSiteInputSchema = z
  .object({
    inviteCode: z
      .string()
      .overwrite(text => normalizeTypedCode(text).toUpperCase())
      .regex(
        new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
        `Expected ${INVITE_CODE_LENGTH} letters or digits`,
      ),
  })
  .meta({ id: 'JoinSiteInput' });
