import type { Feature } from '../../feature.js';
import { readRoutes } from './readRoutes.js';
import { documentNoteType, signatureRequestType, signedDocumentType } from './recordTypes.js';
import { writeRoutes } from './writeRoutes.js';

export type { DocumentKind } from './kinds.js';
export { createDraft, updateDraft } from './drafts.js';
export { appendNote } from './notes.js';
export { getDocument } from './queries.js';
export type { UpdateDraftInput } from './schemas.js';
export { requestSignatures } from './requests.js';
export { signDocument } from './signing.js';

export const signedDocumentsFeature: Feature = {
  routes: [...readRoutes, ...writeRoutes],
  recordTypes: [signedDocumentType, signatureRequestType, documentNoteType],
};
