import { SmsError, type SmsGateway } from './smsGateway.js';

const REQUEST_TIMEOUT_MS = 10_000;
/** Kannel never answers these, but a reverse proxy in front of it can. */
const RETRYABLE_CLIENT_STATUSES = [408, 429];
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
      const url = new URL(options.url);
      url.pathname = url.pathname.replace(/(\/cgi-bin\/sendsms)?\/?$/, '/cgi-bin/sendsms');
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
      const { status } = response;
      if (status !== 202) {
        throw new SmsError(
          String(status),
          status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status),
        );
      }
    },
  };
}
