import type { Feature } from '../../shared/feature/feature';
import { HomeScreen } from './screens/HomeScreen';

export const homeFeature: Feature = {
  screens: [{ name: 'Home', component: HomeScreen, access: 'member', isInitial: true }],
};
