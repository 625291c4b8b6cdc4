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
  /** The latest accelerometer reading in the world frame, with gravity. Each update overwrites it. */
  worldAccel: ReadonlyVec3;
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

/** Returns `weight` times the rotation that makes `worldGravity` vertical. */
function computeTiltStep(worldGravity: ReadonlyVec3, weight: number): ReadonlyQuat {
  const measuredUp = vec3.normalize(scratchVector, worldGravity);
  const tiltError = quat.rotationTo(scratchRotation, measuredUp, WORLD_UP);
  return quat.lerp(scratchRotation, NO_ROTATION, tiltError, weight);
}

function rotateByInverse(vector: ReadonlyVec3, rotation: ReadonlyQuat): ReadonlyVec3 {
  return vec3.transformQuat(scratchVector, vector, quat.conjugate(scratchRotation, rotation));
}

/**
 * A complementary filter. During a swing the accelerometer measures mostly centripetal
 * acceleration, so the tilt reference is its low-passed value in the gyro-integrated frame.
 */
export function createOrientationFilter(): OrientationFilter {
  const gravityEstimator = createGravityEstimator();
  const orientation = createQuaternion();
  /** The rotation from the gyro-integrated frame to the world frame: all tilt steps so far. */
  const tiltCorrection = createQuaternion();
  const worldAccel = createVector();
  /** The integral of `worldAccel` over `uncorrectedMs`. */
  const accelIntegral = createVector();
  let uncorrectedMs = 0;
  let previous: MotionSample | null = null;

  function correctTilt(gravity: ReadonlyVec3, weight: number): void {
    const step = computeTiltStep(
      vec3.transformQuat(scratchVector, gravity, tiltCorrection),
      weight,
    );
    quat.normalize(tiltCorrection, quat.multiply(tiltCorrection, step, tiltCorrection));
    quat.normalize(orientation, quat.multiply(orientation, step, orientation));
  }

  function initializeTilt({ ax, ay, az }: MotionSample): void {
    gravityEstimator.restartEstimate([ax, ay, az]);
    correctTilt([ax, ay, az], 1);
  }

  function updateTilt(sample: MotionSample): void {
    const meanWorldAccel = vec3.scale(scratchVector, accelIntegral, 1 / uncorrectedMs);
    const meanAccel = rotateByInverse(meanWorldAccel, tiltCorrection);
    const angularSpeedRadS = computeAngularSpeedRadS(sample);
    const gravity = gravityEstimator.updateGravity(meanAccel, angularSpeedRadS, uncorrectedMs);
    correctTilt(gravity, 1 - GYRO_WEIGHT ** (uncorrectedMs / GYRO_WEIGHT_INTERVAL_MS));
    vec3.zero(accelIntegral);
    uncorrectedMs = 0;
  }

  function updateOrientation(sample: MotionSample): ReadonlyQuat {
    const intervalMs = previous ? sample.t - previous.t : 0;
    if (previous) integrateGyro(orientation, previous, sample);
    else initializeTilt(sample);
    previous = sample;

    vec3.set(worldAccel, sample.ax, sample.ay, sample.az);
    vec3.transformQuat(worldAccel, worldAccel, orientation);
    vec3.scaleAndAdd(accelIntegral, accelIntegral, worldAccel, intervalMs);
    uncorrectedMs += intervalMs;
    if (uncorrectedMs >= CORRECTION_INTERVAL_MS) updateTilt(sample);
    return orientation;
  }

  return { updateOrientation, worldAccel };
}
