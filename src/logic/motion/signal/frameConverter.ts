import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { MotionFrame } from '../motionFrames';
import { GRAVITY_MS2, MS_PER_S } from '../physics';
import type { MotionSample } from '../types';
import { rotateVector } from '../vectors';
import { createOrientationFilter } from './orientationFilter';
import { computeAngularSpeedRadS, type SensorAxis } from './samples';

/** Flattens ball contact and grip rattle, and is short against the fastest stroke. */
const SMOOTHING_TIME_CONSTANT_MS = 25;

export interface FrameConverter {
  convertSample: (sample: MotionSample, clippedAxes: readonly SensorAxis[]) => MotionFrame;
  /** False until gravity has been measured on a steady device, or averaged over enough motion. */
  isTiltSettled: () => boolean;
}

/** Rotates the samples of one continuous stream into the world frame and removes gravity. */
export function createFrameConverter(): FrameConverter {
  const orientationFilter = createOrientationFilter();
  let previous: MotionFrame | null = null;

  function smoothAccel(timeMs: number, accelMs2: number): number {
    if (!previous) return accelMs2;
    const intervalMs = timeMs - previous.timeMs;
    const gain = intervalMs / (SMOOTHING_TIME_CONSTANT_MS + intervalMs);
    return previous.smoothedAccelMs2 + gain * (accelMs2 - previous.smoothedAccelMs2);
  }

  function integrateAccel(timeMs: number, linearAccel: ReadonlyVec3): ReadonlyVec3 {
    if (!previous) return [0, 0, 0];
    const { rawVelocity, linearAccel: previousAccel } = previous;
    const halfIntervalS = (timeMs - previous.timeMs) / MS_PER_S / 2;
    return [
      rawVelocity[0] + (previousAccel[0] + linearAccel[0]) * halfIntervalS,
      rawVelocity[1] + (previousAccel[1] + linearAccel[1]) * halfIntervalS,
      rawVelocity[2] + (previousAccel[2] + linearAccel[2]) * halfIntervalS,
    ];
  }

  function convertSample(sample: MotionSample, clippedAxes: readonly SensorAxis[]): MotionFrame {
    const orientation = orientationFilter.updateOrientation(sample, clippedAxes);
    const worldAccel = rotateVector([sample.ax, sample.ay, sample.az], orientation);
    const linearAccel: vec3 = [worldAccel[0], worldAccel[1], worldAccel[2] - GRAVITY_MS2];
    const accelMs2 = vec3.length(linearAccel);

    previous = {
      timeMs: sample.t,
      linearAccel,
      accelMs2,
      smoothedAccelMs2: smoothAccel(sample.t, accelMs2),
      angularVelocity: rotateVector([sample.gx, sample.gy, sample.gz], orientation),
      angularSpeedRadS: computeAngularSpeedRadS(sample),
      isSaturated: clippedAxes.length > 0,
      rawVelocity: integrateAccel(sample.t, linearAccel),
      orientation,
      tiltCorrection: orientationFilter.getTiltCorrection(),
    };
    return previous;
  }

  return { convertSample, isTiltSettled: orientationFilter.isTiltSettled };
}
