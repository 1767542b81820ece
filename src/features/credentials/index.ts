import type { Feature } from '../../shared/feature/feature';
import { CertificateReminder } from './components/CertificateReminder';
import { MemberCredentials, OwnCredentials } from './components/CredentialsSection';
import './routes';
import { CredentialFormScreen } from './screens/CredentialFormScreen';

export { LicenseNotice } from './components/LicenseNotice';
export { getLicenseStatus } from './services/licenseStatus';

export const credentialsFeature: Feature = {
  screens: [{ name: 'CredentialForm', component: CredentialFormScreen, access: 'member' }],
  slots: {
    profileSections: [OwnCredentials],
    memberSections: [MemberCredentials],
    workerLinks: [CertificateReminder],
  },
};
