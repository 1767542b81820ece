import { z } from 'zod';
import { instantSchema } from '../../http/schemas.js';

export const HEALTH_STATUSES = ['normal', 'abnormal'] as const;
export const HEALTH_FLAG_KINDS = ['abnormalHealth', 'injury'] as const;
export const HEALTH_FLAG_SOURCES = ['scan', 'report', 'administrator'] as const;
export const SCAN_DIRECTIONS = ['checkIn', 'checkOut'] as const;
export const REFUSAL_REASONS = [
  'invalidCode',
  'noConsent',
  'noCheckIn',
  'afterCheckOut',
  'repeat',
] as const;
/** `superseded`: closed by a later valid scan. */
export const REVIEW_STATUSES = ['open', 'accepted', 'rejected', 'superseded'] as const;

export const healthAnswerSchema = z.object({
  healthStatus: z.enum(HEALTH_STATUSES).nullable(),
  healthNote: z.string().nullable(),
  healthPhraseKey: z.string().nullable(),
});

export const injuryAnswerSchema = z.object({
  injured: z.boolean().nullable(),
  injuryPart: z.string().nullable(),
  injuryNote: z.string().nullable(),
  injuryPhraseKey: z.string().nullable(),
});

/** The fields of an attendance record that an administrator can correct. */
export const attendanceValuesSchema = z.object({
  checkInAt: instantSchema,
  checkOutAt: instantSchema.nullable(),
  ...healthAnswerSchema.shape,
  ...injuryAnswerSchema.shape,
});

export const historyEntrySchema = z
  .object({
    action: z.enum([
      'manualCheckIn',
      'manualCheckOut',
      'acceptedCheckIn',
      'acceptedCheckOut',
      'correction',
    ]),
    actorId: z.uuid(),
    actorName: z.string(),
    reason: z.string().nullable(),
    changedAt: instantSchema,
    /** Null when the action created the record. */
    previousValues: attendanceValuesSchema.nullable(),
  })
  .meta({ id: 'AttendanceHistoryEntry' });

export type HealthAnswer = z.output<typeof healthAnswerSchema>;
export type InjuryAnswer = z.output<typeof injuryAnswerSchema>;
export type HistoryEntry = z.output<typeof historyEntrySchema>;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];
