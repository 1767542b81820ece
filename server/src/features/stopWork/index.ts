import type { Feature } from '../../feature.js';
import { stopWorkRoutes } from './routes.js';
import { stopWorkRequestType } from './schemas.js';
import { repeatEscalationJob } from './service.js';

export { stopWorkRequestType } from './schemas.js';
export { createStopWorkRequest } from './service.js';
export { acknowledgeRequest, resolveRequest } from './transitions.js';

export const stopWorkFeature: Feature = {
  routes: stopWorkRoutes,
  recordTypes: [stopWorkRequestType],
  jobs: [repeatEscalationJob],
};
