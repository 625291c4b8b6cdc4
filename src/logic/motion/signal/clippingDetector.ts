import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import type { MotionSample } from '../types';
import { ACCEL_AXES, GYRO_AXES, type SensorAxis } from './samples';

/** Readings at the limit differ only by the sensor's own compensation, under this fraction. */
const PLATEAU_TOLERANCE = 0.0005;
/** Factory calibration shifts the limit of each axis by up to this fraction of the range. */
const LIMIT_TOLERANCE = 0.05;
/** The true peak lies between two samples, and exceeds the higher one by about this fraction. */
const UNSAMPLED_PEAK_FRACTION = 0.01;

/** The usual full-scale settings, in ascending order. */
const ACCEL_RANGES_MS2 = [4, 8, 16, 32].map((rangeG) => rangeG * GRAVITY_MS2);
const GYRO_RANGES_RAD_S = [1000, 2000, 4000].map((rangeDegS) => rangeDegS * RAD_PER_DEG);

const NO_AXES: readonly SensorAxis[] = [];

interface SensorLimit {
  /** False if all three readings are too small to be clipped. */
  isAnyNearLimit: (x: number, y: number, z: number) => boolean;
  isClipped: (previous: number, reading: number, next: number) => boolean;
}

export interface ClippingDetector {
  /** Returns the axes on which `sample` is at the limit of the sensor's range. */
  findClippedAxes: (
    previous: MotionSample,
    sample: MotionSample,
    next: MotionSample,
  ) => readonly SensorAxis[];
}

function isLevel(reading: number, otherReading: number): boolean {
  return Math.abs(reading - otherReading) <= Math.abs(reading) * PLATEAU_TOLERANCE;
}

/**
 * The platform does not expose a sensor's range. A reading is clipped if the sensor has never
 * reported more, and it either lies on a plateau or is a peak that equals a known limit.
 */
function createSensorLimit(commonRanges: readonly number[]): SensorLimit {
  let minLimit = commonRanges[0] * (1 - LIMIT_TOLERANCE);
  let observedLimit = 0;

  function isAnyNearLimit(x: number, y: number, z: number): boolean {
    const squaredLimit = minLimit * minLimit;
    return x * x >= squaredLimit || y * y >= squaredLimit || z * z >= squaredLimit;
  }

  function isClipped(previous: number, reading: number, next: number): boolean {
    const magnitude = Math.abs(reading);
    if (magnitude < minLimit) return false;
    minLimit = Math.max(minLimit, magnitude * (1 - LIMIT_TOLERANCE));

    // Two readings around a smooth peak can be close, so a plateau of two must be exact.
    const isRepeated = reading === previous || reading === next;
    const isPlateau = isRepeated || (isLevel(reading, previous) && isLevel(reading, next));
    const isPeak = isLevel(magnitude, Math.max(Math.abs(previous), magnitude, Math.abs(next)));
    if (isPlateau || (isPeak && commonRanges.some((range) => isLevel(magnitude, range)))) {
      observedLimit = magnitude;
      return true;
    }
    return isPeak && Math.abs(magnitude - observedLimit) <= observedLimit * UNSAMPLED_PEAK_FRACTION;
  }

  return { isAnyNearLimit, isClipped };
}

export function createClippingDetector(): ClippingDetector {
  const accelLimit = createSensorLimit(ACCEL_RANGES_MS2);
  const gyroLimit = createSensorLimit(GYRO_RANGES_RAD_S);

  return {
    findClippedAxes(previous, sample, next) {
      const { ax, ay, az, gx, gy, gz } = sample;
      const isNearLimit =
        accelLimit.isAnyNearLimit(ax, ay, az) || gyroLimit.isAnyNearLimit(gx, gy, gz);
      if (!isNearLimit) return NO_AXES;
      return [
        ...ACCEL_AXES.filter((axis) =>
          accelLimit.isClipped(previous[axis], sample[axis], next[axis]),
        ),
        ...GYRO_AXES.filter((axis) =>
          gyroLimit.isClipped(previous[axis], sample[axis], next[axis]),
        ),
      ];
    },
  };
}
