import { addListener, getOtp } from 'react-native-otp-verify';
import { smsCodeListener } from './smsCodeListener.android';

jest.mock('react-native-otp-verify', () => ({
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  getOtp: jest.fn(async () => true),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['[무사히] 인증번호 048170\nFA+9qCX9VSu', [['048170']]],
  ['[Musahi] 验证码 481703\n9/999999+ab', [['481703']]],
  ['Timeout Error.', []],
])('reads the code, if any, from %j', (message, expectedCalls) => {
  const onCode = jest.fn();
  smsCodeListener.listenForCode(onCode);

  addListener.mock.lastCall[0](message);

  expect(onCode.mock.calls).toEqual(expectedCalls);
});

it('starts the retriever on every call', () => {
  smsCodeListener.listenForCode(jest.fn());
  smsCodeListener.listenForCode(jest.fn());

  expect(getOtp).toHaveBeenCalledTimes(2);
});

it('removes its listener when unsubscribed', () => {
  const unsubscribe = smsCodeListener.listenForCode(jest.fn());

  unsubscribe();

  expect(addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
