import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { MS_PER_S } from '../physics';
import type { MotionSample } from '../types';
import { createGravityEstimator } from './gravityEstimator';
import { computeAngularSpeedRadS } from './samples';
import { createQuaternion, createVector } from '../vectors';

/** The complementary filter's weight on the gyroscope term, for each `GYRO_WEIGHT_INTERVAL_MS`. */
const GYRO_WEIGHT = 0.98;
const GYRO_WEIGHT_INTERVAL_MS = 10;
/** The tilt reference changes over seconds, so correcting at every sample would only cost time. */
const CORRECTION_INTERVAL_MS = 50;

const WORLD_UP: ReadonlyVec3 = [0, 0, 1];
const NO_ROTATION: ReadonlyQuat = [0, 0, 0, 1];

// Reused to avoid allocation for each sample.
const scratchVector = createVector();
const scratchRotation = createQuaternion();

export interface OrientationFilter {
  /**
   * Returns the rotation from the device frame to the world frame, whose z axis points up and whose
   * heading is arbitrary. The next call overwrites the result.
   */
  updateOrientation: (sample: MotionSample) => ReadonlyQuat;
}

/** The cross product is the coning term: it accounts for an axis that moves between the samples. */
function integrateGyro(orientation: quat, from: MotionSample, to: MotionSample): void {
  const intervalS = (to.t - from.t) / MS_PER_S;
  const meanScale = intervalS / 2;
  const coningScale = (intervalS * intervalS) / 12;
  const x = (from.gx + to.gx) * meanScale + (from.gy * to.gz - from.gz * to.gy) * coningScale;
  const y = (from.gy + to.gy) * meanScale + (from.gz * to.gx - from.gx * to.gz) * coningScale;
  const z = (from.gz + to.gz) * meanScale + (from.gx * to.gy - from.gy * to.gx) * coningScale;
  const angleRad = Math.sqrt(x * x + y * y + z * z);
  if (angleRad === 0) return;

  const scale = Math.sin(angleRad / 2) / angleRad;
  quat.set(scratchRotation, x * scale, y * scale, z * scale, Math.cos(angleRad / 2));
  quat.multiply(orientation, orientation, scratchRotation);
}

/** Turns `tiltCorrection` by `weight` times the rotation that makes `gravity` vertical. */
function correctTilt(tiltCorrection: quat, gravity: ReadonlyVec3, weight: number): void {
  const measuredUp = vec3.transformQuat(scratchVector, gravity, tiltCorrection);
  const tiltError = quat.rotationTo(
    scratchRotation,
    vec3.normalize(measuredUp, measuredUp),
    WORLD_UP,
  );
  const step = quat.lerp(scratchRotation, NO_ROTATION, tiltError, weight);
  quat.normalize(tiltCorrection, quat.multiply(tiltCorrection, step, tiltCorrection));
}

/**
 * A complementary filter. During a swing the accelerometer measures mostly centripetal
 * acceleration, so the tilt reference is its low-passed value in the gyro-integrated frame.
 */
export function createOrientationFilter(): OrientationFilter {
  const gravityEstimator = createGravityEstimator();
  const gyroOrientation = createQuaternion();
  const tiltCorrection = createQuaternion();
  const orientation = createQuaternion();
  /** The integral of acceleration in the gyro-integrated frame over `uncorrectedMs`. */
  const accelIntegral = createVector();
  let uncorrectedMs = 0;
  let previous: MotionSample | null = null;

  function updateTilt(accel: ReadonlyVec3, sample: MotionSample, intervalMs: number): void {
    vec3.scaleAndAdd(accelIntegral, accelIntegral, accel, intervalMs);
    uncorrectedMs += intervalMs;
    if (uncorrectedMs < CORRECTION_INTERVAL_MS) return;

    const meanAccel = vec3.scale(scratchVector, accelIntegral, 1 / uncorrectedMs);
    const angularSpeedRadS = computeAngularSpeedRadS(sample);
    const gravity = gravityEstimator.updateGravity(meanAccel, angularSpeedRadS, uncorrectedMs);
    const gyroWeight = GYRO_WEIGHT ** (uncorrectedMs / GYRO_WEIGHT_INTERVAL_MS);
    correctTilt(tiltCorrection, gravity, 1 - gyroWeight);
    vec3.zero(accelIntegral);
    uncorrectedMs = 0;
  }

  function initializeTilt(accel: ReadonlyVec3): void {
    gravityEstimator.restartEstimate(accel);
    correctTilt(tiltCorrection, accel, 1);
  }

  function updateOrientation(sample: MotionSample): ReadonlyQuat {
    if (previous) integrateGyro(gyroOrientation, previous, sample);
    const accel = vec3.set(scratchVector, sample.ax, sample.ay, sample.az);
    vec3.transformQuat(accel, accel, gyroOrientation);
    if (previous) updateTilt(accel, sample, sample.t - previous.t);
    else initializeTilt(accel);
    previous = sample;
    return quat.multiply(orientation, tiltCorrection, gyroOrientation);
  }

  return { updateOrientation };
}
