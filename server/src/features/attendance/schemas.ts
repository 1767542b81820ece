import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { HEALTH_FLAG_KINDS, HEALTH_STATUSES } from './values.js';

const MIN_NOTE_LENGTH = 5;
const MAX_NOTE_LENGTH = 300;

/** The minimum applies only to an abnormal or injured answer; `validateAnswers` checks it. */
const optionalNoteSchema = createTextSchema(0, MAX_NOTE_LENGTH).nullish();
/** Free text, so that a newer app's phrase keys and body parts never cost a worker their scan. */
const optionalKeySchema = createTextSchema(0, 50).nullish();
const reasonSchema = createTextSchema(2, MAX_NOTE_LENGTH);
const versionSchema = z.int().min(0);

const scanShape = { siteId: idSchema, occurredAt: instantSchema, qrPayload: z.string().max(4096) };
const healthShape = {
  healthStatus: z.enum(HEALTH_STATUSES).nullish(),
  healthNote: optionalNoteSchema,
  healthPhraseKey: optionalKeySchema,
};
const injuryShape = {
  injured: z.boolean().nullish(),
  injuryPart: optionalKeySchema,
  injuryNote: optionalNoteSchema,
  injuryPhraseKey: optionalKeySchema,
};

export type AnswerInput = z.output<z.ZodObject<typeof healthShape & typeof injuryShape>>;

function validateAnswers(input: AnswerInput, context: z.RefinementCtx): void {
  function requireLength(field: 'healthNote' | 'injuryNote' | 'injuryPart', length: number): void {
    if ([...(input[field] ?? '')].length < length) {
      const message = `Expected at least ${length} characters`;
      context.addIssue({ code: 'custom', path: [field], message });
    }
  }
  if (input.healthStatus === 'abnormal') {
    requireLength('healthNote', MIN_NOTE_LENGTH);
  }
  if (input.injured) {
    requireLength('injuryPart', 1);
    requireLength('injuryNote', MIN_NOTE_LENGTH);
  }
}

export const checkInInputSchema = z
  .object({ id: idSchema, ...scanShape, ...healthShape, healthStatus: z.enum(HEALTH_STATUSES) })
  .superRefine(validateAnswers)
  .meta({ id: 'CheckInInput' });

export const checkOutInputSchema = z
  .object({ ...scanShape, ...injuryShape, injured: z.boolean() })
  .superRefine(validateAnswers)
  .meta({ id: 'CheckOutInput' });

export const manualCheckInInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    userId: idSchema,
    checkInAt: instantSchema,
    reason: reasonSchema,
    ...healthShape,
  })
  .superRefine(validateAnswers)
  .meta({ id: 'ManualCheckInInput' });

export const manualCheckOutInputSchema = z
  .object({
    version: versionSchema,
    checkOutAt: instantSchema,
    reason: reasonSchema,
    ...injuryShape,
  })
  .superRefine(validateAnswers)
  .meta({ id: 'ManualCheckOutInput' });

export const correctionInputSchema = z
  .object({
    version: versionSchema,
    checkInAt: instantSchema,
    checkOutAt: instantSchema.nullable(),
    reason: reasonSchema,
    ...healthShape,
    ...injuryShape,
  })
  .superRefine(validateAnswers)
  .meta({ id: 'AttendanceCorrectionInput' });

export const healthReportInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    occurredAt: instantSchema,
    kind: z.enum(HEALTH_FLAG_KINDS),
    note: createTextSchema(MIN_NOTE_LENGTH, MAX_NOTE_LENGTH),
    phraseKey: optionalKeySchema,
    injuryPart: optionalKeySchema,
  })
  .refine(input => input.kind !== 'injury' || !!input.injuryPart, {
    path: ['injuryPart'],
    message: 'Expected injuryPart when kind is injury',
  })
  .meta({ id: 'HealthReportInput' });

export const followUpInputSchema = z
  .object({ note: createTextSchema(2, MAX_NOTE_LENGTH) })
  .meta({ id: 'HealthFollowUpInput' });

export const qrPayloadListSchema = z
  .object({
    items: z.array(z.object({ payload: z.string(), validFrom: instantSchema })),
  })
  .meta({ id: 'QrPayloadList' });

export type CheckInInput = z.output<typeof checkInInputSchema>;
export type CheckOutInput = z.output<typeof checkOutInputSchema>;
export type ManualCheckInInput = z.output<typeof manualCheckInInputSchema>;
export type ManualCheckOutInput = z.output<typeof manualCheckOutInputSchema>;
export type CorrectionInput = z.output<typeof correctionInputSchema>;
export type HealthReportInput = z.output<typeof healthReportInputSchema>;
export type QrPayloadList = z.output<typeof qrPayloadListSchema>;
