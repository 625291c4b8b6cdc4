import { useMeasurementStore } from './useStores';

/** Returns true until the availability check finds no motion sensors. */
export function useHasSensors(): boolean {
  return useMeasurementStore((state) => state.sensorAvailability !== 'unavailable');
}
