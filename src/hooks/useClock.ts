import { useCallback, useSyncExternalStore } from 'react';

import { getDayIndex } from '@/logic/time/localTime';
import { getTimeInZone, type TimeZone } from '@/logic/time/timeZones';

import { useServices } from './useServices';

/** No event signals midnight or a time-zone change while the app is open. */
const POLL_INTERVAL_MS = 60_000;

/** Returns the delay until the next full minute, because midnight falls on one in every time zone. */
function getPollDelayMs(): number {
  return POLL_INTERVAL_MS - (Date.now() % POLL_INTERVAL_MS);
}

/** Returns the result of `getValue`, read again each minute and on return to the foreground. */
function useClockValue<Value>(getValue: () => Value): Value {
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

export function useTimeZone(): TimeZone {
  return useClockValue(useServices().locale.getTimeZone);
}

/** Returns the index of the current day in the device's time zone. */
export function useTodayIndex(): number {
  const timeZone = useTimeZone();
  return useClockValue(() => getDayIndex(getTimeInZone(Date.now(), timeZone)));
}
