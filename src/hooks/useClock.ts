import { useCallback, useSyncExternalStore } from 'react';

import { getDayIndex } from '@/logic/stats/localDays';

import { useServices } from './useServices';

/** No event signals midnight or a time-zone change while the app is open. */
const POLL_INTERVAL_MS = 60_000;

function getTodayIndex(): number {
  return getDayIndex(Date.now());
}

function getTimeZoneOffsetMinutes(): number {
  return new Date().getTimezoneOffset();
}

/** Returns the delay until the next full minute, because midnight falls on one in every time zone. */
function getPollDelayMs(): number {
  return POLL_INTERVAL_MS - (Date.now() % POLL_INTERVAL_MS);
}

/** Returns the result of `getValue`, read again each minute and on return to the foreground. */
function useClockValue(getValue: () => number): number {
  const { appLifecycle } = useServices();

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      function pollClock(): void {
        pollTimer = setTimeout(pollClock, getPollDelayMs());
        onChange();
      }

      let pollTimer = setTimeout(pollClock, getPollDelayMs());
      const unsubscribe = appLifecycle.onForeground(onChange);
      return () => {
        clearTimeout(pollTimer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );

  return useSyncExternalStore(subscribeToClock, getValue);
}

/** Returns the index of the current local day. */
export function useTodayIndex(): number {
  return useClockValue(getTodayIndex);
}

/** Serves as the `key` of a component that memoises local days, so that it computes them again. */
export function useTimeZoneOffsetMinutes(): number {
  return useClockValue(getTimeZoneOffsetMinutes);
}
