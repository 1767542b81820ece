import type { Feature } from '../../feature.js';
import { machineryRoutes } from './routes.js';
import { machineInspectionType } from './schemas.js';

export { machineInspectionType } from './schemas.js';
export { submitInspection } from './service.js';

export const machineryFeature: Feature = {
  routes: machineryRoutes,
  recordTypes: [machineInspectionType],
};
