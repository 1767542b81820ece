import { normalizeVerificationCode, parsePhone } from './signInInput';

it.each([
  '01012345678',
  ' 010-1234-5678 ',
  '+82 10 1234 5678',
  '+82 010-1234-5678',
  '０１０１２３４５６７８',
])('parses "%s"', text => {
  expect(parsePhone(text)).toBe('+821012345678');
});

it.each(['', '010-1234-567', '010-1234-56789', '02-1234-5678'])('rejects "%s"', text => {
  expect(parsePhone(text)).toBeUndefined();
});

it('takes the code from a pasted SMS', () => {
  expect(normalizeVerificationCode('[무사히] 인증번호 481702\nFA+9qCX9VSu')).toBe('481702');
});
