import type { Feature } from '../../feature.js';
import { cleanupJob } from './cleanupJob.js';
import { deleteObjectJob } from './objects.js';
import { fileRoutes } from './routes.js';

export { claimFiles, eraseFiles, reserveFiles, transferFiles } from './claims.js';
export { createDownloadLink, createObjectLink, deleteLinkedObjects } from './downloadLinks.js';
export { readFileContents } from './downloads.js';
export { fileProblems } from './problems.js';
export {
  createPhotoIdsSchema,
  downloadLinkSchema,
  MAX_PHOTO_COUNT,
  type DownloadLink,
} from './schemas.js';
export { storeUpload } from './uploads.js';

export const filesFeature: Feature = { routes: fileRoutes, jobs: [cleanupJob, deleteObjectJob] };
