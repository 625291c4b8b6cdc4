import { max, mean } from 'd3-array';

import type { SwingSummary } from '../models/swing';

/** Statistics of `maxSpeedKmh` over a set of swings. All are 0 for an empty set. */
export interface SpeedStats {
  swingCount: number;
  bestKmh: number;
  averageKmh: number;
}

export function computeSpeedStats(swings: readonly SwingSummary[]): SpeedStats {
  const speedsKmh = swings.map((swing) => swing.maxSpeedKmh);
  return {
    swingCount: swings.length,
    bestKmh: max(speedsKmh) ?? 0,
    averageKmh: mean(speedsKmh) ?? 0,
  };
}
