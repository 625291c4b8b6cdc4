import { quat, vec3 } from 'gl-matrix';

import { MS_PER_S } from './physics';
import type { MotionSample } from './types';

const GYRO_WEIGHT = 0.98;
const GYRO_WEIGHT_INTERVAL_MS = 10;
const GRAVITY_TIME_CONSTANT_S = 2;

export interface OrientationFilter {
  /** Returns the rotation from the device frame to the world frame, whose z axis points up. */
  updateOrientation: (sample: MotionSample) => quat;
}

export function createOrientationFilter(): OrientationFilter {
  const gyroOrientation: quat = [0, 0, 0, 1];
  const tiltCorrection: quat = [0, 0, 0, 1];
  const step: quat = [0, 0, 0, 1];
  const gravity: vec3 = [0, 0, 0];
  const gravityRate: vec3 = [0, 0, 0];
  const vector: vec3 = [0, 0, 0];
  let previous: MotionSample | null = null;

  function updateOrientation(sample: MotionSample): quat {
    const last = previous ?? sample;
    const intervalS = (sample.t - last.t) / MS_PER_S;
    vec3.set(vector, sample.gx + last.gx, sample.gy + last.gy, sample.gz + last.gz);
    const angleRad = (vec3.length(vector) / 2) * intervalS;
    quat.setAxisAngle(step, vec3.normalize(vector, vector), angleRad);
    quat.multiply(gyroOrientation, gyroOrientation, step);

    vec3.transformQuat(vector, [sample.ax, sample.ay, sample.az], gyroOrientation);
    if (!previous) vec3.copy(gravity, vector);
    const gain = Math.min(intervalS, 0.2) / GRAVITY_TIME_CONSTANT_S;
    for (let axis = 0; axis < 3; axis += 1) {
      gravityRate[axis] += 2 * gain * (vector[axis] - gravity[axis] - gravityRate[axis]);
      gravity[axis] += gain * gravityRate[axis];
    }

    vec3.normalize(vector, vec3.transformQuat(vector, gravity, tiltCorrection));
    quat.rotationTo(step, vector, [0, 0, 1]);
    const weight = previous
      ? 1 - GYRO_WEIGHT ** ((sample.t - last.t) / GYRO_WEIGHT_INTERVAL_MS)
      : 1;
    quat.slerp(step, [0, 0, 0, 1], step, weight);
    quat.normalize(tiltCorrection, quat.multiply(tiltCorrection, step, tiltCorrection));
    previous = sample;
    return quat.multiply([0, 0, 0, 1], tiltCorrection, gyroOrientation);
  }

  return { updateOrientation };
}
