import type { SpeedUnit } from '../models/settings';
import type { SportId } from '../models/sport';
import { SPORT_PROFILES } from '../motion/sportProfiles';
import { compareSpeeds, convertFromKmh, getLowestKmhDisplayedAs } from '../speedUnits';

/** In the user's unit. A suggested goal is a multiple of it, and no goal is below it. */
const GOAL_INCREMENT = 5;

/** The baseline of a suggestion for a sport without swings. */
const TYPICAL_SPEEDS_KMH: Record<SportId, number> = {
  tennis: 65,
  badminton: 75,
  tableTennis: 35,
  baseball: 65,
  golf: 75,
};

export function hasReachedGoal(speedKmh: number, goalKmh: number): boolean {
  return compareSpeeds(speedKmh, goalKmh) >= 0;
}

/**
 * Returns the goal that is `step` units from `goalKmh`, as a whole and measurable speed in `unit`.
 * Every speed that is displayed as that number reaches it.
 */
export function stepGoal(goalKmh: number, step: number, sportId: SportId, unit: SpeedUnit): number {
  const maxGoal = Math.floor(convertFromKmh(SPORT_PROFILES[sportId].maxPlausibleSpeedKmh, unit));
  const goal = Math.round(convertFromKmh(goalKmh, unit)) + step;
  return getLowestKmhDisplayedAs(Math.min(Math.max(goal, GOAL_INCREMENT), maxGoal), unit);
}

/** Returns the next round speed in `unit` above `recordKmh`. */
export function suggestGoal(
  recordKmh: number | undefined,
  sportId: SportId,
  unit: SpeedUnit,
): number {
  const baselineKmh = recordKmh ?? TYPICAL_SPEEDS_KMH[sportId];
  const remainder = Math.round(convertFromKmh(baselineKmh, unit)) % GOAL_INCREMENT;
  return stepGoal(baselineKmh, GOAL_INCREMENT - remainder, sportId, unit);
}
