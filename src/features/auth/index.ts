import type { Feature } from '../../shared/feature/feature';
import { LanguageSync } from './components/LanguageSync';
import './routes';
import { PhoneSignInScreen } from './screens/PhoneSignInScreen';

export { LanguageDialog } from './components/LanguageDialog';
export { parsePhone } from './services/signInInput';

export const authFeature: Feature = {
  screens: [
    { name: 'PhoneSignIn', component: PhoneSignInScreen, access: 'signedOut', isInitial: true },
  ],
  slots: { background: [LanguageSync] },
};
