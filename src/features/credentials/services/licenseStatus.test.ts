import { getLicenseStatus } from './licenseStatus';

it.each([
  [null, 'missing'],
  ['2027-01-10', 'expired'],
  ['2027-01-11', 'expiresSoon'],
  ['2027-02-10', 'expiresSoon'],
  ['2027-02-11', 'valid'],
])('on 2027-01-11 rates an expiry of %s as %s', (licenseExpiry, expectedStatus) => {
  expect(getLicenseStatus({ licenseExpiry }, '2027-01-11')).toBe(expectedStatus);
});
