import { bisector } from 'd3-array';
import type { ReadonlyQuat, ReadonlyVec3 } from 'gl-matrix';

import type { MotionSample } from './types';
import { rotateVector } from './vectors';

/** One sample in the world frame, whose z axis points up. */
export interface MotionFrame {
  /** On the sensor clock. */
  timeMs: number;
  /** The calibrated readings, in the device frame. */
  sample: MotionSample;
  /** Acceleration without gravity, in m/s². */
  linearAccel: ReadonlyVec3;
  /** The magnitude of `linearAccel`. The sport's thresholds apply to this value. */
  accelMs2: number;
  /** `accelMs2` after a low-pass filter. Peaks and troughs are located on this value. */
  smoothedAccelMs2: number;
  angularSpeedRadS: number;
  isSaturated: boolean;
  /** The integral of `linearAccel` in m/s. It drifts, so only nearby frames are comparable. */
  rawVelocity: ReadonlyVec3;
  /** The rotation from the device frame to the world frame. */
  orientation: ReadonlyQuat;
  /** The rotation from the gyro-integrated frame to the world frame. */
  tiltCorrection: ReadonlyQuat;
}

/** On the sensor clock. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

const timeBisector = bisector((frame: MotionFrame, timeMs: number) => frame.timeMs - timeMs);

/** Returns the index of the first frame at or after `timeMs`, or else `frames.length`. */
export function findFrameIndex(frames: readonly MotionFrame[], timeMs: number): number {
  return timeBisector.left(frames, timeMs);
}

/** Returns the frames from `startMs` to `endMs`, both included. */
export function sliceFrames(
  frames: readonly MotionFrame[],
  startMs: number,
  endMs: number,
): MotionFrame[] {
  return frames.slice(findFrameIndex(frames, startMs), timeBisector.right(frames, endMs));
}

/** In the world frame, in rad/s. Frames do not store it, because only those of a stroke need it. */
export function computeAngularVelocity({ sample, orientation }: MotionFrame): ReadonlyVec3 {
  return rotateVector([sample.gx, sample.gy, sample.gz], orientation);
}

export function computeMeanVector(
  frames: readonly MotionFrame[],
  getVector: (frame: MotionFrame) => ReadonlyVec3,
): ReadonlyVec3 {
  const weight = 1 / frames.length;
  let x = 0;
  let y = 0;
  let z = 0;
  for (const frame of frames) {
    const vector = getVector(frame);
    x += vector[0] * weight;
    y += vector[1] * weight;
    z += vector[2] * weight;
  }
  return [x, y, z];
}
