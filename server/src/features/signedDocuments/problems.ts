import { defineProblem } from '../../http/problem.js';

export const notADraft = defineProblem(409, 'not_a_draft', 'The content is frozen');
export const documentIsDraft = defineProblem(
  409,
  'document_is_draft',
  'Signatures have not been requested',
);
export const documentLocked = defineProblem(409, 'document_locked', 'The document is locked');
export const notDraftAuthor = defineProblem(
  403,
  'not_draft_author',
  'Only the author can delete a draft',
);
export const sourceTooLarge = defineProblem(
  409,
  'source_too_large',
  'The web documents to copy exceed 1.5 MB',
);
export const sourceUnavailable = defineProblem(
  409,
  'source_unavailable',
  'The daily work or web document does not exist',
);
export const attendeesRequired = defineProblem(
  400,
  'attendees_required',
  'At least one attendee is required',
);
export const tooManyAttendees = defineProblem(
  400,
  'too_many_attendees',
  'A document has at most 2000 attendees',
);
export const alreadySigned = defineProblem(409, 'already_signed', 'Already signed');
export const signatureNotRequested = defineProblem(
  409,
  'signature_not_requested',
  'The signer has no signature request on this document',
);
export const contentMismatch = defineProblem(
  409,
  'content_mismatch',
  'contentSha256 differs from that of the document',
);
export const signatureImageReused = defineProblem(
  409,
  'signature_image_reused',
  'fileId belongs to another signature',
);
export const remindedRecently = defineProblem(
  429,
  'reminded_recently',
  'A reminder was sent in the last 10 minutes',
);
