export { LicenseNotice } from './components/LicenseNotice';
export { getLicenseStatus, type LicenseStatus } from './services/licenseStatus';
