import { siteQuerySchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { endMembership } from './access.js';
import { getCurrentMembership } from './membershipWrites.js';
import { lastAdministrator, memberRemoved } from './problems.js';
import { saveOwnHealthConsent, saveOwnProfile } from './profile.js';
import { healthConsentInputSchema, memberType, profileInputSchema } from './schemas.js';

/** The routes with which a member changes their own membership. */
export const profileRoutes = [
  defineWriteRoute({
    name: 'saveProfile',
    summary: "Sets the caller's name, jobs and crew on a site",
    method: 'put',
    path: '/profile',
    access: 'member',
    body: profileInputSchema,
    status: 200,
    response: memberType.schema,
    problems: [memberRemoved],
    async handle(write, { body: { siteId, ...profile } }) {
      await saveOwnProfile(write, profile);
      return getRecord(write.transaction, memberType, write.actor, write.actor.membershipId);
    },
  }),
  defineWriteRoute({
    name: 'saveHealthConsent',
    summary: "Grants or withdraws the caller's consent to the collection of health data",
    method: 'post',
    path: '/profile/health-consent',
    access: 'member',
    body: healthConsentInputSchema,
    status: 200,
    response: memberType.schema,
    async handle(write, { body }) {
      await saveOwnHealthConsent(write, body.healthConsentVersion, body.occurredAt);
      return getRecord(write.transaction, memberType, write.actor, write.actor.membershipId);
    },
  }),
  defineWriteRoute({
    name: 'leaveSite',
    summary: "Ends the caller's membership of a site, and keeps their records",
    method: 'post',
    path: '/memberships/leave',
    access: 'member',
    body: siteQuerySchema,
    status: 204,
    problems: [lastAdministrator, memberRemoved],
    async handle(write) {
      const { id } = await getCurrentMembership(write, write.actor.membershipId);
      await endMembership(write, id, 'left');
    },
  }),
];
