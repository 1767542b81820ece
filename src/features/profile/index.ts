import i18next from 'i18next';
import type { Feature } from '../../shared/feature/feature';
import { ProfileBanner } from './components/ProfileBanner';
import './routes';
import { ProfileScreen } from './screens/ProfileScreen';

export { HealthConsentCard } from './components/HealthConsentCard';
export { HealthConsentTerms } from './components/HealthConsentTerms';
export { ProfileFields } from './components/ProfileFields';
export { HEALTH_CONSENT_VERSION } from './services/healthConsent';
export {
  toProfileInput,
  toProfileValues,
  validateName,
  type ProfileValues,
} from './services/profileValues';
export { useHasHealthConsent } from './viewmodels/useHealthConsent';

export const profileFeature: Feature = {
  screens: [{ name: 'Profile', component: ProfileScreen, access: 'member' }],
  slots: { adminBanners: [ProfileBanner], workerBanners: [ProfileBanner] },
  queuedWrites: {
    '/profile/health-consent': {
      icon: 'shield',
      describeWrite: ({ body }) => ({
        title: i18next.t('profile:consent.title'),
        detail: i18next.t(
          body.healthConsentVersion === null
            ? 'profile:consent.withdrawn'
            : 'profile:consent.given',
        ),
      }),
    },
  },
};
