import { useEffect, useReducer } from 'react';
import { useDevice } from '../../../shared/device/DeviceContext';

const TICK_INTERVAL_MS = 250;

/** The time until `deadlineMs` on the phone's clock, and 0 after it. */
export function useRemainingMs(deadlineMs: number): number {
  const { clock } = useDevice();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingMs = Math.max(0, deadlineMs - clock.now().getTime());
  const isRunning = remainingMs > 0;
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(rerender, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingMs;
}
