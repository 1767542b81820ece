import type { Feature } from '../../feature.js';
import {
  createAdministratorInviteCommand,
  createSiteCommand,
  listSitesCommand,
} from './commands.js';
import { inviteRoutes } from './routes.js';
import { inviteType } from './schemas.js';

export const invitesFeature: Feature = {
  routes: inviteRoutes,
  recordTypes: [inviteType],
  commands: [createSiteCommand, createAdministratorInviteCommand, listSitesCommand],
};
