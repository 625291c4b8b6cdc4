import { DEMO_PLAYER_COUNT } from '@dev/demo/demoPlayers';
import { buildCalibration } from '@dev/fixtures/builders';

/** A calibrated phone with a few months of swings. */
export const REGULAR_PLAYER = {
  demoSwingCount: 600,
  calibration: buildCalibration({ createdAt: new Date().toISOString() }),
};

/** Twelve players with a few months of swings. */
export const SQUAD = { ...REGULAR_PLAYER, demoSwingCount: 60, demoPlayerCount: DEMO_PLAYER_COUNT };
