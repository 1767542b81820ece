import type { Feature } from '../../shared/feature/feature';
import { AttentionCard } from './components/AttentionCard';
import './routes';
import { AttentionCategoryScreen } from './screens/AttentionCategoryScreen';
import { AttentionScreen } from './screens/AttentionScreen';

export const attentionFeature: Feature = {
  screens: [
    { name: 'Attention', component: AttentionScreen, access: 'admin' },
    { name: 'AttentionCategory', component: AttentionCategoryScreen, access: 'admin' },
  ],
  slots: { adminBanners: [AttentionCard] },
};
