import chunk from 'lodash/chunk';

import { summarizeSession, type SessionStats } from './sessionStats';
import type { SwingSummary } from '../models/swing';

/** Consecutive swings of a session. Both indexes count from the session's first swing. */
export interface SpeedBucket extends Pick<
  SessionStats,
  'swingCount' | 'slowestKmh' | 'averageKmh' | 'bestKmh' | 'bestSwingIndex'
> {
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
    const stats = summarizeSession(bucketSwings);
    const firstIndex = bucketIndex * bucketSize;
    return {
      ...stats,
      bestSwingIndex: firstIndex + stats.bestSwingIndex,
      centerIndex: firstIndex + (stats.swingCount - 1) / 2,
    };
  });
}
