import { z } from 'zod';

import { sensorSourceSchema, timestampSchema } from './fields';

const axisValuesSchema = z.object({ x: z.number(), y: z.number(), z: z.number() });

export const calibrationSchema = z.object({
  /** In rad/s. */
  gyroBias: axisValuesSchema,
  /** In m/s². */
  accelBias: axisValuesSchema,
  createdAt: timestampSchema,
  source: sensorSourceSchema,
});
export type Calibration = z.infer<typeof calibrationSchema>;

/** The values that the motion pipeline subtracts from each sample. */
export type SensorOffsets = Pick<Calibration, 'gyroBias' | 'accelBias'>;
