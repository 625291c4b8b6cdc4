import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { SwingSummary } from '../models/swing';

export type SpeedRangeKmh = [lowKmh: number, highKmh: number];

/** A narrower range would magnify differences that are only noise. */
const MIN_SPAN_KMH = 10;

/** The space above and below the points of a chart, as a fraction of their range. */
const AXIS_PADDING_RATIO = 0.1;

/** The length of the bar at the low end of the range, relative to the longest bar. */
const MIN_BAR_RATIO = 0.4;

type SwingSpeed = Pick<SwingSummary, 'maxSpeedKmh'>;

function getSpeedExtent(swings: readonly SwingSpeed[]): SpeedRangeKmh {
  const [slowestKmh = 0, bestKmh = 0] = extent(swings, (swing) => swing.maxSpeedKmh);
  return [slowestKmh, bestKmh];
}

/** Maps a speed of `swings` to the length of its bar, which is 1 for the fastest. */
export function createBarScale(swings: readonly SwingSummary[]): (speedKmh: number) => number {
  const [slowestKmh, bestKmh] = getSpeedExtent(swings);
  const lowKmh = Math.min(slowestKmh, bestKmh - MIN_SPAN_KMH);
  return scaleLinear([lowKmh, bestKmh], [MIN_BAR_RATIO, 1]);
}

/**
 * Returns a y axis around the speeds of `swings`. It extends to `goalKmh` only if that is within
 * half of their range, because a distant goal would flatten the points.
 */
export function computeSpeedAxis(swings: readonly SwingSpeed[], goalKmh?: number): SpeedRangeKmh {
  const [slowestKmh, bestKmh] = getSpeedExtent(swings);
  const centerKmh = (slowestKmh + bestKmh) / 2;
  const spanKmh = Math.max(bestKmh - slowestKmh, MIN_SPAN_KMH);
  const speedsKmh = [centerKmh - spanKmh / 2, centerKmh + spanKmh / 2];
  if (goalKmh !== undefined && Math.abs(goalKmh - centerKmh) <= spanKmh) speedsKmh.push(goalKmh);

  const paddingKmh = spanKmh * AXIS_PADDING_RATIO;
  return [Math.max(Math.min(...speedsKmh) - paddingKmh, 0), Math.max(...speedsKmh) + paddingKmh];
}
