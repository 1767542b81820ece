import { gte, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { isInSubquery } from '../../database/conditions.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { getSiteInstant } from '../../utils/siteTime.js';
import { ENTRY_STATUSES, ROLL_CALL_KINDS, rollCallEntries, rollCalls } from './tables.js';

const MAX_EXPECTED_USER_COUNT = 10_000;

function isOpenOrEndedSince(firstDate: string): SQL | undefined {
  return or(isNull(rollCalls.endedAt), gte(rollCalls.endedAt, getSiteInstant(firstDate)));
}

export const rollCallType = defineRecordType({
  name: 'rollCall',
  table: rollCalls,
  schema: recordSchema
    .extend({
      kind: z.enum(ROLL_CALL_KINDS),
      startIds: z.array(z.uuid()),
      startedAt: instantSchema,
      startedByName: z.string(),
      receivedAt: instantSchema,
      workersAlertedAt: instantSchema.nullable(),
      endedAt: instantSchema.nullable(),
      endedByName: z.string().nullable(),
      result: z
        .object({ safeCount: z.int(), missingCount: z.int(), needsHelpCount: z.int() })
        .nullable()
        .describe('Null until the roll call ends'),
    })
    .meta({ id: 'RollCall' }),
  computedFields: {
    result: sql`case when ${rollCalls.endedAt} is not null then (
      select json_build_object(
        'safeCount', count(*) filter (where status = 'safe'),
        'missingCount', count(*) filter (where status = 'unconfirmed' and is_expected),
        'needsHelpCount', count(*) filter (where status = 'needsHelp'))
      from ${rollCallEntries} where ${rollCallEntries.rollCallId} = ${rollCalls.id}) end`,
  },
  isVisibleTo: member =>
    member.role === 'admin' ? sql`true` : isNotNull(rollCalls.workersAlertedAt),
  // Roll calls are rare, so an administrator keeps the whole history.
  isInSnapshot: (firstDate, member) =>
    member.role === 'admin' ? undefined : isOpenOrEndedSince(firstDate),
});

export const rollCallEntryType = defineRecordType({
  name: 'rollCallEntry',
  table: rollCallEntries,
  schema: recordSchema
    .extend({
      rollCallId: z.uuid(),
      userId: z.uuid(),
      name: z.string(),
      crew: z.string().nullable(),
      isExpected: z.boolean(),
      status: z.enum(ENTRY_STATUSES),
      markedAt: instantSchema.nullable(),
      markedById: z.uuid().nullable(),
      markedByName: z.string().nullable(),
      helpRequestedAt: instantSchema.nullable(),
    })
    .meta({ id: 'RollCallEntry' }),
  isVisibleTo: member => allowAdministratorsAndOwner(member, rollCallEntries.userId),
  isInSnapshot: (firstDate, member) =>
    isInSubquery(
      rollCallEntries.rollCallId,
      sql`select ${rollCalls.id} from ${rollCalls}
          where ${rollCalls.siteId} = ${member.siteId} and ${isOpenOrEndedSince(firstDate)}`,
    ),
});

export type RollCall = z.output<typeof rollCallType.schema>;
export type RollCallEntry = z.output<typeof rollCallEntryType.schema>;

const actionFields = { siteId: idSchema, occurredAt: instantSchema };
const expectedUserIdsSchema = z
  .array(idSchema)
  .max(MAX_EXPECTED_USER_COUNT)
  .describe("The members who were on site according to the phone's cache");

export const startInputSchema = z
  .object({
    ...actionFields,
    id: idSchema,
    kind: z.enum(ROLL_CALL_KINDS),
    expectedUserIds: expectedUserIdsSchema,
    endedAt: instantSchema.optional().describe('Set if the roll call ended before it was sent'),
  })
  .meta({ id: 'RollCallStartInput' });

export const endInputSchema = z
  .object({ ...actionFields, rollCallId: idSchema, expectedUserIds: expectedUserIdsSchema })
  .meta({ id: 'RollCallEndInput' });

export const markInputSchema = z
  .object({
    ...actionFields,
    rollCallId: idSchema,
    userId: idSchema,
    status: z.enum(ENTRY_STATUSES),
  })
  .meta({ id: 'RollCallMarkInput' });

export type StartInput = z.output<typeof startInputSchema>;
export type EndInput = z.output<typeof endInputSchema>;
export type MarkInput = z.output<typeof markInputSchema>;
