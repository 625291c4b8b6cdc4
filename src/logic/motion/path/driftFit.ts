import chunk from 'lodash/chunk';

import {
  computeDotProduct,
  factorizeMatrix,
  multiplySymmetric,
  substituteBackward,
  substituteForward,
  type Matrix,
} from '../cholesky';
import { addBodyCovariance, computeDriftCovariance } from './errorModel';
import type { MotionInterval } from './motionIntervals';
import {
  computeArmRegressors,
  computeTiltRegressor,
  splitIntoAxes,
  type AxisVelocities,
} from './regressors';

export interface DriftFit {
  /** For each world axis, the drift in each interval, in m/s. */
  driftsByAxis: number[][];
  /** The RMS residual, as a multiple of what the error model expects. */
  residualRatio: number;
}

/** Returns the three axes of `velocities` in sequence, with independent errors of variance 1. */
function whitenVelocities(velocities: AxisVelocities, covarianceFactor: Matrix): number[] {
  const [xValues, yValues, zValues] = velocities.map((values) =>
    substituteForward(covarianceFactor, values),
  );
  return xValues.concat(yValues, zValues);
}

/** Each coefficient has a prior variance of 1, which decides it if its column is about 0. */
function fitRidgeRegression(
  observations: readonly number[],
  columns: Matrix,
): { coefficients: number[]; residuals: number[] } {
  const normalFactor = factorizeMatrix(
    columns.map((left, index) =>
      columns
        .slice(0, index + 1)
        .map((right) => computeDotProduct(left, right) + (left === right ? 1 : 0)),
    ),
  );
  const normalVector = columns.map((column) => computeDotProduct(column, observations));
  const coefficients = substituteBackward(
    normalFactor,
    substituteForward(normalFactor, normalVector),
  );
  const residuals = [...observations];
  columns.forEach((column, columnIndex) => {
    for (let index = 0; index < residuals.length; index++) {
      residuals[index] -= column[index] * coefficients[columnIndex];
    }
  });
  return { coefficients, residuals };
}

/**
 * Separates the drift from the hand's motion by generalized least squares, with the model
 *
 *   raw velocity = rotation of a rigid arm + body motion + drift.
 */
export function fitDrift(intervals: readonly MotionInterval[]): DriftFit {
  const driftCovariance = computeDriftCovariance(intervals);
  const covarianceFactor = factorizeMatrix(addBodyCovariance(driftCovariance, intervals));
  const tiltRegressor = computeTiltRegressor(intervals);
  const rawVelocities = splitIntoAxes(intervals.map((interval) => interval.rawVelocity));
  const { coefficients, residuals } = fitRidgeRegression(
    whitenVelocities(rawVelocities, covarianceFactor),
    [tiltRegressor, ...computeArmRegressors(intervals)].map((regressor) =>
      whitenVelocities(regressor, covarianceFactor),
    ),
  );
  const [tiltCoefficient] = coefficients;

  // The drift is the share of the residuals that its covariance explains, plus the tilt term.
  const driftsByAxis = chunk(residuals, intervals.length).map((axisResiduals, axis) => {
    const weights = substituteBackward(covarianceFactor, axisResiduals);
    return multiplySymmetric(driftCovariance, weights).map(
      (drift, index) => drift + tiltCoefficient * tiltRegressor[axis][index],
    );
  });
  return {
    driftsByAxis,
    residualRatio: Math.sqrt(computeDotProduct(residuals, residuals) / residuals.length),
  };
}
