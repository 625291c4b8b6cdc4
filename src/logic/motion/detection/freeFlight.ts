import { extent } from 'd3-array';
import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import { sliceFrames, type MotionFrame } from '../motionFrames';
import { GRAVITY_MS2 } from '../physics';

const FREE_FALL_ACCEL_MS2: ReadonlyVec3 = [0, 0, -GRAVITY_MS2];
/** Sensor bias and air drag stay under this reading. */
const MAX_WEIGHTLESS_READING_MS2 = 2;
/** The accelerometer is within half a phone's length of the centre of mass. */
const MAX_SENSOR_OFFSET_M = 0.08;
/** Without a torque, even a tumbling phone keeps about this fraction of its angular speed. */
const MIN_ANGULAR_SPEED_FRACTION = 0.8;
const GYRO_TOLERANCE_RAD_S = 0.3;
/** A fall from 14 cm takes this long. A swinging hand resembles flight for up to 140 ms. */
const MIN_FLIGHT_MS = 170;

/** True if the accelerometer reads no more than the device's spin about its own centre explains. */
export function isUnsupported({ linearAccel, angularSpeedRadS }: MotionFrame): boolean {
  const maxSpinAccelMs2 = angularSpeedRadS ** 2 * MAX_SENSOR_OFFSET_M;
  const readingMs2 = vec3.distance(linearAccel, FREE_FALL_ACCEL_MS2);
  return readingMs2 < MAX_WEIGHTLESS_READING_MS2 + maxSpinAccelMs2;
}

function hasConstantSpin(frames: readonly MotionFrame[]): boolean {
  const [minRadS = 0, maxRadS = 0] = extent(frames, (frame) => frame.angularSpeedRadS);
  return minRadS + GYRO_TOLERANCE_RAD_S >= maxRadS * MIN_ANGULAR_SPEED_FRACTION;
}

/** True if neither a force nor a torque acts on the device for `MIN_FLIGHT_MS` of `frames`. */
export function hasFreeFlight(frames: readonly MotionFrame[]): boolean {
  let releaseMs: number | null = null;
  for (const frame of frames) {
    releaseMs = isUnsupported(frame) ? (releaseMs ?? frame.timeMs) : null;
    const windowStartMs = frame.timeMs - MIN_FLIGHT_MS;
    if (releaseMs === null || releaseMs > windowStartMs) continue;
    if (hasConstantSpin(sliceFrames(frames, windowStartMs, frame.timeMs))) return true;
  }
  return false;
}
