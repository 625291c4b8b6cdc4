import { min } from 'd3-array';
import chunk from 'lodash/chunk';

import { summarizeSession } from './sessionStats';
import { computeGroupStats, type GroupStats } from './speedStats';
import type { SwingSummary } from '../models/swing';

/** Consecutive swings of a session. Both indexes count from the session's first swing. */
export interface SpeedBucket extends GroupStats {
  slowestKmh: number;
  bestSwingIndex: number;
  /** Fractional if `swingCount` is even. */
  centerIndex: number;
}

/**
 * Downsamples the `swings` of one session to at most `maxBucketCount` buckets, which bounds the
 * cost of drawing them. A session that is short enough gets one bucket for each swing.
 */
export function computeSpeedBuckets(
  swings: readonly SwingSummary[],
  maxBucketCount: number,
): SpeedBucket[] {
  const bucketSize = Math.ceil(swings.length / maxBucketCount);

  return chunk(swings, bucketSize).map((bucketSwings, bucketIndex) => {
    const firstIndex = bucketIndex * bucketSize;
    return {
      ...computeGroupStats(bucketSwings),
      slowestKmh: min(bucketSwings, (swing) => swing.maxSpeedKmh) ?? 0,
      bestSwingIndex: firstIndex + summarizeSession(bucketSwings).bestSwingIndex,
      centerIndex: firstIndex + (bucketSwings.length - 1) / 2,
    };
  });
}
