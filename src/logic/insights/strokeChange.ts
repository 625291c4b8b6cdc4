import { cumsum, mean, minIndex, sum } from 'd3-array';

import { fitSlope } from './significance';
import { getDeficitRatio, getLogSpeed } from './speedNoise';
import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';

/** The sports that have forehands and backhands, but in which only the user labels them. */
const UNDETECTED_STROKE_SPORT_IDS: readonly SportId[] = ['badminton', 'tableTennis'];

/** Twice the log likelihood ratio. Under 1 % of linear 12 % fades over twelve swings reach it. */
const MIN_STEP_DEVIANCE = 12;

/** The halves of a 12 % fade differ by half as much, so a step of this size needs less evidence. */
const LARGE_STEP_RATIO = 0.14;
const MIN_LARGE_STEP_DEVIANCE = 4;

interface StepFit {
  /** The mean before the step minus the mean after it. */
  difference: number;
  residualSumOfSquares: number;
}

export function hasUnknownStrokes(swings: readonly SwingSummary[]): boolean {
  return swings.some(
    ({ sportId, strokeSide }) =>
      strokeSide === null && UNDETECTED_STROKE_SPORT_IDS.includes(sportId),
  );
}

/** Returns the best fit of two consecutive constant levels to two or more `values`. */
function fitStep(values: readonly number[]): StepFit {
  const average = mean(values) ?? 0;
  const deviations = values.map((value) => value - average);
  const totalSumOfSquares = sum(deviations, (deviation) => deviation ** 2);
  const fits = Array.from(cumsum(deviations.slice(0, -1)), (partialSum, index) => {
    const leadingCount = index + 1;
    const difference = partialSum / leadingCount + partialSum / (values.length - leadingCount);
    return { difference, residualSumOfSquares: totalSumOfSquares - partialSum * difference };
  });
  return fits[minIndex(fits, (fit) => fit.residualSumOfSquares)];
}

/** Returns true if the speed of unlabelled strokes fits one step far better than a line. */
export function isLikelyStrokeChange(swings: readonly SwingSummary[]): boolean {
  if (!hasUnknownStrokes(swings)) return false;
  const logSpeeds = swings.filter(({ strokeSide }) => strokeSide === null).map(getLogSpeed);
  const lineFit = fitSlope([logSpeeds.map((y, x) => ({ x, y }))]);
  if (!lineFit) return false;

  const lineSumOfSquares = lineFit.noise.variance * lineFit.noise.degreesOfFreedom;
  const stepFit = fitStep(logSpeeds);
  const isLargeStep = getDeficitRatio(stepFit.difference) > LARGE_STEP_RATIO;
  const minDeviance = isLargeStep ? MIN_LARGE_STEP_DEVIANCE : MIN_STEP_DEVIANCE;
  const minRatio = Math.exp(minDeviance / logSpeeds.length);
  return lineSumOfSquares > minRatio * stepFit.residualSumOfSquares;
}
