import type { Feature } from '../../shared/feature/feature';
import { QueueScreen } from './screens/QueueScreen';

export const queueFeature: Feature = {
  screens: [{ name: 'Queue', component: QueueScreen, access: 'member' }],
};
