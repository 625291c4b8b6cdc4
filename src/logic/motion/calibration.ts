import { deviation, mean } from 'd3-array';

import { GRAVITY_MS2, RAD_PER_DEG } from './physics';
import {
  ACCEL_AXES,
  computeAngularSpeedRadS,
  GYRO_AXES,
  isValidSample,
  type SensorAxis,
} from './signal/samples';
import type { MotionSample } from './types';
import type { SensorOffsets } from '../models/calibration';

export const CALIBRATION_DURATION_MS = 2000;

/** The tap that starts the calibration shakes the device for about this long. */
const TAP_SETTLING_MS = 300;
/** One second at the lowest sample rate that the pipeline accepts. */
const MIN_SAMPLE_COUNT = 20;
/** Standard deviations on one axis: above a resting phone's noise, and under a movement by hand. */
const MAX_ACCEL_DEVIATION_MS2 = 0.15;
const MAX_GYRO_DEVIATION_RAD_S = 0.03;
/** Above the 0.11 rad/s that raw gyroscope bias reaches on real phones. */
const MAX_MEAN_ANGULAR_SPEED_RAD_S = 0.2;
/** Allows for a camera bump and an uneven surface. */
const MAX_TILT_RAD = 15 * RAD_PER_DEG;

export type CalibrationResult =
  { outcome: 'valid'; offsets: SensorOffsets } | { outcome: 'moved' | 'notFlat' | 'tooFewSamples' };

/** Derives sensor offsets from `CALIBRATION_DURATION_MS` of samples of a device that lies flat. */
export function evaluateCalibration(samples: readonly MotionSample[]): CalibrationResult {
  const validSamples = samples.filter(isValidSample);
  const settledSamples = validSamples.filter(({ t }) => t - validSamples[0].t >= TAP_SETTLING_MS);
  if (settledSamples.length < MIN_SAMPLE_COUNT) return { outcome: 'tooFewSamples' };
  if (!isStill(settledSamples)) return { outcome: 'moved' };

  const [ax, ay, az] = ACCEL_AXES.map((axis) => computeAxisMean(settledSamples, axis));
  const [gx, gy, gz] = GYRO_AXES.map((axis) => computeAxisMean(settledSamples, axis));
  const measuredGravityMs2 = Math.hypot(ax, ay, az);
  const isFlat = Math.abs(az) > measuredGravityMs2 * Math.cos(MAX_TILT_RAD);
  if (!isFlat) return { outcome: 'notFlat' };

  // A camera bump tilts the device, so only the error along measured gravity is bias.
  const biasFraction = 1 - GRAVITY_MS2 / measuredGravityMs2;
  return {
    outcome: 'valid',
    offsets: {
      gyroBias: { x: gx, y: gy, z: gz },
      accelBias: { x: ax * biasFraction, y: ay * biasFraction, z: az * biasFraction },
    },
  };
}

function isStill(samples: readonly MotionSample[]): boolean {
  const meanAngularSpeedRadS = mean(samples, (sample) => computeAngularSpeedRadS(sample)) ?? 0;
  return (
    meanAngularSpeedRadS <= MAX_MEAN_ANGULAR_SPEED_RAD_S &&
    ACCEL_AXES.every((axis) => computeAxisDeviation(samples, axis) <= MAX_ACCEL_DEVIATION_MS2) &&
    GYRO_AXES.every((axis) => computeAxisDeviation(samples, axis) <= MAX_GYRO_DEVIATION_RAD_S)
  );
}

function computeAxisMean(samples: readonly MotionSample[], axis: SensorAxis): number {
  return mean(samples, (sample) => sample[axis]) ?? 0;
}

function computeAxisDeviation(samples: readonly MotionSample[], axis: SensorAxis): number {
  return deviation(samples, (sample) => sample[axis]) ?? 0;
}
