import compact from 'lodash/compact';

import { findSideGap, findStrokeGap } from './gapRules';
import type { Insight } from './insight';
import { estimateUsualNoise } from './speedNoise';
import { findSpeedSource, type SpeedSplit } from './speedSourceRule';
import { findFade, findSlowStart, OPENING_SWING_COUNT } from './trendRules';
import { findConsistencyChange, findTempoChange } from './usualRules';
import type { SwingSummary } from '../models/swing';
import { selectRegularSwings } from '../stats/speedStats';
import { startTimeBisector } from '../stats/startTimeBisector';

const MAX_INSIGHT_COUNT = 2;

/** The latest swings before a session define what is usual, so that it follows the player. */
const USUAL_SWING_COUNT = 200;

export interface InsightInput {
  /** One session. Never empty, and in ascending `startedAtMs`. */
  sessionSwings: readonly SwingSummary[];
  /** The player's swings of the same sport, in ascending `startedAtMs`. */
  sportSwings: readonly SwingSummary[];
  /** Of the swings that `sampleSpeedSourceSwings` returns. */
  speedSplits: readonly SpeedSplit[];
}

/** A restored swing can have a speed of 0, which has no logarithm. */
function hasSpeed({ maxSpeedKmh }: SwingSummary): boolean {
  return maxSpeedKmh > 0;
}

/** Returns at most two insights, the most actionable first. */
export function findInsights({ sessionSwings, sportSwings, speedSplits }: InsightInput): Insight[] {
  const earlierCount = startTimeBisector.left(sportSwings, sessionSwings[0].startedAtMs);
  const earlierSwings = selectRegularSwings(
    sportSwings.slice(Math.max(earlierCount - USUAL_SWING_COUNT, 0), earlierCount).filter(hasSpeed),
  );
  const usualNoise = estimateUsualNoise(earlierSwings);
  const swings = sessionSwings.filter(hasSpeed);
  const regularSwings = selectRegularSwings(swings);

  const slowStart = findSlowStart(regularSwings, usualNoise);
  const fade = findFade(regularSwings.slice(slowStart ? OPENING_SWING_COUNT : 0), usualNoise);
  return compact([
    fade,
    slowStart,
    findTempoChange(regularSwings, earlierSwings),
    // A trend widens the spread, which would state the same difference twice.
    !fade && !slowStart && findConsistencyChange(regularSwings, usualNoise),
    findSideGap(swings, usualNoise) ?? findStrokeGap(regularSwings, usualNoise),
    // Last, so that it displaces no insight when its swings have been read.
    findSpeedSource(speedSplits),
  ]).slice(0, MAX_INSIGHT_COUNT);
}
