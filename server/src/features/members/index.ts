import type { Feature } from '../../feature.js';
import { memberRoutes } from './memberRoutes.js';
import { profileRoutes } from './profileRoutes.js';
import { administratorType, memberType } from './schemas.js';

export { assertNotLastAdministrator, endMembership } from './access.js';
export { admitUser, findMembership } from './admission.js';
export { updateMembership } from './membershipWrites.js';
export { joinRefused, lastAdministrator, unknownMember } from './problems.js';
export { getMemberships, hasPhone, listMemberUserIds, type MembershipRow } from './queries.js';
export { administratorType, memberType, type MemberRecord } from './schemas.js';

export const membersFeature: Feature = {
  routes: [...profileRoutes, ...memberRoutes],
  recordTypes: [memberType, administratorType],
};
