import type { Feature } from '../../shared/feature/feature';
import { InviteBanner, InvitesRow } from './components/InviteLinks';
import './routes';
import { InvitesScreen } from './screens/InvitesScreen';
import { JoinSiteScreen } from './screens/JoinSiteScreen';

export const invitesFeature: Feature = {
  screens: [
    { name: 'JoinSite', component: JoinSiteScreen, access: 'user', isInitial: true },
    { name: 'Invites', component: InvitesScreen, access: 'admin' },
  ],
  slots: { adminBanners: [InviteBanner], settingsRows: [InvitesRow] },
};
