import type { RadarMatch } from '../models/player';
import type { SpeedUnit } from '../models/settings';
import { isRegularSwing, type SwingSummary } from '../models/swing';
import { convertFromKmh, convertToKmh } from '../speedUnits';
import { getTrailingDays, selectSwingsInRange } from '../stats/periods';

export const MIN_BASELINE_SWING_COUNT = 5;
const MAX_BASELINE_SWING_COUNT = 10;
const BASELINE_DAY_COUNT = 30;

/** The largest ratio measured against motion capture is 1.34, for a tour player's driver. */
const MAX_SPEED_RATIO = 2;

export interface RadarRejection {
  reason: 'tooLow' | 'tooHigh';
  /** The nearest speed that is accepted. */
  limitKmh: number;
}

/**
 * Returns the recent regular swings that a radar speed is related to. `swings` must be those of
 * one player and sport, in ascending `startedAtMs`.
 */
export function selectBaselineSwings(
  swings: readonly SwingSummary[],
  todayIndex: number,
): SwingSummary[] {
  const days = getTrailingDays(todayIndex, BASELINE_DAY_COUNT);
  return selectSwingsInRange(swings, days).filter(isRegularSwing).slice(-MAX_BASELINE_SWING_COUNT);
}

/** Returns null for a plausible match. The limits are whole numbers in `unit`, as they are shown. */
export function validateRadarMatch(
  { radarKmh, measuredKmh }: RadarMatch,
  unit: SpeedUnit,
): RadarRejection | null {
  const measuredSpeed = convertFromKmh(measuredKmh, unit);
  const minKmh = convertToKmh(Math.ceil(measuredSpeed / MAX_SPEED_RATIO), unit);
  const maxKmh = convertToKmh(Math.floor(measuredSpeed * MAX_SPEED_RATIO), unit);
  if (radarKmh < minKmh) return { reason: 'tooLow', limitKmh: minKmh };
  return radarKmh > maxKmh ? { reason: 'tooHigh', limitKmh: maxKmh } : null;
}

export function estimateRadarKmh(speedKmh: number, { radarKmh, measuredKmh }: RadarMatch): number {
  return (speedKmh * radarKmh) / measuredKmh;
}
