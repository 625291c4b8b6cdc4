import type { SportId } from '@/logic/models/sport';

import type { JointAngles } from './armModel';

/** How a recreational player swings a phone. */
interface SportTechnique {
  minSpeedKmh: number;
  maxSpeedKmh: number;
  /** Distance from the pivot, which is the shoulder or the elbow, to the hand. */
  armRadiusM: number;
  /** Angle of the arm below the horizontal at impact. */
  armDeclinationDeg: number;
  /** Angle at which the hand rises through impact. */
  pathInclinationDeg: number;
  /** How far above the plane of the stroke the hand is taken back. */
  loopHeightM: number;
  /** How much wider the backswing's arc is than the stroke's. Defaults to 0. */
  backswingExtensionM?: number;
  /** Joint travel from the end of the backswing to the end of the follow-through. */
  sweep: JointAngles;
  /** Time from one stroke of a rally to the next. */
  strokeIntervalMs: number;
}

export const SPORT_TECHNIQUES: Readonly<Record<SportId, SportTechnique>> = {
  tennis: {
    minSpeedKmh: 60,
    maxSpeedKmh: 110,
    armRadiusM: 0.7,
    armDeclinationDeg: 20,
    pathInclinationDeg: 15,
    loopHeightM: 0.2,
    sweep: { armRad: 2.8, wristRad: 1.7, rollRad: 1 },
    strokeIntervalMs: 1300,
  },
  badminton: {
    minSpeedKmh: 70,
    maxSpeedKmh: 130,
    armRadiusM: 0.5,
    armDeclinationDeg: 0,
    pathInclinationDeg: 5,
    loopHeightM: 0.15,
    sweep: { armRad: 2.2, wristRad: 1.4, rollRad: 1.2 },
    strokeIntervalMs: 1100,
  },
  tableTennis: {
    minSpeedKmh: 30,
    maxSpeedKmh: 55,
    armRadiusM: 0.4,
    armDeclinationDeg: 15,
    pathInclinationDeg: 30,
    loopHeightM: 0.06,
    sweep: { armRad: 2, wristRad: 0.6, rollRad: 0.5 },
    strokeIntervalMs: 900,
  },
  baseball: {
    minSpeedKmh: 70,
    maxSpeedKmh: 115,
    armRadiusM: 0.55,
    armDeclinationDeg: 25,
    pathInclinationDeg: 8,
    loopHeightM: 0.15,
    sweep: { armRad: 2.9, wristRad: 1.7, rollRad: 0.8 },
    strokeIntervalMs: 1400,
  },
  golf: {
    minSpeedKmh: 85,
    maxSpeedKmh: 135,
    armRadiusM: 0.7,
    armDeclinationDeg: 55,
    pathInclinationDeg: 0,
    loopHeightM: 0.1,
    backswingExtensionM: 0.13,
    sweep: { armRad: 3.8, wristRad: 2, rollRad: 1.3 },
    strokeIntervalMs: 2000,
  },
};
