import { computeGroupStats, selectRegularSwings, type GroupStats } from './speedStats';
import type { SportId } from '../models/sport';
import { STROKE_SIDES, type StrokeSide, type SwingSummary } from '../models/swing';

const RACKET_SPORT_IDS: readonly SportId[] = ['tennis', 'badminton', 'tableTennis'];

export interface StrokeSideStats extends GroupStats {
  strokeSide: StrokeSide;
}

/** Returns true if a swing of `sportId` can be labelled forehand or backhand. */
export function hasStrokeSides(sportId: SportId): boolean {
  return RACKET_SPORT_IDS.includes(sportId);
}

/** Covers the regular swings, and omits a side without any. */
export function computeStrokeSideStats(swings: readonly SwingSummary[]): StrokeSideStats[] {
  const regularSwings = selectRegularSwings(swings);
  return STROKE_SIDES.map((strokeSide) => ({
    strokeSide,
    ...computeGroupStats(regularSwings.filter((swing) => swing.strokeSide === strokeSide)),
  })).filter(({ swingCount }) => swingCount > 0);
}
