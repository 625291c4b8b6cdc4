import { useCallback, useSyncExternalStore } from 'react';

import { getDayIndex } from '@/logic/stats/localDays';

import { useServices } from './useServices';

/** No event signals midnight or a time-zone change while the app is open. */
const POLL_INTERVAL_MS = 30_000;

function getTodayIndex(): number {
  return getDayIndex(Date.now());
}

/** Returns the index of the current local day, and re-renders when it changes. */
export function useTodayIndex(): number {
  const { appLifecycle } = useServices();

  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const pollTimer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.onForeground(onChange);
      return () => {
        clearInterval(pollTimer);
        unsubscribe();
      };
    },
    [appLifecycle],
  );

  return useSyncExternalStore(subscribeToClock, getTodayIndex);
}
