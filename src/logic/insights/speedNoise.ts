// Speeds are compared within one stroke only: forehands followed by backhands are not a decline.
import { groups } from 'd3-array';

import {
  estimateNoise,
  fitSlope,
  getSlopeZScore,
  getVarianceZScore,
  type NoiseEstimate,
  type Observation,
} from './significance';
import type { SwingSummary } from '../models/swing';

/** Fewer swings say too little about their own noise. */
export const MIN_SWING_COUNT = 6;

/** A smaller difference can be significant in a long session, but is not worth acting on. */
export const MIN_DEFICIT_RATIO = 0.04;

/**
 * The least history that defines the usual noise: about three sessions of eight swings. A longer
 * history gets no more weight as a prior, because the noise varies from day to day.
 */
const PRIOR_DEGREES_OF_FREEDOM = 20;

/** Beyond this, the session's noise is too unlike the usual noise to be pooled with it. */
const MAX_POOLING_Z_SCORE = 1.5;

export interface Decline {
  /** The change of the log speed for each unit of `x`. */
  slope: number;
  /** Positive if the speed falls as `x` rises. */
  zScore: number;
}

export function getLogSpeed({ maxSpeedKmh }: SwingSummary): number {
  return Math.log(maxSpeedKmh);
}

/** Returns the fraction by which the slower of two speeds is under the faster one. */
export function getDeficitRatio(logDifference: number): number {
  return 1 - Math.exp(-Math.abs(logDifference));
}

export function groupByStroke<Item extends Pick<SwingSummary, 'strokeSide'>>(
  items: readonly Item[],
): Item[][] {
  return groups(items, ({ strokeSide }) => strokeSide).map(([, strokeItems]) => strokeItems);
}

/** Returns the variance of the log speed within each session and stroke of `swings`. */
export function estimateSpeedNoise(swings: readonly SwingSummary[]): NoiseEstimate | null {
  return estimateNoise(
    groups(swings, ({ sessionId }) => sessionId)
      .flatMap(([, sessionSwings]) => groupByStroke(sessionSwings))
      .map((strokeSwings) => strokeSwings.map(getLogSpeed)),
  );
}

/** Returns null if `earlierSwings` are too few to define what is usual. */
export function estimateUsualNoise(earlierSwings: readonly SwingSummary[]): NoiseEstimate | null {
  const noise = estimateSpeedNoise(earlierSwings);
  return noise && noise.degreesOfFreedom >= PRIOR_DEGREES_OF_FREEDOM ? noise : null;
}

function poolNoise(noise: NoiseEstimate, usualNoise: NoiseEstimate | null): NoiseEstimate {
  if (!usualNoise || Math.abs(getVarianceZScore(noise, usualNoise)) > MAX_POOLING_Z_SCORE) {
    return noise;
  }
  const degreesOfFreedom = noise.degreesOfFreedom + PRIOR_DEGREES_OF_FREEDOM;
  const sumOfSquares =
    noise.variance * noise.degreesOfFreedom + usualNoise.variance * PRIOR_DEGREES_OF_FREEDOM;
  return { variance: sumOfSquares / degreesOfFreedom, degreesOfFreedom };
}

/** Returns the log speeds against `getX`, with one group for each stroke. */
export function observeByStroke(
  swings: readonly SwingSummary[],
  getX: (swingIndex: number) => number,
): Observation[][] {
  return groupByStroke(
    swings.map((swing, swingIndex) => ({
      x: getX(swingIndex),
      y: getLogSpeed(swing),
      strokeSide: swing.strokeSide,
    })),
  );
}

/** Tests whether the log speed falls as `x` rises, with `usualNoise` as a prior for the noise. */
export function measureDecline(
  observationGroups: readonly Observation[][],
  usualNoise: NoiseEstimate | null,
): Decline | null {
  const fit = fitSlope(observationGroups);
  if (!fit) return null;
  const zScore = -getSlopeZScore({ ...fit, noise: poolNoise(fit.noise, usualNoise) });
  return { slope: fit.slope, zScore };
}
