import type { Feature } from '../../shared/feature/feature';
import { AlertNotifications } from './components/AlertNotifications';
import { AlertsScreen } from './screens/AlertsScreen';

export { AlertsButton } from './components/AlertsButton';

export const alertsFeature: Feature = {
  screens: [{ name: 'Alerts', component: AlertsScreen, access: 'member' }],
  slots: { background: [AlertNotifications] },
};
