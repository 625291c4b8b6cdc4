import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { MotionFrame } from '../motionFrames';
import type { MotionSample } from '../types';
import { advanceIntegral } from '../vectors';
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
    const intervalMs = timeMs - previous.timeMs;
    return advanceIntegral(previous.rawVelocity, previous.linearAccel, linearAccel, intervalMs);
  }

  function convertSample(sample: MotionSample, clippedAxes: readonly SensorAxis[]): MotionFrame {
    const orientation = orientationFilter.updateOrientation(sample, clippedAxes);
    const linearAccel = orientationFilter.getLinearAccel();
    const accelMs2 = vec3.length(linearAccel);

    previous = {
      timeMs: sample.t,
      sample,
      linearAccel,
      accelMs2,
      smoothedAccelMs2: smoothAccel(sample.t, accelMs2),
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
