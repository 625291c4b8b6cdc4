import { quat } from 'gl-matrix';

import { createArmTrajectory, createGentleMovement } from './armModel';
import type { Motion } from './motion';

const ARM_RADIUS_M = 0.6;
const MEAN_TURN_DURATION_MS = 800;

/** Full vertical circles of a straight arm, far above every sport's trigger. */
export function createWindmill(turnCount: number): Motion {
  const arm = { radiusM: ARM_RADIUS_M, planeOrientation: quat.fromEuler([0, 0, 0, 1], 90, 0, 0) };
  const sweep = { armRad: 2 * Math.PI * turnCount, wristRad: 0, rollRad: 0 };
  const movement = createGentleMovement(sweep, 0, turnCount * MEAN_TURN_DURATION_MS);
  return { ...createArmTrajectory(arm, [movement]), strokePeakTimesMs: [] };
}
