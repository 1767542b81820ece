import type { Feature } from '../../feature.js';
import { adminRoutes } from './adminRoutes.js';
import { readRoutes } from './readRoutes.js';
import { attendanceType, healthFlagType, refusedScanType } from './recordTypes.js';
import { workerRoutes } from './workerRoutes.js';

export { listOnSiteUserIds } from './queries.js';

export const attendanceFeature: Feature = {
  routes: [...workerRoutes, ...readRoutes, ...adminRoutes],
  recordTypes: [attendanceType, refusedScanType, healthFlagType],
};
