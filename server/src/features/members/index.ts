import type { Feature } from '../../feature.js';
import { administratorType, memberType } from './schemas.js';

export { getMemberships, listMemberUserIds, unknownMember, type MembershipRow } from './queries.js';
export { administratorType, memberType } from './schemas.js';

export const membersFeature: Feature = { routes: [], recordTypes: [memberType, administratorType] };
