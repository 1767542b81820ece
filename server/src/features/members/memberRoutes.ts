import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute, type MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { changeRole, endMembership, reinstateMember, signOutMember } from './access.js';
import { addMemberWithoutPhone } from './admission.js';
import { linkPhone } from './phoneLink.js';
import {
  lastAdministrator,
  memberHasNoPhone,
  memberHasPhone,
  memberNotReinstatable,
  memberRemoved,
  phoneInUse,
} from './problems.js';
import { saveMemberHealthConsent, saveMemberProfile } from './profile.js';
import {
  addMemberInputSchema,
  memberHealthConsentInputSchema,
  memberPhoneInputSchema,
  memberProfileInputSchema,
  memberRoleInputSchema,
  memberType,
  type MemberRecord,
} from './schemas.js';
import { memberships } from './tables.js';

/** `id` in each path is the membership's id. */
const memberRoute = {
  access: 'admin',
  siteOf: memberships,
  params: idParamsSchema,
  status: 200,
  response: memberType.schema,
} as const;

function getMemberRecord(write: MemberWrite, id: string): Promise<MemberRecord> {
  return getRecord(write.transaction, memberType, write.actor, id);
}

/** The routes with which an administrator manages the site's members. */
export const memberRoutes = [
  defineWriteRoute({
    name: 'addMember',
    summary: 'Adds a worker who has no phone',
    method: 'post',
    path: '/members',
    access: 'admin',
    body: addMemberInputSchema,
    status: 201,
    response: memberType.schema,
    async handle(write, { body }) {
      await addMemberWithoutPhone(write, body);
      return getMemberRecord(write, body.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'saveMemberProfile',
    summary: "Sets a member's name, jobs and crew",
    method: 'put',
    path: '/members/{id}/profile',
    body: memberProfileInputSchema,
    problems: [memberRemoved],
    async handle(write, { params, body }) {
      await saveMemberProfile(write, params.id, body);
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'saveMemberHealthConsent',
    summary: 'Records the written health-data consent of a member who has no phone',
    method: 'put',
    path: '/members/{id}/health-consent',
    body: memberHealthConsentInputSchema,
    problems: [memberRemoved, memberHasPhone],
    async handle(write, { params, body }) {
      await saveMemberHealthConsent(write, params.id, body.healthConsentVersion);
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'linkMemberPhone',
    summary: 'Gives a phone number to a member who has none, so that they can sign in',
    method: 'put',
    path: '/members/{id}/phone',
    body: memberPhoneInputSchema,
    problems: [memberRemoved, memberHasPhone, phoneInUse],
    async handle(write, { params, body }) {
      await linkPhone(write, params.id, body.phone);
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'changeMemberRole',
    summary: "Sets a member's role",
    method: 'put',
    path: '/members/{id}/role',
    body: memberRoleInputSchema,
    problems: [memberRemoved, memberHasNoPhone, lastAdministrator],
    async handle(write, { params, body }) {
      await changeRole(write, params.id, body.role);
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'removeMember',
    summary: "Ends a member's access, and keeps their records",
    method: 'post',
    path: '/members/{id}/remove',
    problems: [lastAdministrator],
    async handle(write, { params }) {
      await endMembership(write, params.id, 'removed');
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'reinstateMember',
    summary: "Restores a removed member's access",
    method: 'post',
    path: '/members/{id}/reinstate',
    problems: [memberNotReinstatable],
    async handle(write, { params }) {
      await reinstateMember(write, params.id);
      return getMemberRecord(write, params.id);
    },
  }),
  defineWriteRoute({
    ...memberRoute,
    name: 'signOutMember',
    summary: "Revokes all of a member's session tokens",
    method: 'post',
    path: '/members/{id}/sign-out',
    problems: [memberRemoved],
    async handle(write, { params }) {
      await signOutMember(write, params.id);
      return getMemberRecord(write, params.id);
    },
  }),
];
