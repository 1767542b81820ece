import { addDays } from '../../../shared/utils/siteTime';

const WARNING_DAY_COUNT = 30;

export type LicenseStatus = 'missing' | 'valid' | 'expiresSoon' | 'expired';

export interface LicenseHolder {
  licenseExpiry: string | null;
}

/** A licence is valid through its expiry date. */
export function getLicenseStatus({ licenseExpiry }: LicenseHolder, today: string): LicenseStatus {
  if (!licenseExpiry) {
    return 'missing';
  }
  if (licenseExpiry < today) {
    return 'expired';
  }
  return licenseExpiry <= addDays(today, WARNING_DAY_COUNT) ? 'expiresSoon' : 'valid';
}
