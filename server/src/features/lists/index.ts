import type { Feature } from '../../feature.js';
import { listRoutes } from './routes.js';
import { siteListType } from './schemas.js';

export { listNameSchema, MAX_CHILD_COUNT, translationsSchema } from './schemas.js';
export { getSiteList, insertDefaultLists, updateSiteList } from './service.js';
export type { ListEntry, Translations } from './tables.js';

export const listsFeature: Feature = { routes: listRoutes, recordTypes: [siteListType] };
