import { median, pairs } from 'd3-array';
import { quat, vec3 } from 'gl-matrix';
import chunk from 'lodash/chunk';

import { MS_PER_S } from '@/logic/motion/physics';
import type { MotionSample } from '@/logic/motion/types';

/** Longer than a stroke or a toss, and too short for a gyroscope's bias to matter. */
const MIN_WINDOW_MS = 3000;

function computeMeanAccelMs2(samples: readonly MotionSample[]): number {
  const orientation = quat.create();
  const accelSum = vec3.fromValues(samples[0].ax, samples[0].ay, samples[0].az);
  for (const [previous, { t, ax, ay, az, gx, gy, gz }] of pairs(samples)) {
    const axis: vec3 = [previous.gx + gx, previous.gy + gy, previous.gz + gz];
    const angleRad = ((vec3.length(axis) / 2) * (t - previous.t)) / MS_PER_S;
    const step = quat.setAxisAngle(quat.create(), vec3.normalize(axis, axis), angleRad);
    quat.multiply(orientation, orientation, step);
    vec3.add(accelSum, accelSum, vec3.transformQuat(vec3.create(), [ax, ay, az], orientation));
  }
  return vec3.length(accelSum) / samples.length;
}

/**
 * Returns the magnitude of gravity in the unit of the accelerometer columns. In a frame that does
 * not rotate, the acceleration of a hand averages to zero and gravity remains. The orientation
 * filter cannot supply that frame, because it assumes the unit.
 */
export function measureGravity(samples: readonly MotionSample[]): number {
  const durationMs = samples[samples.length - 1].t - samples[0].t;
  const windowCount = Math.max(Math.floor(durationMs / MIN_WINDOW_MS), 1);
  const windows = chunk(samples, Math.ceil(samples.length / windowCount));
  return median(windows, computeMeanAccelMs2) ?? NaN;
}
