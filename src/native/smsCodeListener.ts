import type { SmsCodeListener } from '../shared/device/device';

/**
 * On iOS the keyboard offers the code to a `oneTimeCode` field. This file must not import
 * react-native-otp-verify, which throws on import there.
 */
export const smsCodeListener: SmsCodeListener = {
  listenForCode: () => () => undefined,
};
