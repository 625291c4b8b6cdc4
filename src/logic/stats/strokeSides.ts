import { computeSpeedStats, type SpeedStats } from './speedStats';
import type { SportId } from '../models/sport';
import { STROKE_SIDES, type StrokeSide, type SwingSummary } from '../models/swing';

const RACKET_SPORT_IDS: readonly SportId[] = ['tennis', 'badminton', 'tableTennis'];

export interface StrokeSideStats extends SpeedStats {
  strokeSide: StrokeSide;
}

/** Returns true if a swing of `sportId` can be labelled forehand or backhand. */
export function hasStrokeSides(sportId: SportId): boolean {
  return RACKET_SPORT_IDS.includes(sportId);
}

/** Omits a side without swings. */
export function computeStrokeSideStats(swings: readonly SwingSummary[]): StrokeSideStats[] {
  return STROKE_SIDES.map((strokeSide) => ({
    strokeSide,
    ...computeSpeedStats(swings.filter((swing) => swing.strokeSide === strokeSide)),
  })).filter(({ swingCount }) => swingCount > 0);
}
