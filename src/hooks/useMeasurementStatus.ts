import type { Session } from '@/logic/models/session';

import { useMeasurementStore, useWatchStore } from './useStores';

export type MeasurementStatus = 'idle' | 'measuring' | 'interrupted' | 'unavailable';

/** Returns the running or latest session of the selected source. */
export function useCurrentSession(): Session | null {
  const source = useMeasurementStore((state) => state.source);
  const phoneSession = useMeasurementStore((state) => state.session);
  const watchSession = useWatchStore((state) => state.session);
  return source === 'phone' ? phoneSession : watchSession;
}

export function useMeasurementStatus(): MeasurementStatus {
  const sessionState = useCurrentSession()?.state;
  const isUnavailable = useMeasurementStore(
    (state) => state.source === 'phone' && state.sensorAvailability === 'unavailable',
  );
  const isInterrupted = useMeasurementStore((state) => state.interruption !== null);

  if (sessionState === 'measuring') return 'measuring';
  if (isUnavailable) return 'unavailable';
  return isInterrupted ? 'interrupted' : 'idle';
}
