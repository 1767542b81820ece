import type { Feature } from '../../shared/feature/feature';
import './routes';
import { SettingsScreen } from './screens/SettingsScreen';
import { SitesScreen } from './screens/SitesScreen';

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', component: SettingsScreen, access: 'user' },
    { name: 'Sites', component: SitesScreen, access: 'member' },
  ],
};
