import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import type { MotionSample } from '../types';
import { ACCEL_AXES, GYRO_AXES, NO_AXES, type SensorAxis } from './samples';

/** Readings at the limit differ only by the sensor's own compensation, under this fraction. */
const PLATEAU_TOLERANCE = 0.0005;
/** Factory calibration shifts the limit of each axis by up to this fraction of the range. */
const LIMIT_TOLERANCE = 0.05;
/** The true peak lies between two samples, and exceeds the higher one by about this fraction. */
const UNSAMPLED_PEAK_FRACTION = 0.01;

interface Sensor {
  axes: readonly SensorAxis[];
  computeMaxMagnitude: (sample: MotionSample) => number;
  /** The usual full-scale settings in the unit of the readings, in ascending order. */
  standardRanges: readonly number[];
  /** Few phones have less, so two equal readings under this are usually a coincidence. */
  minLikelyRange: number;
}

const ACCELEROMETER: Sensor = {
  axes: ACCEL_AXES,
  computeMaxMagnitude: ({ ax, ay, az }) => Math.max(ax, -ax, ay, -ay, az, -az),
  standardRanges: [2, 4, 8, 16, 32].map((rangeG) => rangeG * GRAVITY_MS2),
  minLikelyRange: 4 * GRAVITY_MS2,
};
const GYROSCOPE: Sensor = {
  axes: GYRO_AXES,
  computeMaxMagnitude: ({ gx, gy, gz }) => Math.max(gx, -gx, gy, -gy, gz, -gz),
  standardRanges: [250, 500, 1000, 2000, 4000].map((rangeDegS) => rangeDegS * RAD_PER_DEG),
  minLikelyRange: 1000 * RAD_PER_DEG,
};

export interface ClippingDetector {
  /**
   * Learns the sensor's limit from `sample`, and returns the axes on which `sample` is at that
   * limit. Call it once for each sample, in time order.
   */
  pushSample: (
    previous: MotionSample,
    sample: MotionSample,
    next: MotionSample,
  ) => readonly SensorAxis[];
}

/** Three consecutive readings of one axis. */
interface ReadingWindow {
  axis: SensorAxis;
  previous: number;
  reading: number;
  next: number;
}

function isWithinTolerance(value: number, reference: number, toleranceFraction: number): boolean {
  return Math.abs(value - reference) <= Math.abs(reference) * toleranceFraction;
}

function isPlateau({ previous, reading, next }: ReadingWindow): boolean {
  return (
    isWithinTolerance(previous, reading, PLATEAU_TOLERANCE) &&
    isWithinTolerance(next, reading, PLATEAU_TOLERANCE)
  );
}

function isPeak({ previous, reading, next }: ReadingWindow): boolean {
  return Math.max(previous / reading, next / reading) <= 1 + PLATEAU_TOLERANCE;
}

/** It takes one reading at a standard range, two at a likely limit, and three at any other. */
function isEvidenceOfLimit(peak: ReadingWindow, sensor: Sensor): boolean {
  const magnitude = Math.abs(peak.reading);
  const isRepeated = peak.reading === peak.previous || peak.reading === peak.next;
  return (
    isPlateau(peak) ||
    (isRepeated && magnitude >= sensor.minLikelyRange * (1 - LIMIT_TOLERANCE)) ||
    sensor.standardRanges.some((range) => isWithinTolerance(magnitude, range, PLATEAU_TOLERANCE))
  );
}

function createSensorDetector(sensor: Sensor): ClippingDetector {
  /** The sensor has reported this much, so its range is not smaller. */
  let minRange = sensor.standardRanges[0];
  let observedLimit = 0;

  function isAtObservedLimit({ reading }: ReadingWindow): boolean {
    return isWithinTolerance(Math.abs(reading), observedLimit, UNSAMPLED_PEAK_FRACTION);
  }

  function pushSample(
    previous: MotionSample,
    sample: MotionSample,
    next: MotionSample,
  ): readonly SensorAxis[] {
    const maxMagnitude = sensor.computeMaxMagnitude(sample);
    if (maxMagnitude > minRange) minRange = maxMagnitude;
    const minLimit = minRange * (1 - LIMIT_TOLERANCE);
    if (maxMagnitude < minLimit) return NO_AXES;

    const peaks: ReadingWindow[] = [];
    for (const axis of sensor.axes) {
      if (Math.abs(sample[axis]) < minLimit) continue;
      const readings = { axis, previous: previous[axis], reading: sample[axis], next: next[axis] };
      if (isPeak(readings)) peaks.push(readings);
    }
    if (peaks.length === 0) return NO_AXES;

    const limitPeaks = peaks.filter((peak) => isEvidenceOfLimit(peak, sensor));
    if (limitPeaks.length > 0) observedLimit = Math.abs(limitPeaks[0].reading);
    return peaks
      .filter((peak) => limitPeaks.includes(peak) || isAtObservedLimit(peak))
      .map((peak) => peak.axis);
  }

  return { pushSample };
}

/**
 * The platform does not expose a sensor's range. A reading is clipped if the sensor has never
 * reported more, and it either lies on a plateau or is a peak that equals a known limit.
 */
export function createClippingDetector(): ClippingDetector {
  const accelDetector = createSensorDetector(ACCELEROMETER);
  const gyroDetector = createSensorDetector(GYROSCOPE);

  return {
    pushSample(previous, sample, next) {
      const accelAxes = accelDetector.pushSample(previous, sample, next);
      const gyroAxes = gyroDetector.pushSample(previous, sample, next);
      return gyroAxes.length === 0 ? accelAxes : [...accelAxes, ...gyroAxes];
    },
  };
}
