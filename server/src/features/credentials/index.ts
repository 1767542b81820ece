import type { Feature } from '../../feature.js';
import { credentialRoutes } from './routes.js';

export const credentialsFeature: Feature = { routes: credentialRoutes };
