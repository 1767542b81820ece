import type { Feature } from '../../feature.js';
import { rollCallRoutes } from './routes.js';
import { rollCallEntryType, rollCallType } from './schemas.js';

export { markMember } from './marks.js';
export { endRollCall, startRollCall } from './service.js';

export const rollCallFeature: Feature = {
  routes: rollCallRoutes,
  recordTypes: [rollCallType, rollCallEntryType],
};
