import { isInviteUsable, normalizeInviteCode } from './inviteCodes';

it.each([
  'wrk234',
  ' WRK 234 ',
  'wrk-234',
  'ＷＲＫ２３４',
  'WRK2345',
  'Join SEOUL2 in the Musahi app before 18 Jan 07:12.\nInvite code: WRK234',
])('normalizes %j', text => {
  expect(normalizeInviteCode(text)).toBe('WRK234');
});

it.each([
  ['a used worker code', { useCount: 3 }, true],
  ['a used administrator code', { role: 'admin', useCount: 1 }, false],
  ['a revoked code', { revokedAt: '2027-01-10T00:00:00Z' }, false],
  ['an expired code', { expiresAt: '2027-01-11T00:00:00Z' }, false],
])('decides whether %s is usable', (_title, fields, expected) => {
  const invite = {
    role: 'worker',
    useCount: 0,
    revokedAt: null,
    expiresAt: '2027-01-12T00:00:00Z',
    ...fields,
  };

  expect(isInviteUsable(invite, new Date('2027-01-11T00:00:00Z'))).toBe(expected);
});
