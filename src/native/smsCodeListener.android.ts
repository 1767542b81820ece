import { addListener, getOtp } from 'react-native-otp-verify';
import type { SmsCodeListener } from '../shared/device/device';

/** The code precedes the app hash, which can also contain digits. */
const CODE_PATTERN = /\b\d{6}\b/;

export const smsCodeListener: SmsCodeListener = {
  listenForCode(onCode) {
    // The library reports its five-minute timeout as a message with no code.
    const subscription = addListener(message => {
      const code = CODE_PATTERN.exec(message)?.[0];
      if (code) {
        onCode(code);
      }
    });
    // Without Google Play services the retriever does not start, and the user types the code.
    getOtp().catch(() => undefined);
    return () => subscription.remove();
  },
};
