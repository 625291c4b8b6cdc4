import type { ReadonlyVec3 } from 'gl-matrix';

import { createCubicSpline } from '../cubicSpline';
import { findFrameIndex, type MotionFrame, type TimeSpan } from '../motionFrames';
import { advanceIntegral } from '../vectors';
import { fitDrift } from './driftFit';
import { splitIntoIntervals } from './motionIntervals';

/** The hand at one frame, in the world frame and in SI units. */
export interface HandState {
  /** On the sensor clock. */
  timeMs: number;
  position: ReadonlyVec3;
  velocity: ReadonlyVec3;
  acceleration: ReadonlyVec3;
}

export interface HandTrajectory {
  /** From the last frame before the span to the first one at or after its end. */
  states: HandState[];
  residualRatio: number;
}

/** Fits the velocity drift over all `frames`, and integrates the corrected velocity over the span. */
export function reconstructTrajectory(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
): HandTrajectory {
  const intervals = splitIntoIntervals(frames);
  const { driftsByAxis, residualRatio } = fitDrift(intervals);
  const middleTimesMs = intervals.map((interval) => interval.middleMs);
  // The intervals' velocities count from the first frame, so its raw velocity is drift as well.
  const [getDriftX, getDriftY, getDriftZ] = driftsByAxis.map((drifts, axis) =>
    createCubicSpline(
      middleTimesMs,
      drifts.map((drift) => drift + frames[0].rawVelocity[axis]),
      { isRingingSuppressed: true },
    ),
  );

  const firstIndex = Math.max(findFrameIndex(frames, startMs) - 1, 0);
  let previous: HandState | null = null;
  const states = frames.slice(firstIndex, findFrameIndex(frames, endMs) + 1).map((frame) => {
    const { timeMs, rawVelocity } = frame;
    const velocity: ReadonlyVec3 = [
      rawVelocity[0] - getDriftX(timeMs),
      rawVelocity[1] - getDriftY(timeMs),
      rawVelocity[2] - getDriftZ(timeMs),
    ];
    const position: ReadonlyVec3 = previous
      ? advanceIntegral(previous.position, previous.velocity, velocity, timeMs - previous.timeMs)
      : [0, 0, 0];
    previous = { timeMs, position, velocity, acceleration: frame.linearAccel };
    return previous;
  });
  return { states, residualRatio };
}
