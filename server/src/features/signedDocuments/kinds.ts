export const MEETING_KINDS = ['education', 'council', 'inspection'] as const;
export const DOCUMENT_KINDS = ['riskAssessment', 'tbm', ...MEETING_KINDS] as const;
export const DOCUMENT_STATUSES = ['draft', 'signing', 'locked'] as const;
export const SIGNER_ROLES = ['attendee', 'leader'] as const;
export const REQUEST_STATUSES = ['pending', 'signed'] as const;
export const NOTE_KINDS = ['note', 'closingMeeting'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type SignerRole = (typeof SIGNER_ROLES)[number];

/** A meeting record is typed in the app; the other kinds copy a source. */
export function isMeetingKind(kind: DocumentKind): boolean {
  return MEETING_KINDS.some(meetingKind => meetingKind === kind);
}
