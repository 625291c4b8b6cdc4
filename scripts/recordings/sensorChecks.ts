import { quantile } from 'd3-array';

import { GRAVITY_MS2, RAD_PER_DEG } from '@/logic/motion/physics';
import { computeAngularSpeedRadS } from '@/logic/motion/signal/samples';
import type { MotionSample } from '@/logic/motion/types';

import { measureGravity } from './gravityMeasurement';

/** The largest full-scale setting of a gyroscope, 4000 °/s, with a margin for its calibration. */
const MAX_ROTATION_RAD_S = 4400 * RAD_PER_DEG;
/** Excludes a few corrupt rows. */
const PEAK_QUANTILE = 0.995;

/** A device that reads less than this accelerates too little to hide the direction of gravity. */
const MAX_GENTLE_ACCEL_MS2 = 1.5 * GRAVITY_MS2;
/** Peak acceleration over peak rotation is about the hand's speed, which is higher in any stroke. */
const MIN_STROKE_SPEED_MPS = 1.5;

/** Bias and clipping change the measured gravity by less than this fraction. */
const MAX_GRAVITY_ERROR_FRACTION = 0.5;
/** A device at rest turns more slowly than this, and reads gravity within the tolerance. */
const MAX_REST_ANGULAR_SPEED_RAD_S = 1;
const GRAVITY_TOLERANCE = 0.05;
/** The reading of a moving device passes through that tolerance faster than this. */
const MIN_REST_MS = 100;

function computeAccelMagnitude({ ax, ay, az }: MotionSample): number {
  return Math.hypot(ax, ay, az);
}

function computePeakAccel(samples: readonly MotionSample[]): number {
  return quantile(samples, PEAK_QUANTILE, computeAccelMagnitude) ?? 0;
}

function computePeakRotation(samples: readonly MotionSample[]): number {
  const rotations = samples.map(({ gx, gy, gz }) => Math.max(...[gx, gy, gz].map(Math.abs)));
  return quantile(rotations, PEAK_QUANTILE) ?? 0;
}

function isWithinTolerance(magnitude: number, gravity: number): boolean {
  return Math.abs(magnitude / gravity - 1) < GRAVITY_TOLERANCE;
}

/** True if the device rests at some time with an accelerometer magnitude of `gravity`. */
function hasRestAtGravity(samples: readonly MotionSample[], gravity: number): boolean {
  const minRestMs = Math.min(MIN_REST_MS, samples[samples.length - 1].t - samples[0].t);
  let restStartMs: number | null = null;
  for (const sample of samples) {
    const isResting =
      computeAngularSpeedRadS(sample) < MAX_REST_ANGULAR_SPEED_RAD_S &&
      isWithinTolerance(computeAccelMagnitude(sample), gravity);
    restStartMs = isResting ? (restStartMs ?? sample.t) : null;
    if (restStartMs !== null && sample.t - restStartMs >= minRestMs) return true;
  }
  return false;
}

function convertDegreesToRadians(sample: MotionSample): MotionSample {
  const [gx, gy, gz] = [sample.gx, sample.gy, sample.gz].map((value) => value * RAD_PER_DEG);
  return { ...sample, gx, gy, gz };
}

/** Slow rotation is in range in either unit, but gravity stays fixed only in the correct one. */
function isSlowRotationInDegrees(samples: readonly MotionSample[]): boolean {
  if (computePeakAccel(samples) > MAX_GENTLE_ACCEL_MS2) return false;
  const convertedGravity = measureGravity(samples.map(convertDegreesToRadians));
  return (
    isWithinTolerance(convertedGravity, GRAVITY_MS2) &&
    measureGravity(samples) < convertedGravity * (1 - GRAVITY_TOLERANCE)
  );
}

function checkRotationUnit(samples: readonly MotionSample[]): void {
  const peakRotation = computePeakRotation(samples);
  if (peakRotation <= MAX_ROTATION_RAD_S && !isSlowRotationInDegrees(samples)) return;
  throw new Error(
    `rotation appears to be in °/s: gx, gy, gz reach ${peakRotation.toFixed(1)}; ` +
      'expected rad/s, so multiply degrees by π/180',
  );
}

/** The residual of removed gravity can be near 1 too, but a stroke in m/s² reads far higher. */
function isAccelInG(samples: readonly MotionSample[], gravity: number): boolean {
  return (
    Math.abs(gravity - 1) < MAX_GRAVITY_ERROR_FRACTION &&
    (hasRestAtGravity(samples, 1) ||
      computePeakAccel(samples) < computePeakRotation(samples) * MIN_STROKE_SPEED_MPS)
  );
}

function checkAccelUnit(samples: readonly MotionSample[]): void {
  const gravity = measureGravity(samples);
  // Free flight hides gravity from the mean, but not from a moment of rest.
  const hasGravity =
    gravity > GRAVITY_MS2 * (1 - MAX_GRAVITY_ERROR_FRACTION) ||
    hasRestAtGravity(samples, GRAVITY_MS2);
  if (hasGravity) return;

  const evidence = `gravity measures ${gravity.toFixed(2)} in ax, ay, az`;
  throw new Error(
    isAccelInG(samples, gravity)
      ? `acceleration appears to be in g: ${evidence}; expected m/s², so multiply by ${GRAVITY_MS2}`
      : `acceleration appears to be without gravity: ${evidence}; expected ${GRAVITY_MS2} m/s², ` +
          'so export total acceleration, not linear or user acceleration',
  );
}

/** Throws unless rotation is in rad/s and acceleration is in m/s² with gravity. `t` is in ms. */
export function checkSensorUnits(samples: readonly MotionSample[]): void {
  checkRotationUnit(samples);
  checkAccelUnit(samples);
}
