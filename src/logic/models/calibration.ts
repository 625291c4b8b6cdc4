import type { SensorSource } from './fields';

interface AxisValues {
  x: number;
  y: number;
  z: number;
}

/** The values that the motion pipeline subtracts from each sample. */
export interface SensorOffsets {
  /** In rad/s. */
  gyroBias: AxisValues;
  /** In m/s². */
  accelBias: AxisValues;
}

export interface Calibration extends SensorOffsets {
  /** ISO 8601, in UTC. */
  createdAt: string;
  source: SensorSource;
}
