import type { Feature } from '../../feature.js';
import { authRoutes } from './routes.js';

export { membershipSchema, phoneSchema, type Membership } from './schemas.js';
export { createSession, signInUser } from './service.js';
export { generateRandomCode } from './verificationCodes.js';

export const authFeature: Feature = { routes: authRoutes };
