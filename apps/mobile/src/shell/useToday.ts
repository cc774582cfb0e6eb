import { getToday, type Clock } from '@sitelog/core';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './servicesContext';

/** Midnight falls on a quarter of an hour of UTC in every time zone, and in daylight saving. */
const QUARTER_HOUR_MS = 15 * 60_000;

/** Calls `listener` whenever the local date may have changed. Timers stop in the background. */
function subscribeToDate(clock: Clock, listener: () => void): () => void {
  function scheduleCheck(): () => void {
    const delayMs = QUARTER_HOUR_MS - (clock.getTimeMs() % QUARTER_HOUR_MS);
    return clock.schedule(checkDate, delayMs);
  }

  function checkDate(): void {
    cancelTimer();
    cancelTimer = scheduleCheck();
    listener();
  }

  let cancelTimer = scheduleCheck();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    cancelTimer();
    subscription.remove();
  };
}

/** Returns the local date, and renders again when it changes. */
export function useToday(): string {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToDate(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getToday(clock));
}
