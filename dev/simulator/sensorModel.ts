import { range } from 'd3-array';
import { quat, vec3, type ReadonlyQuat, type ReadonlyVec3 } from 'gl-matrix';

import type { SensorOffsets } from '@/logic/models/calibration';
import { GRAVITY_MS2, MS_PER_S } from '@/logic/motion/physics';
import type { MotionSample } from '@/logic/motion/types';
import { rotateByInverse } from '@/logic/motion/vectors';

import { computeKinematics } from './kinematics';
import { REST_POSE, type Trajectory } from './motion';
import { createRandom, type Random } from './random';

export interface SensorModel extends SensorOffsets {
  sampleRateHz: number;
  /** The maximum displacement of a sample time, as a fraction of the interval. Under 0.5. */
  jitterFraction: number;
  /** Standard deviation on each axis. */
  accelNoiseMs2: number;
  gyroNoiseRadS: number;
  /** Each axis clips at plus or minus this value. */
  accelRangeMs2: number;
  gyroRangeRadS: number;
  /** Rotates the device frame into the hand frame. */
  gripOrientation: ReadonlyQuat;
  /** Seeds the jitter and the noise. */
  seed: number;
}

/** Has no errors, and lies flat and face up in `REST_POSE`. */
const IDEAL_SENSOR: SensorModel = {
  sampleRateHz: 100,
  jitterFraction: 0,
  accelNoiseMs2: 0,
  gyroNoiseRadS: 0,
  accelBias: { x: 0, y: 0, z: 0 },
  gyroBias: { x: 0, y: 0, z: 0 },
  accelRangeMs2: Infinity,
  gyroRangeRadS: Infinity,
  gripOrientation: REST_POSE.orientation,
  seed: 0,
};

interface SensorErrors {
  bias: SensorOffsets['accelBias'];
  noise: number;
  limit: number;
}

function applyErrors(exact: ReadonlyVec3, errors: SensorErrors, random: Random): number[] {
  const { bias, noise, limit } = errors;
  return [bias.x, bias.y, bias.z].map((axisBias, axisIndex) => {
    const value = exact[axisIndex] + axisBias + random.drawNormal(noise);
    return Math.min(limit, Math.max(-limit, value));
  });
}

function readSample(
  trajectory: Trajectory,
  timeMs: number,
  sensor: SensorModel,
  random: Random,
): MotionSample {
  const { orientation, acceleration, angularVelocity } = computeKinematics(trajectory, timeMs);
  const worldSpecificForce = vec3.add([0, 0, 0], acceleration, [0, 0, GRAVITY_MS2]);
  const handSpecificForce = rotateByInverse(worldSpecificForce, orientation);

  const [ax, ay, az] = applyErrors(
    rotateByInverse(handSpecificForce, sensor.gripOrientation),
    { bias: sensor.accelBias, noise: sensor.accelNoiseMs2, limit: sensor.accelRangeMs2 },
    random,
  );
  const [gx, gy, gz] = applyErrors(
    rotateByInverse(angularVelocity, sensor.gripOrientation),
    { bias: sensor.gyroBias, noise: sensor.gyroNoiseRadS, limit: sensor.gyroRangeRadS },
    random,
  );
  return { t: timeMs, ax, ay, az, gx, gy, gz };
}

/** Samples `trajectory` from time 0 with an ideal 100 Hz sensor, modified by `overrides`. */
export function recordMotion(
  trajectory: Trajectory,
  overrides: Partial<SensorModel> = {},
): MotionSample[] {
  const sensor = { ...IDEAL_SENSOR, ...overrides };
  const random = createRandom(sensor.seed);
  const intervalMs = MS_PER_S / sensor.sampleRateHz;

  return range(Math.ceil(trajectory.durationMs / intervalMs) + 1).map((index) => {
    const jitter = random.drawUniform(-sensor.jitterFraction, sensor.jitterFraction);
    return readSample(trajectory, (index + jitter) * intervalMs, sensor, random);
  });
}

/** Returns a rotation that is uniformly distributed over the values of `seed`. */
export function createGripOrientation(seed: number): ReadonlyQuat {
  const { drawNormal } = createRandom(seed);
  return quat.normalize([0, 0, 0, 1], [drawNormal(1), drawNormal(1), drawNormal(1), drawNormal(1)]);
}
