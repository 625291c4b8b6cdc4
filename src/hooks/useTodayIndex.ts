import { useCallback, useSyncExternalStore } from 'react';

import { getDayIndex } from '@/logic/stats/localDays';

import { useServices } from './useServices';

/** No event signals midnight or a time-zone change while the app is open. */
const POLL_INTERVAL_MS = 60_000;

function getTodayIndex(): number {
  return getDayIndex(Date.now());
}

/** Polling on the full minute meets midnight in every time zone. */
function getPollDelayMs(): number {
  return POLL_INTERVAL_MS - (Date.now() % POLL_INTERVAL_MS);
}

/** Returns the index of the current local day, and re-renders when it changes. */
export function useTodayIndex(): number {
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

  return useSyncExternalStore(subscribeToClock, getTodayIndex);
}
