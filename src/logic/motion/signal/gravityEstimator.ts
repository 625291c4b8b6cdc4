import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';

/** Several strokes long. A hand stays within reach, so its acceleration averages to zero. */
const TIME_CONSTANT_MS = 2000;
/** Until the filter has data for its full time constant, it uses this fraction of its age. */
const WARM_UP_FRACTION = 0.5;

/** A device is steady while it turns slowly and measures about 1 g, as in a waiting hand. */
const MAX_STEADY_ANGULAR_SPEED_RAD_S = 1;
const MAX_STEADY_ACCEL_ERROR_MS2 = 0.8;
/** A moving hand passes through the steady limits faster than this. */
const MIN_STEADY_DURATION_MS = 150;
/** The estimate is lost if a steady device disagrees with it by this angle for this long. */
const LOST_TILT_COSINE = Math.cos(25 * RAD_PER_DEG);
const LOST_TILT_DURATION_MS = 400;

export interface GravityEstimator {
  /** Takes and returns vectors in the gyro-integrated frame. The next call overwrites the result. */
  updateGravity: (
    accel: ReadonlyVec3,
    angularSpeedRadS: number,
    intervalMs: number,
  ) => ReadonlyVec3;
}

function isSteady(accel: ReadonlyVec3, angularSpeedRadS: number): boolean {
  return (
    angularSpeedRadS < MAX_STEADY_ANGULAR_SPEED_RAD_S &&
    Math.abs(vec3.length(accel) - GRAVITY_MS2) < MAX_STEADY_ACCEL_ERROR_MS2
  );
}

function isAligned(accel: ReadonlyVec3, gravity: ReadonlyVec3): boolean {
  return vec3.dot(accel, gravity) > LOST_TILT_COSINE * vec3.length(accel) * vec3.length(gravity);
}

/**
 * Separates gravity from the hand's acceleration with a second-order Butterworth low-pass filter.
 * A steady device measures gravity directly, so it restarts an estimate that is far off.
 */
export function createGravityEstimator(): GravityEstimator {
  const gravity: vec3 = [0, 0, 0];
  /** The change of `gravity` in one time constant. */
  const trend: vec3 = [0, 0, 0];
  let ageMs = 0;
  let steadyDurationMs = 0;
  let disagreementMs = 0;

  function restartEstimate(accel: ReadonlyVec3): void {
    vec3.copy(gravity, accel);
    vec3.zero(trend);
    ageMs = 0;
  }

  function endSteadyPeriod(): void {
    const isEstimateFromRest =
      steadyDurationMs >= Math.max(MIN_STEADY_DURATION_MS, ageMs * WARM_UP_FRACTION);
    // The warm-up would replace a direct measurement of gravity with a short average of motion.
    if (isEstimateFromRest) ageMs = Infinity;
    steadyDurationMs = 0;
  }

  function applyLowPass(accel: ReadonlyVec3, intervalMs: number): void {
    ageMs += intervalMs;
    const timeConstantMs = Math.min(ageMs * WARM_UP_FRACTION, TIME_CONSTANT_MS);
    const gain = intervalMs / (timeConstantMs + intervalMs);
    for (let axis = 0; axis < 3; axis++) {
      trend[axis] += 2 * gain * (accel[axis] - gravity[axis] - trend[axis]);
      gravity[axis] += gain * trend[axis];
    }
  }

  function updateGravity(
    accel: ReadonlyVec3,
    angularSpeedRadS: number,
    intervalMs: number,
  ): ReadonlyVec3 {
    const isDeviceSteady = isSteady(accel, angularSpeedRadS);
    if (isDeviceSteady) steadyDurationMs += intervalMs;
    else endSteadyPeriod();
    disagreementMs = isDeviceSteady && !isAligned(accel, gravity) ? disagreementMs + intervalMs : 0;

    const isFirstSample = intervalMs === 0;
    if (isFirstSample || disagreementMs >= LOST_TILT_DURATION_MS) restartEstimate(accel);
    else applyLowPass(accel, intervalMs);
    return gravity;
  }

  return { updateGravity };
}
