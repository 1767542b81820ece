import { initializeI18n } from '../../app/i18n';
import { formatDateTime } from './siteTime';

beforeAll(() => initializeI18n('en'));

it('omits the year of an instant in the current year', () => {
  expect(formatDateTime('2027-01-05T22:10:00Z', '2027-01-11')).toBe('6 Jan 07:10');
});

it('includes the year of an instant in another year', () => {
  expect(formatDateTime('2026-01-05T22:10:00Z', '2027-01-11')).toBe('6 Jan 2026 07:10');
});
