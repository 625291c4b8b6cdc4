import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { GRAVITY_MS2, MS_PER_S } from '../physics';
import { createVector, rotateByInverse, rotateVector } from '../vectors';
import type { MotionInterval } from './motionIntervals';

/** The expected size of each component of the vector from the pivot to the hand. */
const ARM_LENGTH_M = 0.5;

const WORLD_GRAVITY: ReadonlyVec3 = [0, 0, GRAVITY_MS2];

/**
 * A part of the raw velocity whose shape is known, as a velocity for each interval. It is scaled
 * so that its unknown coefficient has a standard deviation of 1.
 */
export type Regressor = readonly ReadonlyVec3[];

/** The arm is a vector that is fixed to the device, so the grip makes no difference. */
export function computeArmRegressors(intervals: readonly MotionInterval[]): Regressor[] {
  const armComponents: ReadonlyVec3[] = [
    [ARM_LENGTH_M, 0, 0],
    [0, ARM_LENGTH_M, 0],
    [0, 0, ARM_LENGTH_M],
  ];
  return armComponents.map((arm) =>
    intervals.map(({ orientationRate }) =>
      vec3.transformMat3(createVector(), arm, orientationRate),
    ),
  );
}

/**
 * Returns the integral of the gravity that earlier frames contain if the latest tilt is correct.
 * The coefficient is 1 if the filter has corrected an old error, and 0 if it has cancelled a bias.
 */
export function computeTiltRegressor(intervals: readonly MotionInterval[]): Regressor {
  const latestCorrection = intervals[intervals.length - 1].tiltCorrection;
  const gravity = rotateByInverse(WORLD_GRAVITY, latestCorrection);
  let velocity = createVector();
  return intervals.map(({ tiltCorrection, durationMs }) => {
    const residual = vec3.subtract(
      createVector(),
      rotateVector(gravity, tiltCorrection),
      WORLD_GRAVITY,
    );
    velocity = vec3.scaleAndAdd(createVector(), velocity, residual, durationMs / MS_PER_S);
    return velocity;
  });
}
