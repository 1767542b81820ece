import { z } from 'zod';

export const MEETING_KINDS = ['education', 'council', 'inspection'] as const;
export const DOCUMENT_KINDS = ['riskAssessment', 'tbm', ...MEETING_KINDS] as const;
export const DOCUMENT_STATUSES = ['draft', 'signing', 'locked'] as const;
export const SIGNER_ROLES = ['attendee', 'leader'] as const;
export const REQUEST_STATUSES = ['pending', 'signed'] as const;
export const NOTE_KINDS = ['note', 'closingMeeting'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type SignerRole = (typeof SIGNER_ROLES)[number];

/** What a document copied from its daily work and from the companion web system. */
export const documentCopySchema = z
  .object({
    workType: z.string().nullable(),
    detailType: z.string().nullable(),
    /** The web documents that were copied, each with its version at that time. */
    sources: z.array(
      z.object({
        id: z.string(),
        kind: z.enum(['workPlan', 'riskAssessment']),
        title: z.string(),
        version: z.int(),
      }),
    ),
    trainingContent: z.string(),
    sections: z.array(z.object({ heading: z.string(), body: z.string() })),
    riskRows: z.array(
      z.object({ id: z.string(), hazard: z.string(), level: z.int(), control: z.string() }),
    ),
  })
  .meta({ id: 'DocumentCopy' });
export type DocumentCopy = z.output<typeof documentCopySchema>;

/** One answer to field 9 of the ministry form: whether a hazard's control is in place. */
export const controlCheckSchema = z
  .object({ riskRowId: z.string(), isApplied: z.boolean(), action: z.string() })
  .meta({ id: 'ControlCheck' });
export type ControlCheck = z.output<typeof controlCheckSchema>;

/** A meeting record is typed in the app; the other kinds copy a source. */
export function isMeetingKind(kind: DocumentKind): boolean {
  return MEETING_KINDS.some(meetingKind => meetingKind === kind);
}
