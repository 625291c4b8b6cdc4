import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, RAD_PER_DEG } from '../physics';
import { createVector } from '../vectors';

/** Several strokes long. A hand stays within reach, so its acceleration averages to zero. */
const TIME_CONSTANT_MS = 2000;
/** Until the filter has data for its full time constant, it uses this fraction of its age. */
const WARM_UP_FRACTION = 0.5;

/** A device is steady while it turns slowly and measures about 1 g, as in a waiting hand. */
const MAX_STEADY_ANGULAR_SPEED_RAD_S = 1;
const MAX_STEADY_ACCEL_ERROR_MS2 = 0.8;
/** A moving hand passes through the steady limits faster than this. */
const MIN_STEADY_DURATION_MS = 150;
/** The reading of a motionless device is within this angle of gravity. */
const MOTIONLESS_TOLERANCE_RAD = 2 * RAD_PER_DEG;
/** A hand that turns also accelerates, so the tolerance grows by this many rad for each rad/s. */
const TOLERANCE_PER_ANGULAR_SPEED_S = 0.6;
/** No push of a hand lasts this long, so a longer disagreement means that the estimate is wrong. */
const MAX_DISAGREEMENT_MS = 500;

/** All vectors are in the gyro-integrated frame. */
export interface GravityEstimator {
  restartEstimate: (accel: ReadonlyVec3) => void;
  isSettled: () => boolean;
  /** The next call overwrites the result. */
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

function isAligned(accel: ReadonlyVec3, gravity: ReadonlyVec3, angularSpeedRadS: number): boolean {
  const toleranceRad = MOTIONLESS_TOLERANCE_RAD + angularSpeedRadS * TOLERANCE_PER_ANGULAR_SPEED_S;
  return vec3.angle(accel, gravity) < toleranceRad;
}

/**
 * Separates gravity from the hand's acceleration with a second-order Butterworth low-pass filter.
 * A steady device measures gravity directly, so it restarts an estimate that disagrees.
 */
export function createGravityEstimator(): GravityEstimator {
  const gravity = createVector();
  /** The change of `gravity` in one time constant. */
  const trend = createVector();
  let ageMs = 0;
  let steadyMs = 0;
  let disagreementMs = 0;
  let isFromSteadyDevice = false;

  function restartEstimate(accel: ReadonlyVec3): void {
    vec3.copy(gravity, accel);
    vec3.zero(trend);
    ageMs = 0;
    steadyMs = 0;
    disagreementMs = 0;
    isFromSteadyDevice = false;
  }

  function applyLowPass(accel: ReadonlyVec3, intervalMs: number): void {
    ageMs += intervalMs;
    const warmUpMs = Math.min(ageMs * WARM_UP_FRACTION, TIME_CONSTANT_MS);
    // Further warm-up would replace a direct measurement with a short average of motion.
    isFromSteadyDevice ||= steadyMs >= MIN_STEADY_DURATION_MS && steadyMs >= warmUpMs;
    const gain = intervalMs / ((isFromSteadyDevice ? TIME_CONSTANT_MS : warmUpMs) + intervalMs);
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
    const isDisagreeing = isDeviceSteady && !isAligned(accel, gravity, angularSpeedRadS);
    steadyMs = isDeviceSteady ? steadyMs + intervalMs : 0;
    disagreementMs = isDisagreeing ? disagreementMs + intervalMs : 0;

    if (disagreementMs >= MAX_DISAGREEMENT_MS) restartEstimate(accel);
    else applyLowPass(accel, intervalMs);
    return gravity;
  }

  return {
    restartEstimate,
    updateGravity,
    isSettled: () => isFromSteadyDevice || ageMs >= TIME_CONSTANT_MS,
  };
}
