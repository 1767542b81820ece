import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type ErrorCode } from '../../../shared/api/ApiError';
import { useDevice } from '../../../shared/device/DeviceContext';
import { translateError } from '../../../shared/i18n/errorMessages';
import { getLanguage } from '../../../shared/i18n/languages';
import { useSession } from '../../../shared/session/SessionContext';
import { useAction } from '../../../shared/utils/useAction';
import { CODE_LENGTH, normalizeVerificationCode, parsePhone } from '../services/signInInput';
import { useCodeDelivery, type SentCode } from './useCodeDelivery';

/** After these the code is cleared; after any other failure it is kept for a retry. */
const CODE_REFUSALS: ErrorCode[] = ['wrong_code', 'code_expired', 'too_many_attempts'];

type Failure = { invalidField: 'invalidPhone' | 'incompleteCode' } | { error: unknown };

export interface SignInViewModel {
  /** Present on the code step. */
  sentCode?: SentCode;
  phoneText: string;
  code: string;
  fieldError?: string;
  requestError?: string;
  isSending: boolean;
  isVerifying: boolean;
  changePhoneText(text: string): void;
  submitPhone(): void;
  editPhone(): void;
  changeCode(text: string): void;
  submitCode(): void;
  resendCode(): void;
}

export function useSignInViewModel(): SignInViewModel {
  const { t } = useTranslation('auth');
  const { clock } = useDevice();
  const session = useSession();
  const [phoneText, setPhoneText] = useState('');
  const [code, setCode] = useState('');
  const [isCodeStep, setIsCodeStep] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  const verification = useAction(async (phone: string, enteredCode: string) => {
    setCode(enteredCode);
    setFailure(undefined);
    try {
      const body = { phone, code: enteredCode, language: getLanguage() };
      await session.signIn(await session.publicApi.post('/auth/verify', { body }));
    } catch (error) {
      setFailure({ error });
      setCode(CODE_REFUSALS.includes(getErrorCode(error)) ? '' : enteredCode);
    }
  });
  const { sentCode, sendCode } = useCodeDelivery(verification.run);
  const delivery = useAction(async (phone: string) => {
    setCode('');
    setFailure(undefined);
    await sendCode(phone).then(
      () => setIsCodeStep(true),
      (error: unknown) => setFailure({ error }),
    );
  });

  function submitPhone(): void {
    const phone = parsePhone(phoneText);
    if (!phone) {
      setFailure({ invalidField: 'invalidPhone' });
    } else if (sentCode?.phone === phone && clock.now().getTime() < sentCode.expiresAtMs) {
      setIsCodeStep(true);
    } else {
      void delivery.run(phone);
    }
  }

  function submitCode(enteredCode: string): void {
    if (sentCode && enteredCode.length === CODE_LENGTH) {
      void verification.run(sentCode.phone, enteredCode);
    } else {
      setFailure({ invalidField: 'incompleteCode' });
    }
  }

  function describeFailure(): Pick<SignInViewModel, 'fieldError' | 'requestError'> {
    if (!failure || 'invalidField' in failure) {
      return { fieldError: failure && t(failure.invalidField) };
    }
    const message = translateError(failure.error);
    return CODE_REFUSALS.includes(getErrorCode(failure.error))
      ? { fieldError: message }
      : { requestError: message };
  }

  return {
    ...describeFailure(),
    sentCode: isCodeStep ? sentCode : undefined,
    phoneText,
    code,
    isSending: delivery.isRunning,
    isVerifying: verification.isRunning,
    submitPhone,
    submitCode: () => submitCode(code),
    resendCode: () => sentCode && void delivery.run(sentCode.phone),
    changePhoneText(text) {
      setPhoneText(text);
      setFailure(undefined);
    },
    editPhone() {
      setIsCodeStep(false);
      setFailure(undefined);
    },
    changeCode(text) {
      const newCode = normalizeVerificationCode(text);
      setCode(newCode);
      setFailure(undefined);
      if (newCode.length === CODE_LENGTH && newCode !== code) {
        submitCode(newCode);
      }
    },
  };
}
