import { getHealthConsentTime } from './healthConsent';

const occurredAt = '2027-01-11T07:00:00+09:00';
const grant = { body: { healthConsentVersion: 1, occurredAt } };
const withdrawal = { body: { healthConsentVersion: null, occurredAt } };

it('lets a queued withdrawal override the cached consent', () => {
  expect(getHealthConsentTime({ healthConsentAt: occurredAt }, [withdrawal])).toBeNull();
});

it('takes the newest queued decision', () => {
  expect(getHealthConsentTime({ healthConsentAt: null }, [withdrawal, grant])).toBe(occurredAt);
});

it('ignores a refused consent', () => {
  expect(
    getHealthConsentTime({ healthConsentAt: null }, [{ ...grant, refusalCode: 'invalid_input' }]),
  ).toBeNull();
});
