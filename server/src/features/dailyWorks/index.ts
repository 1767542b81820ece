import type { Feature } from '../../feature.js';
import { dailyWorkRoutes } from './routes.js';
import { dailyWorkType } from './schemas.js';

export { getDailyWork, listDailyWorks, type DailyWorkRow } from './queries.js';
export { createDailyWork } from './service.js';

export const dailyWorksFeature: Feature = { routes: dailyWorkRoutes, recordTypes: [dailyWorkType] };
