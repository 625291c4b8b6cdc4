import { cumsum, max, mean, sum } from 'd3-array';

import { fitSlope } from './significance';
import { getLogSpeed } from './speedNoise';
import type { SportId } from '../models/sport';
import type { SwingSummary } from '../models/swing';

/** The sports that have forehands and backhands, but in which only the user labels them. */
const UNDETECTED_STROKE_SPORT_IDS: readonly SportId[] = ['badminton', 'tableTennis'];

/** Twice the log likelihood ratio. Under 1 % of linear 12 % fades over twelve swings reach it. */
const MIN_STEP_DEVIANCE = 12;

export function hasUnknownStrokes(swings: readonly SwingSummary[]): boolean {
  return swings.some(
    ({ sportId, strokeSide }) =>
      strokeSide === null && UNDETECTED_STROKE_SPORT_IDS.includes(sportId),
  );
}

/** Returns the residual sum of squares of the best fit of two consecutive constant levels. */
function getStepSumOfSquares(values: readonly number[]): number {
  const average = mean(values) ?? 0;
  const deviations = values.map((value) => value - average);
  const explainedSum = max(cumsum(deviations.slice(0, -1)), (partialSum, index) => {
    const leadingCount = index + 1;
    return (partialSum ** 2 * values.length) / (leadingCount * (values.length - leadingCount));
  });
  return sum(deviations, (deviation) => deviation ** 2) - (explainedSum ?? 0);
}

/** Returns true if the speed of unlabelled strokes fits one step far better than a line. */
export function isLikelyStrokeChange(swings: readonly SwingSummary[]): boolean {
  if (!hasUnknownStrokes(swings)) return false;
  const logSpeeds = swings.filter(({ strokeSide }) => strokeSide === null).map(getLogSpeed);
  const lineFit = fitSlope([logSpeeds.map((y, x) => ({ x, y }))]);
  if (!lineFit) return false;

  const lineSumOfSquares = lineFit.noise.variance * lineFit.noise.degreesOfFreedom;
  const minRatio = Math.exp(MIN_STEP_DEVIANCE / logSpeeds.length);
  return lineSumOfSquares > minRatio * getStepSumOfSquares(logSpeeds);
}
