import type { AccelerometerMeasurement } from 'expo-sensors';

type SensorListener = (event: AccelerometerMeasurement) => void;

function createFakeSensor() {
  const listeners = new Set<SensorListener>();
  return {
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn<void, [intervalMs: number]>(),
    addListener(listener: SensorListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    removeAllListeners: () => listeners.clear(),
    getListenerCount: () => listeners.size,
    emitEvent: (event: AccelerometerMeasurement) =>
      listeners.forEach((listener) => listener(event)),
  };
}

export const Accelerometer = createFakeSensor();
export const Gyroscope = createFakeSensor();
