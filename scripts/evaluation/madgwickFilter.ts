import AHRS from 'ahrs';

import type { OrientationFilter } from '@/logic/motion/signal/orientationFilter';

/** The library's default of 0.4 follows the centripetal acceleration of fast motion. */
const MADGWICK_BETA = 0.02;

export type OrientationEstimator = Pick<OrientationFilter, 'updateOrientation'>;

/** The baseline that the app's orientation filter is compared with. */
export function createMadgwickFilter(sampleIntervalMs: number): OrientationEstimator {
  const filter = new AHRS({
    algorithm: 'Madgwick',
    beta: MADGWICK_BETA,
    sampleInterval: sampleIntervalMs,
  });
  return {
    updateOrientation({ ax, ay, az, gx, gy, gz }) {
      filter.update(gx, gy, gz, ax, ay, az);
      const { x, y, z, w } = filter.getQuaternion();
      return [x, y, z, w];
    },
  };
}
