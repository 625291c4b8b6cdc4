import { max } from 'd3-array';
import clamp from 'lodash/clamp';

import type { SensorAxis } from '@/logic/motion/signal/samples';
import type { MotionSample } from '@/logic/motion/types';

/** Returns `sample` as a sensor would read it whose `axes` clip at plus or minus `limit`. */
export function clipSample(
  sample: MotionSample,
  axes: readonly SensorAxis[],
  limit: number,
): MotionSample {
  const clipped = { ...sample };
  for (const axis of axes) clipped[axis] = clamp(sample[axis], -limit, limit);
  return clipped;
}

/** Returns the largest magnitude on any of `axes`, which is the smallest limit that does not clip. */
export function computePeakReading(
  samples: readonly MotionSample[],
  axes: readonly SensorAxis[],
): number {
  return max(samples, (sample) => max(axes, (axis) => Math.abs(sample[axis]))) ?? 0;
}
