import type { SwingMeasurement } from '@/logic/models/swing';
import { buildSwing } from '@dev/fixtures/builders';

import type { startSwingCapture } from '../swingCapture';

/** Replaces the sensors and the motion pipeline with swings on demand. */
export function createFakeCapture() {
  const startCapture = jest.fn<
    ReturnType<typeof startSwingCapture>,
    Parameters<typeof startSwingCapture>
  >(() => ({
    hasSwungSince: () => false,
    getLatestSampleMs: () => Date.now(),
    stopCapture: () => {},
  }));
  const getOptions = () => startCapture.mock.lastCall![0];

  return {
    startCapture,
    getOptions,
    emitSwing: (measurement: Partial<SwingMeasurement> = {}, startMs = Date.now()) =>
      getOptions().onSwing({ ...buildSwing(measurement), startMs }),
  };
}
