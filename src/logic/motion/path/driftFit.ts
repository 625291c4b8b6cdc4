import { sum } from 'd3-array';
import zipWith from 'lodash/zipWith';

import { computeDotProduct, createCholeskySolver, type LinearSolver } from './choleskySolver';
import { computeBodyCovariance, computeDriftCovariance } from './errorModel';
import type { MotionInterval } from './motionIntervals';

const AXES = [0, 1, 2];
/** The standard deviation of each component of the arm. It decides only those that never turn. */
const ARM_LENGTH_M = 0.5;

/** One world axis of the model. Each array has a value for each interval. */
interface AxisEquations {
  rawVelocities: number[];
  /** The velocities that 1 m of arm along each of the three device axes would cause. */
  armColumns: number[][];
}

export interface DriftFit {
  /** For each world axis, the drift in each interval, in m/s. */
  driftsByAxis: number[][];
  /** The RMS residual, as a multiple of what the error model expects. */
  residualRatio: number;
}

function buildEquations(intervals: readonly MotionInterval[], worldAxis: number): AxisEquations {
  return {
    rawVelocities: intervals.map(({ rawVelocity }) => rawVelocity[worldAxis]),
    armColumns: AXES.map((deviceAxis) =>
      intervals.map(({ orientationRate }) => orientationRate[deviceAxis * 3 + worldAxis]),
    ),
  };
}

/** Returns the vector from the pivot to the hand, in the device frame, from the normal equations. */
function fitArm(equations: readonly AxisEquations[], applyWeights: LinearSolver): number[] {
  const normalMatrix = AXES.map((row) =>
    AXES.map((column) => (row === column ? ARM_LENGTH_M ** -2 : 0)),
  );
  const normalVector = [0, 0, 0];
  for (const { rawVelocities, armColumns } of equations) {
    for (const row of AXES) {
      const weightedColumn = applyWeights(armColumns[row]);
      normalVector[row] += computeDotProduct(weightedColumn, rawVelocities);
      for (const column of AXES) {
        normalMatrix[row][column] += computeDotProduct(weightedColumn, armColumns[column]);
      }
    }
  }
  return createCholeskySolver(normalMatrix)(normalVector);
}

function subtractArmVelocity(
  { rawVelocities, armColumns }: AxisEquations,
  armM: readonly number[],
): number[] {
  const [xColumn, yColumn, zColumn] = armColumns;
  const [xM, yM, zM] = armM;
  return rawVelocities.map(
    (velocity, index) => velocity - xColumn[index] * xM - yColumn[index] * yM - zColumn[index] * zM,
  );
}

/**
 * Separates the drift from the hand's motion by generalized least squares, with the model
 *
 *   raw velocity = orientation rate · arm + body motion + drift.
 *
 * The arm is an unknown vector that is fixed to the device, so the grip makes no difference.
 */
export function fitDrift(intervals: readonly MotionInterval[]): DriftFit {
  const driftCovariance = computeDriftCovariance(intervals);
  const covariance = zipWith(
    driftCovariance,
    computeBodyCovariance(intervals),
    (driftRow, bodyRow) => driftRow.map((value, column) => value + bodyRow[column]),
  );
  const applyWeights = createCholeskySolver(covariance);
  const equations = AXES.map((axis) => buildEquations(intervals, axis));

  const armM = fitArm(equations, applyWeights);
  const residuals = equations.map((axisEquations) => subtractArmVelocity(axisEquations, armM));
  const weightedResiduals = residuals.map(applyWeights);
  const chiSquare = sum(zipWith(residuals, weightedResiduals, computeDotProduct));

  return {
    driftsByAxis: weightedResiduals.map((values) =>
      driftCovariance.map((row) => computeDotProduct(row, values)),
    ),
    residualRatio: Math.sqrt(chiSquare / (AXES.length * intervals.length)),
  };
}
