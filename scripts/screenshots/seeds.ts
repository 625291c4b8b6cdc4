import { buildCalibration } from '@dev/fixtures/builders';

/** A calibrated phone with a few months of swings. */
export const REGULAR_PLAYER = {
  demoSwingCount: 600,
  calibration: buildCalibration({ createdAt: new Date().toISOString() }),
};
