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
  /** The integral of linear acceleration, in m/s. It differs from the true velocity by the drift. */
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
  rawVelocities: readonly ReadonlyVec3[],
): MotionInterval {
  const first = frames[0];
  const last = frames[frames.length - 1];
  const durationMs = last.timeMs - first.timeMs;
  const rawVelocity = createVector();
  let angularSpeedRadS = 0;
  let impulseMps = 0;
  let saturatedImpulseMps = 0;
  frames.forEach((frame, index) => {
    // By the trapezoidal rule, a frame stands for half of the time between its neighbours.
    const frameMs = ((frames[index + 1] ?? last).timeMs - (frames[index - 1] ?? first).timeMs) / 2;
    const weight = frameMs / durationMs;
    const frameImpulseMps = (frame.accelMs2 * frameMs) / MS_PER_S;
    vec3.scaleAndAdd(rawVelocity, rawVelocity, rawVelocities[index], weight);
    angularSpeedRadS += frame.angularSpeedRadS * weight;
    impulseMps += frameImpulseMps;
    if (frame.isSaturated) saturatedImpulseMps += frameImpulseMps;
  });

  return {
    middleMs: (first.timeMs + last.timeMs) / 2,
    durationMs,
    rawVelocity,
    orientationRate: computeOrientationRate(first, last),
    tiltCorrection: frames[Math.floor(frames.length / 2)].tiltCorrection,
    angularSpeedRadS,
    impulseMps,
    saturatedImpulseMps,
  };
}

/** Divides `frames` into intervals of equal duration, whatever the sample rate. */
export function splitIntoIntervals(
  frames: readonly MotionFrame[],
  rawVelocities: readonly ReadonlyVec3[],
): MotionInterval[] {
  const lastIndex = frames.length - 1;
  const durationMs = frames[lastIndex].timeMs - frames[0].timeMs;
  const intervalCount = Math.ceil(durationMs / INTERVAL_MS);
  const startIndexes = range(intervalCount).map((index) =>
    findFrameIndex(frames, frames[0].timeMs + (durationMs * index) / intervalCount),
  );
  return pairs(sortedUniq([...startIndexes, lastIndex]), (startIndex, endIndex) =>
    summarizeInterval(
      frames.slice(startIndex, endIndex + 1),
      rawVelocities.slice(startIndex, endIndex + 1),
    ),
  );
}
