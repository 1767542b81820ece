import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { defineWriteRoute } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { membershipSchema } from '../auth/index.js';
import { joinRefused } from '../members/index.js';
import { joinSite } from './joinSite.js';
import { inviteExpired, unknownInvite } from './problems.js';
import { createInviteInputSchema, inviteType, joinSiteInputSchema } from './schemas.js';
import { createInvite, revokeInvite } from './service.js';
import { invites } from './tables.js';

export const inviteRoutes = [
  defineWriteRoute({
    name: 'createInvite',
    summary: 'Creates an invite code that carries a role',
    method: 'post',
    path: '/invites',
    access: 'admin',
    body: createInviteInputSchema,
    status: 201,
    response: inviteType.schema,
    async handle(write, { body }) {
      write.auditDetails = { role: body.role };
      await createInvite(write, body.role, body.id);
      return getRecord(write.transaction, inviteType, write.actor, body.id);
    },
  }),
  defineWriteRoute({
    name: 'revokeInvite',
    summary: 'Revokes an invite code',
    method: 'post',
    path: '/invites/{id}/revoke',
    access: 'admin',
    siteOf: invites,
    params: idParamsSchema,
    status: 200,
    response: inviteType.schema,
    async handle(write, { params }) {
      await revokeInvite(write, params.id);
      return getRecord(write.transaction, inviteType, write.actor, params.id);
    },
  }),
  defineRoute({
    name: 'joinSite',
    summary: "Makes the caller a member of an invite code's site",
    method: 'post',
    path: '/memberships',
    access: 'user',
    body: joinSiteInputSchema,
    status: 201,
    response: membershipSchema,
    problems: [unknownInvite, inviteExpired, joinRefused],
    handle: ({ dependencies, caller, body, request }) =>
      joinSite(
        dependencies,
        { userId: caller.userId, address: String(request.ip) },
        body.inviteCode,
      ),
  }),
];
