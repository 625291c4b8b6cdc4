import { greatest, sort } from 'd3-array';
import meanBy from 'lodash/meanBy';

import type { Insight } from './insight';
import { fitSlope, getSlopeZScore, MIN_Z_SCORE } from './significance';
import { groupByStroke, MIN_DEFICIT_RATIO, MIN_SWING_COUNT } from './speedNoise';
import type { Swing, SwingSummary } from '../models/swing';
import { selectRegularSwings } from '../stats/speedStats';

/** Bounds the storage read, because a summary lacks the arm term. */
const MAX_SAMPLED_SWING_COUNT = 60;

export type SpeedSplit = Pick<Swing, 'maxSpeedKmh' | 'handSpeedAtPeakKmh'>;

/** Returns evenly spaced regular swings of the session's most frequent stroke. */
export function sampleSpeedSourceSwings(sessionSwings: readonly SwingSummary[]): SwingSummary[] {
  const strokes = groupByStroke(selectRegularSwings(sessionSwings));
  const swings = greatest(strokes, (stroke) => stroke.length) ?? [];
  if (swings.length < MIN_SWING_COUNT) return [];
  const stride = Math.ceil(swings.length / MAX_SAMPLED_SWING_COUNT);
  return swings.filter((_swing, swingIndex) => swingIndex % stride === 0);
}

/**
 * Finds the term that gives most of the gap between the fastest and the slowest swings. It must
 * also vary more for its size than the other, or the larger term would be named in every session.
 */
export function findSpeedSource(splits: readonly SpeedSplit[]): Insight | null {
  const termsKmh = sort(splits, ({ maxSpeedKmh }) => maxSpeedKmh)
    .map(({ maxSpeedKmh: total, handSpeedAtPeakKmh: arm }) => ({ total, arm, wrist: total - arm }))
    .filter(({ arm, wrist }) => arm > 0 && wrist > 0);
  if (termsKmh.length < MIN_SWING_COUNT) return null;

  // The Pitman–Morgan test: two variables of equal variance have an uncorrelated sum and difference.
  const fit = fitSlope([
    termsKmh.map(({ arm, wrist }) => ({ x: Math.log(wrist * arm), y: Math.log(wrist / arm) })),
  ]);
  if (!fit || Math.abs(getSlopeZScore(fit)) < MIN_Z_SCORE) return null;

  const source = fit.slope > 0 ? 'wrist' : 'arm';
  const thirdCount = Math.floor(termsKmh.length / 3);
  const slowest = termsKmh.slice(0, thirdCount);
  const fastest = termsKmh.slice(-thirdCount);
  const totalGapKmh = meanBy(fastest, 'total') - meanBy(slowest, 'total');
  if (totalGapKmh < MIN_DEFICIT_RATIO * meanBy(fastest, 'total')) return null;

  const fastestKmh = meanBy(fastest, source);
  const slowestKmh = meanBy(slowest, source);
  if (fastestKmh - slowestKmh <= totalGapKmh / 2) return null;
  return { kind: 'speedSource', source, fastestKmh, slowestKmh };
}
