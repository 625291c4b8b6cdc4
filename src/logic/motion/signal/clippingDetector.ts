import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import type { MotionSample } from '../types';
import { ACCEL_AXES, GYRO_AXES, type SensorAxis } from './samples';

/** Readings at the limit differ only by the sensor's own compensation, which is under this fraction. */
const PLATEAU_TOLERANCE = 0.0005;
/** Factory calibration shifts the limit of each axis by up to this fraction of the range. */
const LIMIT_TOLERANCE = 0.05;
/** The true peak lies between two samples, and exceeds the higher one by about this fraction. */
const UNSAMPLED_PEAK_FRACTION = 0.01;

export interface SensorDescription {
  axes: readonly SensorAxis[];
  /** The usual full-scale settings in ascending order, in the unit of the axes. */
  commonRanges: readonly number[];
}

export const ACCELEROMETER: SensorDescription = {
  axes: ACCEL_AXES,
  commonRanges: [4, 8, 16, 32].map((rangeG) => rangeG * GRAVITY_MS2),
};

export const GYROSCOPE: SensorDescription = {
  axes: GYRO_AXES,
  commonRanges: [1000, 2000, 4000].map((rangeDegS) => rangeDegS * RAD_PER_DEG),
};

export interface ClippingDetector {
  /** Returns the axes on which `sample` is at the limit of the sensor's range. */
  findClippedAxes: (
    previous: MotionSample,
    sample: MotionSample,
    next: MotionSample,
  ) => SensorAxis[];
}

function isLevel(reading: number, otherReading: number): boolean {
  return Math.abs(reading - otherReading) <= Math.abs(reading) * PLATEAU_TOLERANCE;
}

/**
 * The platform does not expose a sensor's range. A reading is clipped if the sensor has never
 * reported more, and it either lies on a plateau or is a peak that equals a known limit.
 */
export function createClippingDetector({
  axes,
  commonRanges,
}: SensorDescription): ClippingDetector {
  let highestMagnitude = commonRanges[0];
  let observedLimit = 0;

  function isClipped(previous: number, reading: number, next: number): boolean {
    const magnitude = Math.abs(reading);
    if (magnitude < highestMagnitude * (1 - LIMIT_TOLERANCE)) return false;
    highestMagnitude = Math.max(highestMagnitude, magnitude);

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

  return {
    findClippedAxes: (previous, sample, next) =>
      axes.filter((axis) => isClipped(previous[axis], sample[axis], next[axis])),
  };
}
