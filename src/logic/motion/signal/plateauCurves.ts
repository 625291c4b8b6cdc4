import {
  computeDotProduct,
  factorizeMatrix,
  substituteBackward,
  substituteForward,
} from '../cholesky';
import type { MotionSample } from '../types';
import type { CheckedSample, Plateau } from './plateaus';

/** A stroke's peak builds up in about this time, so readings further apart are barely related. */
const CORRELATION_TIME_MS = 90;
/** Sensor noise, as a fraction of the limit. */
const NOISE_FRACTION = 0.002;
/** Over a shorter interval, a slope would consist of noise and timestamp jitter. */
const MIN_SLOPE_INTERVAL_MS = 5;
/** A flank that steepens more than this from one interval to the next is a step, with no slope. */
const MAX_STEEPENING_RATIO = 3;

/** How far the true reading exceeds the limit, for each sample of a plateau. */
export type ExcessCurve = readonly number[];

/** Negative for a reading within the range. */
function computeExcess({ axis, limit }: Plateau, sample: MotionSample): number {
  return (sample[axis] - limit) * Math.sign(limit);
}

/** The rational quadratic kernel, which mixes slow and fast components. */
function computeCorrelation(intervalMs: number): number {
  const relativeInterval = intervalMs / CORRELATION_TIME_MS;
  return 1 / (1 + relativeInterval * relativeInterval);
}

/**
 * Returns the Gaussian process regression through the unclipped context. It continues the slope
 * and the curvature of both flanks, and returns to the limit far from them.
 */
export function interpolateFlanks(plateau: Plateau): ExcessCurve {
  const knots = [...plateau.before, ...plateau.after]
    .filter((entry) => !entry.clippedAxes.includes(plateau.axis))
    .map((entry) => entry.sample);
  const correlateWithKnots = ({ t }: MotionSample): number[] =>
    knots.map((knot) => computeCorrelation(t - knot.t));

  const correlations = knots.map(correlateWithKnots);
  for (let index = 0; index < knots.length; index++) {
    correlations[index][index] += NOISE_FRACTION ** 2;
  }
  const lower = factorizeMatrix(correlations);
  const knotExcesses = knots.map((knot) => computeExcess(plateau, knot));
  const weights = substituteBackward(lower, substituteForward(lower, knotExcesses));
  return plateau.samples.map((sample) => computeDotProduct(weights, correlateWithKnots(sample)));
}

/** Returns the rise toward the limit in each ms. */
function computeSlope(plateau: Plateau, outer: MotionSample, inner: MotionSample): number {
  const intervalMs = Math.max(Math.abs(inner.t - outer.t), MIN_SLOPE_INTERVAL_MS);
  return (computeExcess(plateau, inner) - computeExcess(plateau, outer)) / intervalMs;
}

/** The rise to `edge` is cut off by the limit, so it counts only if it is the steeper one. */
function computeFlankSlope(
  plateau: Plateau,
  flank: readonly CheckedSample[],
  edge: MotionSample,
): number {
  const outerSlope = computeSlope(plateau, flank[1].sample, flank[0].sample);
  const edgeSlope = computeSlope(plateau, flank[0].sample, edge);
  return Math.max(outerSlope, Math.min(edgeSlope, outerSlope * MAX_STEEPENING_RATIO), 0);
}

/** Returns how steeply the reading approaches the limit before and after the plateau, in each ms. */
export function computeFlankSlopes(plateau: Plateau): [before: number, after: number] {
  const { before, after, samples } = plateau;
  return [
    computeFlankSlope(plateau, before, samples[0]),
    computeFlankSlope(plateau, after, samples[samples.length - 1]),
  ];
}

/** Returns the parabola that crosses the limit with `slope` at both ends of the plateau. */
export function computeParabola(
  { samples, startMs, durationMs }: Plateau,
  slope: number,
): ExcessCurve {
  return samples.map(({ t }) => slope * (t - startMs) * (1 - (t - startMs) / durationMs));
}
