// Every test is expressed as a standard normal score, so that the limits below apply to all.
import { mean, sum } from 'd3-array';

/**
 * At most 5 % of pure-noise sessions may get an insight. The one-sided fade test takes 3.8 %,
 * which it needs to detect a 12 % fade in twelve swings of mixed strokes nine times in ten.
 */
export const MIN_FADE_Z_SCORE = 1.77;

/** The other rules test nine directions in all, at 0.1 % each. */
export const MIN_Z_SCORE = 3.1;

/** Of a logarithm, so 0.5 %. It keeps the score of identical or rounded values finite. */
const MIN_VARIANCE = 0.005 ** 2;

export interface NoiseEstimate {
  variance: number;
  degreesOfFreedom: number;
}

export interface Observation {
  x: number;
  /** A natural logarithm, so that differences and noise are relative. */
  y: number;
}

export interface SlopeFit {
  slope: number;
  /** The sum of the squared deviations of `x` from the mean of its group. */
  xSumOfSquares: number;
  noise: NoiseEstimate;
}

function subtractMean(values: readonly number[]): number[] {
  const average = mean(values) ?? 0;
  return values.map((value) => value - average);
}

function estimateResidualNoise(residuals: number[], parameterCount: number): NoiseEstimate | null {
  const degreesOfFreedom = residuals.length - parameterCount;
  if (degreesOfFreedom < 1) return null;
  const variance = sum(residuals, (residual) => residual ** 2) / degreesOfFreedom;
  return { variance: Math.max(variance, MIN_VARIANCE), degreesOfFreedom };
}

/** Returns the variance around the mean of each non-empty group, or null for too few values. */
export function estimateNoise(groups: readonly (readonly number[])[]): NoiseEstimate | null {
  return estimateResidualNoise(groups.flatMap(subtractMean), groups.length);
}

/**
 * Fits one least-squares slope with an intercept for each non-empty group, so that a difference
 * between groups adds nothing to it. If `x` is 0 or 1, the slope is a difference of means.
 * Returns null if `x` varies in no group, or no residual remains.
 */
export function fitSlope(groups: readonly (readonly Observation[])[]): SlopeFit | null {
  const xValues = groups.flatMap((group) => subtractMean(group.map(({ x }) => x)));
  const yValues = groups.flatMap((group) => subtractMean(group.map(({ y }) => y)));
  const xSumOfSquares = sum(xValues, (x) => x ** 2);
  if (xSumOfSquares === 0) return null;

  const slope = sum(xValues, (x, index) => x * yValues[index]) / xSumOfSquares;
  const residuals = yValues.map((y, index) => y - slope * xValues[index]);
  const noise = estimateResidualNoise(residuals, groups.length + 1);
  return noise && { slope, xSumOfSquares, noise };
}

/** Student's t test of `slope` against 0, by Wallace's normal approximation. */
export function getSlopeZScore({ slope, xSumOfSquares, noise }: SlopeFit): number {
  const { variance, degreesOfFreedom } = noise;
  const tSquared = (slope ** 2 * xSumOfSquares) / variance;
  const correction = (8 * degreesOfFreedom + 1) / (8 * degreesOfFreedom + 3);
  const magnitude = Math.sqrt(degreesOfFreedom * Math.log1p(tSquared / degreesOfFreedom));
  return Math.sign(slope) * correction * magnitude;
}

/** The F test, by Paulson's normal approximation. Positive if `noise` exceeds `reference`. */
export function getVarianceZScore(noise: NoiseEstimate, reference: NoiseEstimate): number {
  const cubeRoot = Math.cbrt(noise.variance / reference.variance);
  const noiseTerm = 2 / (9 * noise.degreesOfFreedom);
  const referenceTerm = 2 / (9 * reference.degreesOfFreedom);
  return (
    ((1 - referenceTerm) * cubeRoot - (1 - noiseTerm)) /
    Math.sqrt(referenceTerm * cubeRoot ** 2 + noiseTerm)
  );
}
