import { Accelerometer, Gyroscope } from 'expo-sensors';
import { Platform } from 'react-native';

import { MS_PER_S } from '@/logic/motion/physics';
import { createSampleMerger } from '@/logic/motion/sampleMerger';
import type { SensorReading } from '@/logic/motion/types';

import type { MotionSource } from './types';

interface SensorEvent {
  x: number;
  y: number;
  z: number;
  /** In seconds since boot. */
  timestamp: number;
}

// expo-sensors reports acceleration in multiples of this value.
const STANDARD_GRAVITY_MS2 = 9.80665;
// Flat and face up, z is -1 g on iOS and +1 g on Android.
const ACCELERATION_SCALE = Platform.OS === 'ios' ? -STANDARD_GRAVITY_MS2 : STANDARD_GRAVITY_MS2;
// expo-sensors drops an Android event unless elapsedMs > intervalMs, so 10 stays under 100 Hz.
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 7 : 10;

function convertEvent({ x, y, z, timestamp }: SensorEvent, scale = 1): SensorReading {
  return { t: timestamp * MS_PER_S, x: x * scale, y: y * scale, z: z * scale };
}

export function createMotionSource(): MotionSource {
  return {
    async isAvailable() {
      return (await Accelerometer.isAvailableAsync()) && (await Gyroscope.isAvailableAsync());
    },

    // expo-sensors starts a sensor for its first listener and stops it after its last.
    onSample(listener) {
      const merger = createSampleMerger(listener);
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Gyroscope.setUpdateInterval(UPDATE_INTERVAL_MS);
      const accelSubscription = Accelerometer.addListener((event) =>
        merger.pushAccelReading(convertEvent(event, ACCELERATION_SCALE)),
      );
      const gyroSubscription = Gyroscope.addListener((event) =>
        merger.pushGyroReading(convertEvent(event)),
      );
      return () => {
        accelSubscription.remove();
        gyroSubscription.remove();
      };
    },
  };
}
