import { least, maxIndex, range } from 'd3-array';
import { vec3 } from 'gl-matrix';
import findLastIndex from 'lodash/findLastIndex';

import type { SwingTempo } from '../../models/swing';
import { createCubicSpline } from '../cubicSpline';
import {
  computeAngularVelocity,
  computeMeanVector,
  sliceFrames,
  type MotionFrame,
  type TimeSpan,
} from '../motionFrames';
import { MS_PER_S, RAD_PER_DEG } from '../physics';
import { createVector } from '../vectors';

/** Covers a slow backswing, a pause at the top and a slow downswing. */
const MAX_TAKEAWAY_TO_PEAK_MS = 3000;
/** Even the fastest downswing fills this time before the peak, so it gives the swing's axis. */
const AXIS_WINDOW_MS = 200;
/** The takeaway is where the backswing reaches this fraction of its highest rate. */
const TAKEAWAY_RATE_FRACTION = 0.1;
/** The arms and the wrists reverse within this time of each other. */
const REVERSAL_MARGIN_MS = 50;
/** Above a gyroscope's bias and a hand's tremor, which would otherwise locate the top in a pause. */
const PAUSE_TOLERANCE_RAD_S = 0.2;
/** The resolution of the top's time: under 1 % of a downswing. */
const SEARCH_STEP_MS = 2;
/** A smaller rotation is a waggle. */
const MIN_BACKSWING_ANGLE_RAD = 45 * RAD_PER_DEG;
/** A quarter of a tour player's downswing. The tempo ratio divides by this duration. */
const MIN_DOWNSWING_MS = 50;

/** Returns the rotation rate about the swing's axis at each frame. A backswing is positive. */
function computeBackwardRates(frames: readonly MotionFrame[], peakMs: number): number[] {
  const downswingFrames = sliceFrames(frames, peakMs - AXIS_WINDOW_MS, peakMs);
  const axis = vec3.normalize(
    createVector(),
    computeMeanVector(downswingFrames, computeAngularVelocity),
  );
  return frames.map((frame) => -vec3.dot(computeAngularVelocity(frame), axis));
}

/** Returns the middle of the pause around the slowest rotation near `reversalMs`. */
function findTopMs(frames: readonly MotionFrame[], reversalMs: number): number {
  // Angular speed has a corner at a reversal, and its square is smooth.
  const getSquaredSpeed = createCubicSpline(
    frames.map((frame) => frame.timeMs),
    frames.map((frame) => frame.angularSpeedRadS ** 2),
  );
  const isWithinFrames = (timeMs: number): boolean =>
    timeMs >= frames[0].timeMs && timeMs <= frames[frames.length - 1].timeMs;
  const timesMs = range(
    reversalMs - REVERSAL_MARGIN_MS,
    reversalMs + REVERSAL_MARGIN_MS,
    SEARCH_STEP_MS,
  );
  const slowestMs = least(timesMs.filter(isWithinFrames), getSquaredSpeed) ?? reversalMs;

  const maxSquaredSpeed = getSquaredSpeed(slowestMs) + PAUSE_TOLERANCE_RAD_S ** 2;
  const isPaused = (timeMs: number): boolean =>
    isWithinFrames(timeMs) && getSquaredSpeed(timeMs) < maxSquaredSpeed;
  let pauseStartMs = slowestMs;
  let pauseEndMs = slowestMs;
  while (isPaused(pauseStartMs - SEARCH_STEP_MS)) pauseStartMs -= SEARCH_STEP_MS;
  while (isPaused(pauseEndMs + SEARCH_STEP_MS)) pauseEndMs += SEARCH_STEP_MS;
  return (pauseStartMs + pauseEndMs) / 2;
}

/**
 * Returns the start of the fastest backward rotation, or null if it precedes the frames. A waggle
 * before that rotation and a bounce at the top are slower.
 */
function findTakeawayMs(frames: readonly MotionFrame[], rates: readonly number[]): number | null {
  const fastestIndex = maxIndex(rates);
  const takeawayRate = rates[fastestIndex] * TAKEAWAY_RATE_FRACTION;
  const index = findLastIndex(rates, (rate) => rate <= takeawayRate, fastestIndex);
  if (index === -1) return null;
  const fraction = (takeawayRate - rates[index]) / (rates[index + 1] - rates[index]);
  return frames[index].timeMs + fraction * (frames[index + 1].timeMs - frames[index].timeMs);
}

function computeAngleRad(frames: readonly MotionFrame[], { startMs, endMs }: TimeSpan): number {
  const meanVelocity = computeMeanVector(
    sliceFrames(frames, startMs, endMs),
    computeAngularVelocity,
  );
  return (vec3.length(meanVelocity) * (endMs - startMs)) / MS_PER_S;
}

/**
 * Returns the span from the takeaway to the top, for the golf swing whose speed peaks at `peakMs`.
 * Returns null if no distinct backswing precedes it.
 */
export function findBackswing(history: readonly MotionFrame[], peakMs: number): TimeSpan | null {
  const frames = sliceFrames(history, peakMs - MAX_TAKEAWAY_TO_PEAK_MS, peakMs);
  const rates = computeBackwardRates(frames, peakMs);
  const reversalIndex = findLastIndex(rates, (rate) => rate > 0);
  if (reversalIndex === -1) return null;
  const startMs = findTakeawayMs(frames, rates.slice(0, reversalIndex + 1));
  if (startMs === null) return null;

  const backswing = { startMs, endMs: findTopMs(frames, frames[reversalIndex].timeMs) };
  if (peakMs - backswing.endMs < MIN_DOWNSWING_MS) return null;
  return computeAngleRad(frames, backswing) >= MIN_BACKSWING_ANGLE_RAD ? backswing : null;
}

/** The downswing lasts from the top to the peak speed, which stands for impact. */
export function computeTempo(backswing: TimeSpan, peakMs: number): SwingTempo {
  return {
    backswingMs: Math.round(backswing.endMs - backswing.startMs),
    downswingMs: Math.round(peakMs - backswing.endMs),
  };
}
