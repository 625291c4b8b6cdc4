// A regressor is a part of the raw velocity whose shape is known. It is scaled so that its unknown
// coefficient has a standard deviation of 1.
import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { Matrix } from '../cholesky';
import { GRAVITY_MS2, MS_PER_S } from '../physics';
import { createVector, rotateByInverse, rotateVector } from '../vectors';
import type { MotionInterval } from './motionIntervals';

/** The expected size of each component of the vector from the pivot to the hand. */
const ARM_LENGTH_M = 0.5;

const WORLD_GRAVITY: ReadonlyVec3 = [0, 0, GRAVITY_MS2];
const AXES = [0, 1, 2];

/** For each world axis, a velocity in each interval, in m/s. */
export type AxisVelocities = Matrix;

export function splitIntoAxes(velocities: readonly ReadonlyVec3[]): AxisVelocities {
  return AXES.map((axis) => velocities.map((velocity) => velocity[axis]));
}

/**
 * Returns the hand's velocity for an arm along each axis of the device, which is a column of
 * `orientationRate`. The fit combines the three, so the grip makes no difference.
 */
export function computeArmRegressors(intervals: readonly MotionInterval[]): AxisVelocities[] {
  return AXES.map((deviceAxis) =>
    AXES.map((worldAxis) => {
      const elementIndex = deviceAxis * AXES.length + worldAxis;
      return intervals.map(({ orientationRate }) => orientationRate[elementIndex] * ARM_LENGTH_M);
    }),
  );
}

/**
 * Returns the integral of the gravity that earlier frames contain if the latest tilt is correct.
 * The coefficient is 1 if the filter has corrected an old error, and 0 if it has cancelled a bias.
 */
export function computeTiltRegressor(intervals: readonly MotionInterval[]): AxisVelocities {
  const latestCorrection = intervals[intervals.length - 1].tiltCorrection;
  const gravity = rotateByInverse(WORLD_GRAVITY, latestCorrection);
  let velocity = createVector();
  const velocities = intervals.map(({ tiltCorrection, durationMs }) => {
    const residual = vec3.subtract(
      createVector(),
      rotateVector(gravity, tiltCorrection),
      WORLD_GRAVITY,
    );
    velocity = vec3.scaleAndAdd(createVector(), velocity, residual, durationMs / MS_PER_S);
    return velocity;
  });
  return splitIntoAxes(velocities);
}
