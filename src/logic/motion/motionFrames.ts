import { bisector } from 'd3-array';
import { vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import { MS_PER_S } from './physics';
import type { MotionSample } from './types';

/** One sample in the world frame, whose z axis points up. */
export interface MotionFrame {
  /** On the sensor clock. */
  timeMs: number;
  /** Acceleration without gravity, in m/s². */
  linearAccel: ReadonlyVec3;
  /** The magnitude of `linearAccel`. The sport's thresholds apply to this value. */
  accelMs2: number;
  /** `accelMs2` after a low-pass filter. Peaks and troughs are located on this value. */
  smoothedAccelMs2: number;
  /** In rad/s. */
  angularVelocity: ReadonlyVec3;
  angularSpeedRadS: number;
  isSaturated: boolean;
  /** The repaired and calibrated readings, in the device frame. */
  sample: MotionSample;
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

type VectorField = 'linearAccel' | 'angularVelocity';

const timeBisector = bisector((frame: MotionFrame) => frame.timeMs);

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

/** Returns the running integral of `field` at each frame: velocity in m/s or rotation in rad. */
export function integrateFrames(
  frames: readonly MotionFrame[],
  field: VectorField,
): ReadonlyVec3[] {
  let x = 0;
  let y = 0;
  let z = 0;
  return frames.map((frame, index) => {
    const previous = index > 0 ? frames[index - 1] : frame;
    const halfIntervalS = (frame.timeMs - previous.timeMs) / MS_PER_S / 2;
    const from = previous[field];
    const to = frame[field];
    x += (from[0] + to[0]) * halfIntervalS;
    y += (from[1] + to[1]) * halfIntervalS;
    z += (from[2] + to[2]) * halfIntervalS;
    return [x, y, z];
  });
}

export function computeMeanVector(
  frames: readonly MotionFrame[],
  field: VectorField,
): ReadonlyVec3 {
  const meanVector: vec3 = [0, 0, 0];
  for (const frame of frames) {
    vec3.scaleAndAdd(meanVector, meanVector, frame[field], 1 / frames.length);
  }
  return meanVector;
}
