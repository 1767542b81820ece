import type { Feature } from '../../feature.js';
import { findingRoutes } from './routes.js';
import { findingType } from './schemas.js';

export { createFinding, resolveFinding } from './service.js';

export const findingsFeature: Feature = { routes: findingRoutes, recordTypes: [findingType] };
