import type { Feature } from '../../feature.js';
import { alertRoutes } from './routes.js';
import { alertType } from './schemas.js';

export { alertAdministrators, alertUsers } from './service.js';

export const alertsFeature: Feature = { routes: alertRoutes, recordTypes: [alertType] };
