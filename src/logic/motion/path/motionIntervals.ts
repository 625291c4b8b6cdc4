import { pairs, range } from 'd3-array';
import { mat3, vec3, type ReadonlyMat3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';
import sortedUniq from 'lodash/sortedUniq';

import { findFrameIndex, type MotionFrame } from '../motionFrames';
import { MS_PER_S } from '../physics';
import { createMatrix, createVector } from '../vectors';

/** Resolves the pause at the end of a backswing. The cost of the fit is cubic in the count. */
const INTERVAL_MS = 160;

/** The means of a run of frames. */
export interface MotionInterval {
  middleMs: number;
  durationMs: number;
  /** In m/s, from zero at the first frame. It differs from the true velocity by the drift. */
  rawVelocity: ReadonlyVec3;
  /** The derivative of the orientation matrix. It maps a vector on the device to its velocity. */
  orientationRate: ReadonlyMat3;
  /** The rotation from the gyro-integrated frame to the world frame. */
  tiltCorrection: ReadonlyQuat;
  angularSpeedRadS: number;
  /** The integral of the acceleration's magnitude over all frames, and over the saturated ones. */
  impulseMps: number;
  saturatedImpulseMps: number;
}

function computeOrientationRate(first: MotionFrame, last: MotionFrame): ReadonlyMat3 {
  const change = mat3.fromQuat(createMatrix(), last.orientation);
  mat3.subtract(change, change, mat3.fromQuat(createMatrix(), first.orientation));
  return mat3.multiplyScalar(change, change, MS_PER_S / (last.timeMs - first.timeMs));
}

/** Summarizes the frames from `startIndex` to `endIndex`, both included. */
function summarizeInterval(
  frames: readonly MotionFrame[],
  startIndex: number,
  endIndex: number,
): MotionInterval {
  const first = frames[startIndex];
  const last = frames[endIndex];
  const durationMs = last.timeMs - first.timeMs;
  const initialVelocity = frames[0].rawVelocity;
  let velocityX = 0;
  let velocityY = 0;
  let velocityZ = 0;
  let angularSpeedRadS = 0;
  let impulseMps = 0;
  let saturatedImpulseMps = 0;
  let previousMs = first.timeMs;
  for (let index = startIndex; index <= endIndex; index++) {
    const frame = frames[index];
    const { timeMs, rawVelocity } = frame;
    // By the trapezoidal rule, a frame stands for half of the time between its neighbours.
    const nextMs = index < endIndex ? frames[index + 1].timeMs : timeMs;
    const frameMs = (nextMs - previousMs) / 2;
    const weight = frameMs / durationMs;
    const frameImpulseMps = (frame.accelMs2 * frameMs) / MS_PER_S;
    velocityX += rawVelocity[0] * weight;
    velocityY += rawVelocity[1] * weight;
    velocityZ += rawVelocity[2] * weight;
    angularSpeedRadS += frame.angularSpeedRadS * weight;
    impulseMps += frameImpulseMps;
    if (frame.isSaturated) saturatedImpulseMps += frameImpulseMps;
    previousMs = timeMs;
  }

  return {
    middleMs: (first.timeMs + last.timeMs) / 2,
    durationMs,
    rawVelocity: vec3.subtract(createVector(), [velocityX, velocityY, velocityZ], initialVelocity),
    orientationRate: computeOrientationRate(first, last),
    tiltCorrection: frames[Math.ceil((startIndex + endIndex) / 2)].tiltCorrection,
    angularSpeedRadS,
    impulseMps,
    saturatedImpulseMps,
  };
}

/** Divides `frames` into intervals of equal duration, whatever the sample rate. */
export function splitIntoIntervals(frames: readonly MotionFrame[]): MotionInterval[] {
  const lastIndex = frames.length - 1;
  const durationMs = frames[lastIndex].timeMs - frames[0].timeMs;
  const intervalCount = Math.ceil(durationMs / INTERVAL_MS);
  const startIndexes = range(intervalCount).map((index) =>
    findFrameIndex(frames, frames[0].timeMs + (durationMs * index) / intervalCount),
  );
  return pairs(sortedUniq([...startIndexes, lastIndex]), (startIndex, endIndex) =>
    summarizeInterval(frames, startIndex, endIndex),
  );
}
