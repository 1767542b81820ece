import { eq, gte, isNull, or } from 'drizzle-orm';
import { z } from 'zod';
import { dateSchema, instantSchema } from '../../http/schemas.js';
import {
  allowAdministratorsAndOwner,
  defineRecordType,
  recordSchema,
} from '../../records/recordType.js';
import { attendance, healthFlags, refusedScans } from './tables.js';
import {
  attendanceValuesSchema,
  HEALTH_FLAG_KINDS,
  HEALTH_FLAG_SOURCES,
  healthAnswerSchema,
  historyEntrySchema,
  injuryAnswerSchema,
  REFUSAL_REASONS,
  REVIEW_STATUSES,
  SCAN_DIRECTIONS,
} from './values.js';

const workerDaySchema = recordSchema.extend({
  userId: z.uuid(),
  workerName: z.string(),
  date: dateSchema,
});
const eventTimesShape = {
  occurredAt: instantSchema,
  correctedAt: instantSchema,
  receivedAt: instantSchema,
};

export const attendanceType = defineRecordType({
  name: 'attendance',
  table: attendance,
  schema: workerDaySchema
    .extend({
      ...attendanceValuesSchema.shape,
      checkInCorrectedAt: instantSchema,
      checkInReceivedAt: instantSchema,
      isCheckInSyncedLate: z.boolean(),
      isCheckInClockSkewed: z.boolean(),
      shiftStartedAt: instantSchema,
      checkOutCorrectedAt: instantSchema.nullable(),
      checkOutReceivedAt: instantSchema.nullable(),
      isCheckOutSyncedLate: z.boolean(),
      isCheckOutClockSkewed: z.boolean(),
      history: z.array(historyEntrySchema),
    })
    .meta({ id: 'Attendance' }),
  isVisibleTo: member => allowAdministratorsAndOwner(member, attendance.userId),
  isInSnapshot: firstDate => or(gte(attendance.date, firstDate), isNull(attendance.checkOutAt)),
});

export const refusedScanType = defineRecordType({
  name: 'refusedScan',
  table: refusedScans,
  schema: workerDaySchema
    .extend({
      ...healthAnswerSchema.shape,
      ...injuryAnswerSchema.shape,
      ...eventTimesShape,
      direction: z.enum(SCAN_DIRECTIONS),
      reason: z.enum(REFUSAL_REASONS),
      isSyncedLate: z.boolean(),
      isClockSkewed: z.boolean(),
      status: z.enum(REVIEW_STATUSES),
      reviewerName: z.string().nullable(),
      closedAt: instantSchema.nullable(),
    })
    .meta({ id: 'RefusedScan' }),
  isVisibleTo: member => allowAdministratorsAndOwner(member, refusedScans.userId),
  isInSnapshot: firstDate => or(gte(refusedScans.date, firstDate), eq(refusedScans.status, 'open')),
});

export const healthFlagType = defineRecordType({
  name: 'healthFlag',
  table: healthFlags,
  schema: workerDaySchema
    .extend({
      ...eventTimesShape,
      kind: z.enum(HEALTH_FLAG_KINDS),
      source: z.enum(HEALTH_FLAG_SOURCES),
      note: z.string(),
      phraseKey: z.string().nullable(),
      injuryPart: z.string().nullable(),
      followUpNote: z.string().nullable(),
      followUpAuthorName: z.string().nullable(),
      followUpAt: instantSchema.nullable(),
    })
    .meta({ id: 'HealthFlag' }),
  isVisibleTo: member => allowAdministratorsAndOwner(member, healthFlags.userId),
  isInSnapshot: firstDate => or(gte(healthFlags.date, firstDate), isNull(healthFlags.followUpAt)),
});

export type Attendance = z.output<typeof attendanceType.schema>;
export type RefusedScan = z.output<typeof refusedScanType.schema>;
export type HealthFlag = z.output<typeof healthFlagType.schema>;
