// How large each unknown part of the raw velocity is, and how it varies with time. Every constant
// is a standard deviation on one axis, and every matrix the lower triangle of a covariance between
// intervals, in (m/s)².
import { cumsum } from 'd3-array';

import type { Matrix } from '../cholesky';
import { MS_PER_S } from '../physics';
import type { MotionInterval } from './motionIntervals';

/** The integral can start in the middle of an earlier stroke. */
const INITIAL_VELOCITY_MPS = 10;
/** The gravity that a tilt error of about 1° leaves in the linear acceleration. */
const GRAVITY_RESIDUAL_MS2 = 0.2;
/** The scale and alignment errors of consumer sensors. */
const IMPULSE_ERROR_FRACTION = 0.03;
/** A reconstructed reading is about ten times as uncertain as a measured one. */
const SATURATED_IMPULSE_ERROR_FRACTION = 0.3;

/** A player's steps and shifts of weight, and the time for which one lasts. */
const BODY_VELOCITY_MPS = 0.2;
const BODY_CORRELATION_MS = 1000;
/** The elbow and the wrist bend, and more so the faster the device turns. */
const JOINT_VELOCITY_MPS = 0.2;
const JOINT_LEVER_M = 0.08;

function computeJointVariance({ angularSpeedRadS }: MotionInterval): number {
  return (JOINT_VELOCITY_MPS + JOINT_LEVER_M * angularSpeedRadS) ** 2;
}

function computeImpulseVariance({ impulseMps, saturatedImpulseMps }: MotionInterval): number {
  return (
    (impulseMps * IMPULSE_ERROR_FRACTION) ** 2 +
    (saturatedImpulseMps * SATURATED_IMPULSE_ERROR_FRACTION) ** 2
  );
}

/** The drift is a constant, plus a ramp from gravity, plus a random walk with a step per impulse. */
export function computeDriftCovariance(intervals: readonly MotionInterval[]): Matrix {
  const rampsMps = intervals.map(
    ({ middleMs }) => (GRAVITY_RESIDUAL_MS2 * (middleMs - intervals[0].middleMs)) / MS_PER_S,
  );
  const walkVariances = cumsum(intervals, computeImpulseVariance);
  const initialVariance = INITIAL_VELOCITY_MPS ** 2;
  return rampsMps.map((rampMps, row) => {
    // Two intervals share the steps of the walk up to the earlier one.
    const covariances = new Array<number>(row + 1);
    for (let column = 0; column <= row; column++) {
      covariances[column] = initialVariance + rampMps * rampsMps[column] + walkVariances[column];
    }
    return covariances;
  });
}

/** Adds the hand's velocity that a rigid arm on a fixed pivot does not explain to `covariance`. */
export function addBodyCovariance(
  covariance: Matrix,
  intervals: readonly MotionInterval[],
): Matrix {
  const bodyVariance = BODY_VELOCITY_MPS ** 2;
  return intervals.map((interval, row) => {
    const sums = [...covariance[row]];
    for (let column = 0; column <= row; column++) {
      const lagMs = interval.middleMs - intervals[column].middleMs;
      sums[column] += bodyVariance * Math.exp(-lagMs / BODY_CORRELATION_MS);
    }
    sums[row] += computeJointVariance(interval);
    return sums;
  });
}
