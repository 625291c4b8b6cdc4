import { max, mean } from 'd3-array';

import { isRegularSwing, type SwingSummary } from '../models/swing';

/** Statistics of `maxSpeedKmh` over a set of swings. */
export interface SpeedStats {
  swingCount: number;
  /** 0 for an empty set. */
  bestKmh: number;
  /** The mean of the regular swings. Undefined if there is none. */
  averageKmh: number | undefined;
}

/** Returns the swings that averages, spreads and trends are computed from. */
export function selectRegularSwings(swings: readonly SwingSummary[]): SwingSummary[] {
  return swings.filter(isRegularSwing);
}

export function computeSpeedStats(swings: readonly SwingSummary[]): SpeedStats {
  return {
    swingCount: swings.length,
    bestKmh: max(swings, (swing) => swing.maxSpeedKmh) ?? 0,
    averageKmh: mean(selectRegularSwings(swings), (swing) => swing.maxSpeedKmh),
  };
}

/** Like `SpeedStats`, but `averageKmh` includes every swing. */
export interface GroupStats extends SpeedStats {
  averageKmh: number;
}

/** For a group that is shown by itself, such as one set, one side or one point of a chart. */
export function computeGroupStats(swings: readonly SwingSummary[]): GroupStats {
  return {
    ...computeSpeedStats(swings),
    averageKmh: mean(swings, (swing) => swing.maxSpeedKmh) ?? 0,
  };
}
