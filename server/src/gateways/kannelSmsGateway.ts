import { SmsError, type SmsGateway } from './smsGateway.js';

const REQUEST_TIMEOUT_MS = 10_000;
const UCS2_CODING = '2';

export interface KannelOptions {
  url: string;
  username: string;
  password: string;
  sender: string;
}

export function createKannelSmsGateway(options: KannelOptions): SmsGateway {
  return {
    async sendSms({ phone, text }) {
      const url = new URL('/cgi-bin/sendsms', options.url);
      url.search = new URLSearchParams({
        username: options.username,
        password: options.password,
        from: options.sender,
        to: phone,
        text,
        coding: UCS2_CODING,
        charset: 'UTF-8',
      }).toString();
      // The cause is dropped because it can hold the URL, and the URL holds the password.
      const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch(
        () => {
          throw new SmsError('unreachable', true);
        },
      );
      await response.body?.cancel();
      if (response.status !== 202) {
        throw new SmsError(String(response.status), response.status >= 500);
      }
    },
  };
}
