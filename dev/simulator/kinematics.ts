import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { MS_PER_S } from '@/logic/motion/physics';

import type { Trajectory } from './motion';

/** Keeps the truncation and rounding errors of the central differences far under sensor noise. */
const DIFFERENCE_STEP_MS = 0.05;
const DIFFERENCE_STEP_S = DIFFERENCE_STEP_MS / MS_PER_S;

/** A movement has at most three peaks of acceleration, so each one gets dozens of steps. */
const PEAK_SEARCH_STEP_COUNT = 200;

export interface Kinematics {
  orientation: ReadonlyQuat;
  /** In the world frame, in m/s. */
  velocity: ReadonlyVec3;
  /** In the world frame, without gravity, in m/s². */
  acceleration: ReadonlyVec3;
  /** In the hand frame, in rad/s. */
  angularVelocity: ReadonlyVec3;
}

/** Differentiates the pose. Outputs are plain arrays, because gl-matrix allocates 32-bit ones. */
export function computeKinematics(trajectory: Trajectory, timeMs: number): Kinematics {
  const previous = trajectory.getPose(timeMs - DIFFERENCE_STEP_MS);
  const current = trajectory.getPose(timeMs);
  const next = trajectory.getPose(timeMs + DIFFERENCE_STEP_MS);

  const backwardStep = vec3.subtract([0, 0, 0], current.positionM, previous.positionM);
  const forwardStep = vec3.subtract([0, 0, 0], next.positionM, current.positionM);
  const stepSum = vec3.add([0, 0, 0], forwardStep, backwardStep);
  const stepChange = vec3.subtract([0, 0, 0], forwardStep, backwardStep);

  // The rotation spans two steps, and its vector part is half of the rotation vector.
  const rotation = quat.conjugate([0, 0, 0, 1], previous.orientation);
  const [x, y, z] = quat.multiply(rotation, rotation, next.orientation);

  return {
    orientation: current.orientation,
    velocity: vec3.scale(stepSum, stepSum, 1 / (2 * DIFFERENCE_STEP_S)),
    acceleration: vec3.scale(stepChange, stepChange, 1 / DIFFERENCE_STEP_S ** 2),
    angularVelocity: vec3.scale([0, 0, 0], [x, y, z], 1 / DIFFERENCE_STEP_S),
  };
}

export function computeAccelMs2(trajectory: Trajectory, timeMs: number): number {
  return vec3.length(computeKinematics(trajectory, timeMs).acceleration);
}

/**
 * Returns the duration over which the path of `trajectory` peaks at `peakAccelMs2`. On a fixed
 * path, acceleration is inversely proportional to the square of the duration.
 */
export function solveDurationMs(trajectory: Trajectory, peakAccelMs2: number): number {
  let currentPeakMs2 = 0;
  for (let index = 0; index <= PEAK_SEARCH_STEP_COUNT; index++) {
    const timeMs = (trajectory.durationMs * index) / PEAK_SEARCH_STEP_COUNT;
    currentPeakMs2 = Math.max(currentPeakMs2, computeAccelMs2(trajectory, timeMs));
  }
  return trajectory.durationMs * Math.sqrt(currentPeakMs2 / peakAccelMs2);
}
