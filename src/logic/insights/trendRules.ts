// The rules on the order of a session's regular swings.
import { max } from 'd3-array';

import type { Insight } from './insight';
import { MIN_FADE_Z_SCORE, MIN_Z_SCORE, type NoiseEstimate } from './significance';
import {
  getDeficitRatio,
  measureDecline,
  MIN_DEFICIT_RATIO,
  MIN_SWING_COUNT,
  observeByStroke,
} from './speedNoise';
import { hasUnknownStrokes, isLikelyStrokeChange } from './strokeChange';
import type { SwingSummary } from '../models/swing';

export const OPENING_SWING_COUNT = 3;

/** The opening is compared with the swings that follow it, so that a later fade cannot hide it. */
const SLOW_START_WINDOW_SWING_COUNT = 12;

export function findSlowStart(
  swings: readonly SwingSummary[],
  usualNoise: NoiseEstimate | null,
): Insight | null {
  if (swings.length < MIN_SWING_COUNT) return null;
  const observations = observeByStroke(
    swings.slice(0, SLOW_START_WINDOW_SWING_COUNT),
    (swingIndex) => (swingIndex < OPENING_SWING_COUNT ? 1 : 0),
  );
  const decline = measureDecline(observations, usualNoise);
  if (!decline || decline.zScore < MIN_Z_SCORE) return null;

  const deficitRatio = getDeficitRatio(decline.slope);
  if (deficitRatio < MIN_DEFICIT_RATIO) return null;
  return { kind: 'slowStart', deficitRatio, swingCount: OPENING_SWING_COUNT };
}

export function findFade(
  swings: readonly SwingSummary[],
  usualNoise: NoiseEstimate | null,
): Insight | null {
  if (swings.length < MIN_SWING_COUNT) return null;
  const observations = observeByStroke(swings, (swingIndex) => swingIndex);
  const decline = measureDecline(observations, usualNoise);
  if (!decline || decline.zScore < MIN_FADE_Z_SCORE || isLikelyStrokeChange(swings)) return null;

  // The slope is not extrapolated beyond the first and the last swing of one stroke.
  const indexSpan = max(observations, (stroke) => stroke[stroke.length - 1].x - stroke[0].x) ?? 0;
  const dropRatio = getDeficitRatio(decline.slope * indexSpan);
  if (dropRatio < MIN_DEFICIT_RATIO) return null;
  return {
    kind: 'fade',
    dropRatio,
    swingCount: indexSpan + 1,
    hasUnknownStrokes: hasUnknownStrokes(swings),
  };
}
