import { togglePhrase } from './phrases';

it('appends a phrase to typed text', () => {
  expect(togglePhrase('No guardrail ', 'Fall risk')).toBe('No guardrail, Fall risk');
});

it('removes a phrase and keeps the typed text', () => {
  expect(togglePhrase('Fall risk, no guardrail', 'Fall risk')).toBe('no guardrail');
});
