import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, siteQuerySchema } from '../../http/schemas.js';
import { DAY_MS } from '../../utils/siteTime.js';
import { createPhotoIdsSchema } from '../files/index.js';
import { DOCUMENT_KINDS, NOTE_KINDS, SIGNER_ROLES } from './kinds.js';

export const MAX_ATTENDEE_COUNT = 2000;
/** The ministry form has three rows for the pre-work check. */
const MAX_CONTROL_CHECK_COUNT = 3;

const userIdsSchema = z.array(idSchema).max(MAX_ATTENDEE_COUNT);
const riskRowIdSchema = createTextSchema(1, 120);

export const createDraftInputSchema = z
  .object({
    id: idSchema,
    siteId: idSchema,
    kind: z.enum(DOCUMENT_KINDS),
    /** The daily work of a `tbm`, or the web document of a `riskAssessment`. */
    sourceId: idSchema.optional(),
  })
  .meta({ id: 'CreateSignedDocumentInput' });
export type CreateDraftInput = z.output<typeof createDraftInputSchema>;

export const versionInputSchema = z
  .object({ version: z.int().min(0) })
  .meta({ id: 'SignedDocumentVersionInput' });

function hasValidDuration(times: { startsAt: string | null; endsAt: string | null }): boolean {
  if (!times.endsAt) {
    return true;
  }
  const durationMs = times.startsAt ? Date.parse(times.endsAt) - Date.parse(times.startsAt) : 0;
  return durationMs > 0 && durationMs <= DAY_MS;
}

export const updateDraftInputSchema = versionInputSchema
  .extend({
    /** Stored for meeting records only; the other kinds keep the title of their source. */
    title: createTextSchema(0, 100),
    description: createTextSchema(0, 5000),
    location: createTextSchema(0, 100),
    startsAt: instantSchema.nullable(),
    endsAt: instantSchema.nullable(),
    leaderId: idSchema,
    leaderOrganization: createTextSchema(0, 50),
    leaderPosition: createTextSchema(0, 50),
    keyRiskRowId: riskRowIdSchema.nullable(),
    controlChecks: z
      .array(
        z
          .object({
            riskRowId: riskRowIdSchema,
            isApplied: z.boolean(),
            action: createTextSchema(0, 300),
          })
          .meta({ id: 'ControlCheckInput' }),
      )
      .max(MAX_CONTROL_CHECK_COUNT),
    inspectionResult: createTextSchema(0, 1000),
    notes: createTextSchema(0, 2000),
    photoIds: createPhotoIdsSchema(0),
    attendeeIds: userIdsSchema,
  })
  .refine(hasValidDuration, {
    path: ['endsAt'],
    message: 'Expected within 24 hours after startsAt',
  })
  .meta({ id: 'UpdateSignedDocumentInput' });
export type UpdateDraftInput = z.output<typeof updateDraftInputSchema>;

export const changeAttendeesInputSchema = z
  .object({ addedUserIds: userIdsSchema, removedUserIds: userIdsSchema })
  .meta({ id: 'ChangeAttendeesInput' });
export type ChangeAttendeesInput = z.output<typeof changeAttendeesInputSchema>;

export const signDocumentInputSchema = z
  .object({
    /** The caller, or the attendee whose signature the calling administrator witnesses. */
    signerId: idSchema,
    signerRole: z.enum(SIGNER_ROLES),
    fileId: idSchema,
    occurredAt: instantSchema,
    /** The `contentSha256` of the document that the phone showed. */
    contentSha256: z.hash('sha256'),
  })
  .meta({ id: 'SignDocumentInput' });
export type SignDocumentInput = z.output<typeof signDocumentInputSchema>;

export const appendNoteInputSchema = z
  .object({ id: idSchema, kind: z.enum(NOTE_KINDS), text: createTextSchema(1, 2000) })
  .meta({ id: 'AppendNoteInput' });
export type AppendNoteInput = z.output<typeof appendNoteInputSchema>;

export const siteMonthQuerySchema = siteQuerySchema.extend({
  month: z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'Expected YYYY-MM'),
});
