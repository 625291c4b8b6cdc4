import type { SportId } from '../models/sport';

export interface SportProfile {
  id: SportId;
  /** A swing starts when linear acceleration exceeds this value. */
  triggerAccelMs2: number;
  /** A swing ends when linear acceleration stays under this value. */
  endAccelMs2: number;
  minDurationMs: number;
  maxDurationMs: number;
  /** An arm that stops reaches `endAccelMs2` this soon after its peak has decayed. */
  maxTailMs: number;
  /** Distance from the hand to the point of impact. */
  leverM: number;
  /** Fraction of the rotation about the hand that reaches the point of impact, from 0 to 1. */
  wristWeight: number;
  /** A faster reading means that the device moved in the hand. */
  maxPlausibleSpeedKmh: number;
}

export const SPORT_PROFILES: Readonly<Record<SportId, SportProfile>> = {
  tennis: {
    id: 'tennis',
    triggerAccelMs2: 20,
    endAccelMs2: 4,
    minDurationMs: 150,
    maxDurationMs: 1500,
    maxTailMs: 170,
    leverM: 0.9,
    wristWeight: 0.5,
    maxPlausibleSpeedKmh: 300,
  },
  badminton: {
    id: 'badminton',
    triggerAccelMs2: 25,
    endAccelMs2: 5,
    minDurationMs: 80,
    maxDurationMs: 800,
    maxTailMs: 100,
    leverM: 0.65,
    wristWeight: 0.9,
    maxPlausibleSpeedKmh: 300,
  },
  tableTennis: {
    id: 'tableTennis',
    triggerAccelMs2: 15,
    endAccelMs2: 4,
    minDurationMs: 60,
    maxDurationMs: 700,
    maxTailMs: 100,
    leverM: 0.4,
    wristWeight: 0.7,
    maxPlausibleSpeedKmh: 150,
  },
  baseball: {
    id: 'baseball',
    triggerAccelMs2: 22,
    endAccelMs2: 4,
    minDurationMs: 150,
    maxDurationMs: 1500,
    maxTailMs: 170,
    leverM: 1.0,
    wristWeight: 0.5,
    maxPlausibleSpeedKmh: 300,
  },
  golf: {
    id: 'golf',
    triggerAccelMs2: 18,
    endAccelMs2: 3,
    minDurationMs: 300,
    maxDurationMs: 2500,
    maxTailMs: 220,
    leverM: 1.1,
    wristWeight: 0.6,
    maxPlausibleSpeedKmh: 300,
  },
};
