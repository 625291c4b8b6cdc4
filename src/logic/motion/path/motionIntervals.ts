import { pairs, range } from 'd3-array';
import { mat3, vec3, type ReadonlyMat3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';
import sortedUniq from 'lodash/sortedUniq';

import { findFrameIndex, type MotionFrame } from '../motionFrames';
import { MS_PER_S } from '../physics';
import { createVector } from '../vectors';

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
  const change = mat3.fromQuat(mat3.create(), last.orientation);
  mat3.subtract(change, change, mat3.fromQuat(mat3.create(), first.orientation));
  return mat3.multiplyScalar(change, change, MS_PER_S / (last.timeMs - first.timeMs));
}

function summarizeInterval(
  frames: readonly MotionFrame[],
  initialVelocity: ReadonlyVec3,
): MotionInterval {
  const first = frames[0];
  const last = frames[frames.length - 1];
  const durationMs = last.timeMs - first.timeMs;
  let velocityX = 0;
  let velocityY = 0;
  let velocityZ = 0;
  let angularSpeedRadS = 0;
  let impulseMps = 0;
  let saturatedImpulseMps = 0;
  for (let index = 0; index < frames.length; index++) {
    const frame = frames[index];
    // By the trapezoidal rule, a frame stands for half of the time between its neighbours.
    const previous = frame === first ? first : frames[index - 1];
    const next = frame === last ? last : frames[index + 1];
    const frameMs = (next.timeMs - previous.timeMs) / 2;
    const weight = frameMs / durationMs;
    const frameImpulseMps = (frame.accelMs2 * frameMs) / MS_PER_S;
    velocityX += frame.rawVelocity[0] * weight;
    velocityY += frame.rawVelocity[1] * weight;
    velocityZ += frame.rawVelocity[2] * weight;
    angularSpeedRadS += frame.angularSpeedRadS * weight;
    impulseMps += frameImpulseMps;
    if (frame.isSaturated) saturatedImpulseMps += frameImpulseMps;
  }

  return {
    middleMs: (first.timeMs + last.timeMs) / 2,
    durationMs,
    rawVelocity: vec3.subtract(createVector(), [velocityX, velocityY, velocityZ], initialVelocity),
    orientationRate: computeOrientationRate(first, last),
    tiltCorrection: frames[Math.floor(frames.length / 2)].tiltCorrection,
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
    summarizeInterval(frames.slice(startIndex, endIndex + 1), frames[0].rawVelocity),
  );
}
