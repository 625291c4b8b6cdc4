import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, MS_PER_S } from '../physics';
import type { MotionSample } from '../types';
import { composeRotations, rotateByInverse, rotateVector } from '../vectors';
import { createGravityEstimator } from './gravityEstimator';
import { computeAngularSpeedRadS, isGyroAxis, NO_AXES, type SensorAxis } from './samples';

/** The complementary filter's weight on the gyroscope term, for each `GYRO_WEIGHT_INTERVAL_MS`. */
const GYRO_WEIGHT = 0.98;
const GYRO_WEIGHT_INTERVAL_MS = 10;
/** The tilt reference changes over seconds, so correcting at every sample would only cost time. */
const CORRECTION_INTERVAL_MS = 100;
/** A reconstructed gyroscope reading can be wrong by about this fraction. */
const CLIPPED_GYRO_ERROR_FRACTION = 0.5;

const WORLD_UP: ReadonlyVec3 = [0, 0, 1];
const NO_ROTATION: ReadonlyQuat = [0, 0, 0, 1];

export interface OrientationFilter {
  /**
   * Returns the rotation from the device frame to the world frame, whose z axis points up and whose
   * heading is arbitrary.
   */
  updateOrientation: (sample: MotionSample, clippedAxes?: readonly SensorAxis[]) => ReadonlyQuat;
  /** Returns the latest accelerometer reading in the world frame, without gravity. */
  getLinearAccel: () => ReadonlyVec3;
  /** Returns the part of the orientation that the accelerometer has contributed so far. */
  getTiltCorrection: () => ReadonlyQuat;
  /** False until gravity has been measured on a steady device, or averaged over enough motion. */
  isTiltSettled: () => boolean;
}

/** The cross product is the coning term: it accounts for an axis that moves between the samples. */
function computeGyroRotation(from: MotionSample, to: MotionSample): ReadonlyQuat {
  const intervalS = (to.t - from.t) / MS_PER_S;
  const meanScale = intervalS / 2;
  const coningScale = (intervalS * intervalS) / 12;
  const x = (from.gx + to.gx) * meanScale + (from.gy * to.gz - from.gz * to.gy) * coningScale;
  const y = (from.gy + to.gy) * meanScale + (from.gz * to.gx - from.gx * to.gz) * coningScale;
  const z = (from.gz + to.gz) * meanScale + (from.gx * to.gy - from.gy * to.gx) * coningScale;
  const angleRad = Math.sqrt(x * x + y * y + z * z);
  if (angleRad === 0) return NO_ROTATION;

  const scale = Math.sin(angleRad / 2) / angleRad;
  return [x * scale, y * scale, z * scale, Math.cos(angleRad / 2)];
}

function computeLinearAccel({ ax, ay, az }: MotionSample, orientation: ReadonlyQuat): ReadonlyVec3 {
  const accel = vec3.transformQuat([0, 0, 0], [ax, ay, az], orientation);
  accel[2] -= GRAVITY_MS2;
  return accel;
}

/** Returns `weight` times the rotation that makes `worldGravity` vertical, not normalized. */
function computeTiltStep(worldGravity: ReadonlyVec3, weight: number): ReadonlyQuat {
  const measuredUp = vec3.normalize([0, 0, 0], worldGravity);
  const tiltError = quat.rotationTo([0, 0, 0, 1], measuredUp, WORLD_UP);
  return quat.lerp([0, 0, 0, 1], NO_ROTATION, tiltError, weight);
}

/**
 * A complementary filter. During a swing the accelerometer measures mostly centripetal
 * acceleration, so the tilt reference is its low-passed value in the gyro-integrated frame.
 */
export function createOrientationFilter(): OrientationFilter {
  const gravityEstimator = createGravityEstimator();
  let orientation = NO_ROTATION;
  /** The rotation from the gyro-integrated frame to the world frame. */
  let tiltCorrection = NO_ROTATION;
  let linearAccel: ReadonlyVec3 = [0, 0, 0];
  /** The integral of `linearAccel` over `uncorrectedMs`. */
  let accelIntegral = { x: 0, y: 0, z: 0 };
  /** The expected error of the rotation over `uncorrectedMs`. */
  let rotationErrorRad = 0;
  let uncorrectedMs = 0;
  let previous: MotionSample | null = null;

  /** `gravity` is in the gyro-integrated frame. */
  function correctTilt(gravity: ReadonlyVec3, weight: number): void {
    const step = computeTiltStep(rotateVector(gravity, tiltCorrection), weight);
    tiltCorrection = quat.normalize([0, 0, 0, 1], composeRotations(step, tiltCorrection));
    orientation = quat.normalize([0, 0, 0, 1], composeRotations(step, orientation));
  }

  function initializeTilt(sample: MotionSample): void {
    const accel: ReadonlyVec3 = [sample.ax, sample.ay, sample.az];
    gravityEstimator.startEstimate(accel);
    correctTilt(accel, 1);
    linearAccel = computeLinearAccel(sample, orientation);
  }

  function integrateSample(
    from: MotionSample,
    to: MotionSample,
    clippedAxes: readonly SensorAxis[],
  ): void {
    const intervalMs = to.t - from.t;
    orientation = composeRotations(orientation, computeGyroRotation(from, to));
    linearAccel = computeLinearAccel(to, orientation);
    accelIntegral.x += linearAccel[0] * intervalMs;
    accelIntegral.y += linearAccel[1] * intervalMs;
    accelIntegral.z += linearAccel[2] * intervalMs;
    uncorrectedMs += intervalMs;
    if (clippedAxes.length > 0 && clippedAxes.some(isGyroAxis)) {
      const angleRad = (computeAngularSpeedRadS(to) * intervalMs) / MS_PER_S;
      rotationErrorRad += angleRad * CLIPPED_GYRO_ERROR_FRACTION;
    }
  }

  function updateTilt(sample: MotionSample): void {
    const { x, y, z } = accelIntegral;
    const meanWorldAccel: ReadonlyVec3 = [
      x / uncorrectedMs,
      y / uncorrectedMs,
      z / uncorrectedMs + GRAVITY_MS2,
    ];
    const gravity = gravityEstimator.updateGravity({
      durationMs: uncorrectedMs,
      meanAccel: rotateByInverse(meanWorldAccel, tiltCorrection),
      angularSpeedRadS: computeAngularSpeedRadS(sample),
      rotationErrorRad,
    });
    const accelWeight = 1 - GYRO_WEIGHT ** (uncorrectedMs / GYRO_WEIGHT_INTERVAL_MS);
    correctTilt(gravity, accelWeight);
    linearAccel = computeLinearAccel(sample, orientation);
    accelIntegral = { x: 0, y: 0, z: 0 };
    rotationErrorRad = 0;
    uncorrectedMs = 0;
  }

  function updateOrientation(sample: MotionSample, clippedAxes = NO_AXES): ReadonlyQuat {
    if (previous) integrateSample(previous, sample, clippedAxes);
    else initializeTilt(sample);
    previous = sample;
    if (uncorrectedMs >= CORRECTION_INTERVAL_MS) updateTilt(sample);
    return orientation;
  }

  return {
    updateOrientation,
    getLinearAccel: () => linearAccel,
    getTiltCorrection: () => tiltCorrection,
    isTiltSettled: gravityEstimator.isSettled,
  };
}
