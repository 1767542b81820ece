import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../../../shared/api/ApiError';
import type { Unsubscribe } from '../../../shared/device/device';
import { useDevice } from '../../../shared/device/DeviceContext';
import { getLanguage } from '../../../shared/i18n/languages';
import { useSession } from '../../../shared/session/SessionContext';
import { MINUTE_MS, SECOND_MS } from '../../../shared/utils/siteTime';

const CODE_LIFETIME_MS = 3 * MINUTE_MS;
const RESEND_GAP_MS = 30 * SECOND_MS;

/** Times are on the phone's clock. */
export interface SentCode {
  phone: string;
  expiresAtMs: number;
  resendAtMs: number;
}

interface CodeDelivery {
  sentCode?: SentCode;
  sendCode(phone: string): Promise<void>;
}

/** Sends verification codes, and calls `onCode` when the phone reads one from an SMS. */
export function useCodeDelivery(onCode: (phone: string, code: string) => void): CodeDelivery {
  const { clock, smsCodeListener } = useDevice();
  const { publicApi } = useSession();
  const [sentCode, setSentCode] = useState<SentCode>();
  const stopListeningRef = useRef<Unsubscribe>(undefined);
  useEffect(() => () => stopListeningRef.current?.(), []);

  async function sendCode(phone: string): Promise<void> {
    stopListeningRef.current?.();
    stopListeningRef.current = smsCodeListener.listenForCode(code => onCode(phone, code));
    const requestedAtMs = clock.now().getTime();
    try {
      await publicApi.post('/auth/code', { body: { phone, language: getLanguage() } });
    } catch (error) {
      const retryAfterSeconds = error instanceof ApiError && error.problem?.retryAfterSeconds;
      if (retryAfterSeconds && sentCode?.phone === phone) {
        setSentCode({
          ...sentCode,
          resendAtMs: clock.now().getTime() + retryAfterSeconds * SECOND_MS,
        });
      }
      throw error;
    }
    // Each countdown errs on the side on which the server agrees.
    setSentCode({
      phone,
      expiresAtMs: requestedAtMs + CODE_LIFETIME_MS,
      resendAtMs: clock.now().getTime() + RESEND_GAP_MS,
    });
  }

  return { sentCode, sendCode };
}
