import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { createCubicSpline } from '../cubicSpline';
import { findFrameIndex, type MotionFrame, type TimeSpan } from '../motionFrames';
import { MS_PER_S } from '../physics';
import { createVector } from '../vectors';
import { fitDrift } from './driftFit';
import { splitIntoIntervals } from './motionIntervals';

/** The hand at one frame, in the world frame and in SI units. */
export interface HandState {
  frame: MotionFrame;
  position: ReadonlyVec3;
  velocity: ReadonlyVec3;
}

export interface HandTrajectory {
  /** From the last frame before the span to the first one at or after its end. */
  states: HandState[];
  residualRatio: number;
}

function advancePosition(previous: HandState, velocity: ReadonlyVec3, timeMs: number): vec3 {
  const velocitySum = vec3.add(createVector(), previous.velocity, velocity);
  const halfIntervalS = (timeMs - previous.frame.timeMs) / MS_PER_S / 2;
  return vec3.scaleAndAdd(createVector(), previous.position, velocitySum, halfIntervalS);
}

/** Fits the velocity drift over all `frames`, and integrates the corrected velocity over the span. */
export function reconstructTrajectory(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
): HandTrajectory {
  const intervals = splitIntoIntervals(frames);
  const { driftsByAxis, residualRatio } = fitDrift(intervals);
  const middleTimesMs = intervals.map((interval) => interval.middleMs);
  const [getDriftX, getDriftY, getDriftZ] = driftsByAxis.map((drifts) =>
    createCubicSpline(middleTimesMs, drifts, { isRingingSuppressed: true }),
  );

  const firstIndex = Math.max(findFrameIndex(frames, startMs) - 1, 0);
  const lastIndex = Math.min(findFrameIndex(frames, endMs), frames.length - 1);
  const states: HandState[] = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    const frame = frames[index];
    const { timeMs } = frame;
    const drift: vec3 = [getDriftX(timeMs), getDriftY(timeMs), getDriftZ(timeMs)];
    const rawVelocity = vec3.subtract(createVector(), frame.rawVelocity, frames[0].rawVelocity);
    const velocity = vec3.subtract(createVector(), rawVelocity, drift);
    const position =
      index === firstIndex
        ? createVector()
        : advancePosition(states[states.length - 1], velocity, timeMs);
    states.push({ frame, position, velocity });
  }
  return { states, residualRatio };
}
