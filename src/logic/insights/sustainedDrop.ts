import mean from 'lodash/mean';

import { isLikelyStrokeChange } from './strokeChange';
import { isRegularSwing, type SwingSummary } from '../models/swing';

const MIN_DROP_RATIO = 0.1;
const RECENT_SWING_COUNT = 4;
const MIN_BASELINE_SWING_COUNT = 5;

/** A gradual fade lowers the mean of a long session, so its first swings are a baseline too. */
const EARLY_SWING_COUNT = 10;

/**
 * Returns true if the latest regular swings of the current stroke average 10 % under the earlier
 * ones. Each must be at least half as far under, so that one mishit is not a sustained drop.
 */
export function hasSustainedDrop(sessionSwings: readonly SwingSummary[]): boolean {
  const latestSwing = sessionSwings.at(-1);
  if (!latestSwing || !isRegularSwing(latestSwing)) return false;
  const swings = sessionSwings.filter(
    (swing) => isRegularSwing(swing) && swing.strokeSide === latestSwing.strokeSide,
  );
  if (swings.length < MIN_BASELINE_SWING_COUNT + RECENT_SWING_COUNT) return false;

  const speedsKmh = swings.map(({ maxSpeedKmh }) => maxSpeedKmh);
  const earlierKmh = speedsKmh.slice(0, -RECENT_SWING_COUNT);
  const baselineKmh = Math.max(mean(earlierKmh), mean(earlierKmh.slice(0, EARLY_SWING_COUNT)));
  const dropsKmh = speedsKmh.slice(-RECENT_SWING_COUNT).map((speedKmh) => baselineKmh - speedKmh);
  const minDropKmh = MIN_DROP_RATIO * baselineKmh;
  return (
    mean(dropsKmh) >= minDropKmh &&
    dropsKmh.every((dropKmh) => dropKmh >= minDropKmh / 2) &&
    !isLikelyStrokeChange(swings)
  );
}
