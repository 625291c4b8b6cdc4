import { useCurrentSession } from './useCurrentSession';
import { useMeasurementStore } from './useStores';

export type MeasurementStatus = 'idle' | 'measuring' | 'interrupted' | 'unavailable';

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
