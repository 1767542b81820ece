import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../device/DeviceContext';
import { useSite, useUserServices } from '../session/SessionContext';
import { onForeground } from '../utils/onForeground';
import { addDays, getSiteDate, SECOND_MS } from '../utils/siteTime';

const DATE_CHECK_INTERVAL_MS = 10 * SECOND_MS;
const SNAPSHOT_DAY_COUNT = 7;

/** Returns a function that reads the phone's clock, corrected by its offset at the last sync. */
export function useServerClock(): () => Date {
  const { clock } = useDevice();
  const state = useUserServices().feed.observeState(useSite().siteId);
  return useCallback(
    () => new Date(clock.now().getTime() + (state.getValue().position?.clockOffsetMs ?? 0)),
    [clock, state],
  );
}

/** Server-corrected time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): Date {
  const getNow = useServerClock();
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    const unsubscribe = onForeground(() => setNow(getNow()));
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getNow, intervalMs]);
  return now;
}

/** Today in the site's zone. The component re-renders only when the date changes. */
export function useToday(): string {
  const getNow = useServerClock();
  const state = useUserServices().feed.observeState(useSite().siteId);
  const [today, setToday] = useState(() => getSiteDate(getNow()));
  useEffect(() => {
    const updateToday = (): void => setToday(getSiteDate(getNow()));
    const timer = setInterval(updateToday, DATE_CHECK_INTERVAL_MS);
    const subscriptions = [onForeground(updateToday), state.subscribe(updateToday)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [getNow, state]);
  return today;
}

/** True for a date whose records the feed does not deliver; read them with `useFetchedRecords`. */
export function isBeforeSnapshot(date: string, today: string): boolean {
  return date <= addDays(today, -SNAPSHOT_DAY_COUNT);
}
