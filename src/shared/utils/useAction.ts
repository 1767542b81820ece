import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorCode, type ErrorCode } from '../api/ApiError';
import { translateError } from '../i18n/errorMessages';

export interface Action<Args extends unknown[]> {
  /** Never rejects. A call while it is running is ignored, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  errorCode?: ErrorCode;
  /** Why the last run failed, in the user's language. */
  errorMessage?: string;
}

/** The running and failed state of an asynchronous user action. */
export function useAction<Args extends unknown[] = []>(
  callback: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isRunning: false });

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await callback(...args);
      setState({ isRunning: false });
    } catch (error) {
      const errorMessage = translateError(error);
      AccessibilityInfo.announceForAccessibility(errorMessage);
      setState({ isRunning: false, errorCode: getErrorCode(error), errorMessage });
    } finally {
      isRunningRef.current = false;
    }
  }

  return { ...state, run: runAction };
}
