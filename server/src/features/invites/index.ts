import type { Feature } from '../../feature.js';
import {
  createAdministratorInviteCommand,
  createSiteCommand,
  listSitesCommand,
  rotateIntegrationKeyCommand,
} from './commands.js';
import { inviteRoutes } from './routes.js';
import { inviteType } from './schemas.js';

export const invitesFeature: Feature = {
  routes: inviteRoutes,
  recordTypes: [inviteType],
  commands: [
    createSiteCommand,
    createAdministratorInviteCommand,
    rotateIntegrationKeyCommand,
    listSitesCommand,
  ],
};
