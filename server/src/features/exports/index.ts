import type { Feature } from '../../feature.js';
import { exportJob } from './exportJob.js';
import { exportRoutes } from './routes.js';
import { recordExportType } from './schemas.js';
import { cleanupJob } from './service.js';

export const exportsFeature: Feature = {
  routes: exportRoutes,
  recordTypes: [recordExportType],
  jobs: [exportJob, cleanupJob],
};
