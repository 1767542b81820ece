import type { Feature } from '../../feature.js';
import { defineRoute } from '../../http/route.js';
import { lastAdministrator } from '../members/index.js';
import { deleteAccount } from './service.js';

export const accountFeature: Feature = {
  routes: [
    defineRoute({
      name: 'deleteAccount',
      summary: "Erases the caller's phone number, profiles, certificates and sessions",
      method: 'delete',
      path: '/account',
      access: 'user',
      status: 204,
      problems: [lastAdministrator],
      handle: ({ dependencies, caller }) => deleteAccount(dependencies, caller.userId),
    }),
  ],
};
