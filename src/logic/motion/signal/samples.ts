import type { SensorOffsets } from '../../models/calibration';
import type { MotionSample } from '../types';

export const ACCEL_AXES = ['ax', 'ay', 'az'] as const;
export const GYRO_AXES = ['gx', 'gy', 'gz'] as const;
export type SensorAxis = Exclude<keyof MotionSample, 't'>;
export const NO_AXES: readonly SensorAxis[] = [];

/** Far beyond any sensor's range, in m/s² and in rad/s. Unbounded values could overflow. */
const MAX_READING = 100_000;
const NO_BIAS: SensorOffsets['gyroBias'] = { x: 0, y: 0, z: 0 };

export function isGyroAxis(axis: SensorAxis): boolean {
  return axis === 'gx' || axis === 'gy' || axis === 'gz';
}

export function computeAngularSpeedRadS(sample: MotionSample, gyroBias = NO_BIAS): number {
  const x = sample.gx - gyroBias.x;
  const y = sample.gy - gyroBias.y;
  const z = sample.gz - gyroBias.z;
  return Math.sqrt(x * x + y * y + z * z);
}

export function isValidSample({ t, ax, ay, az, gx, gy, gz }: MotionSample): boolean {
  const squareSum = ax * ax + ay * ay + az * az + gx * gx + gy * gy + gz * gz;
  return Number.isFinite(t) && squareSum < MAX_READING * MAX_READING;
}

export function subtractOffsets(
  sample: MotionSample,
  { accelBias, gyroBias }: SensorOffsets,
): MotionSample {
  return {
    t: sample.t,
    ax: sample.ax - accelBias.x,
    ay: sample.ay - accelBias.y,
    az: sample.az - accelBias.z,
    gx: sample.gx - gyroBias.x,
    gy: sample.gy - gyroBias.y,
    gz: sample.gz - gyroBias.z,
  };
}
