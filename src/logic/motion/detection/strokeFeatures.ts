import { greatest, max, mean } from 'd3-array';
import { vec3 } from 'gl-matrix';

import {
  findFrameIndex,
  integrateFrames,
  sliceFrames,
  type MotionFrame,
  type TimeSpan,
} from '../motionFrames';
import { GRAVITY_MS2, MS_PER_S } from '../physics';

/** Longer than one running step, so that the background of a step contains the previous one. */
const BACKGROUND_WINDOW_MS = 500;
/** The fast part of a stroke lasts about this long. */
const SWEEP_WINDOW_MS = 400;
/** Longer than a collision, and about as long as the shortest push of an arm. */
const PEAK_WINDOW_MS = 80;
/** A falling device measures less than this, even while it tumbles. */
const MAX_FREE_FALL_READING_MS2 = 3;
/** A fall from 20 cm takes this long. */
const FREE_FALL_WINDOW_MS = 200;
/** Holds three steps of a brisk walk. */
const BOUNCE_WINDOW_MS = 1800;
/** In each step that can reach a trigger, vertical acceleration passes this value both ways. */
const BOUNCE_ACCEL_MS2 = 5;

export interface StrokeFeatures {
  /** Mean acceleration before and after the stroke, as a fraction of its peak. */
  backgroundFraction: number;
  /** The largest net rotation within `SWEEP_WINDOW_MS`. */
  sweepRad: number;
  /** Mean acceleration over `PEAK_WINDOW_MS`, as a fraction of the highest acceleration. */
  peakWidthFraction: number;
  /** Highest hand speed, as a fraction of what the acceleration would give in one direction. */
  speedGainFraction: number;
  /** Cycles of vertical acceleration within the last `BOUNCE_WINDOW_MS`. */
  bounceCount: number;
  isAfterFreeFall: boolean;
}

function computeMeanAccelMs2(frames: readonly MotionFrame[]): number {
  return mean(frames, (frame) => frame.accelMs2) ?? 0;
}

function computeBackgroundMs2(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
  endAccelMs2: number,
): number {
  // The stroke's own rise, from a trough or from rest to the trigger, is not background.
  let index = findFrameIndex(frames, startMs);
  while (
    index > 0 &&
    frames[index].smoothedAccelMs2 > Math.max(frames[index - 1].smoothedAccelMs2, endAccelMs2)
  ) {
    index--;
  }
  const riseStartMs = frames[index].timeMs;

  const before = sliceFrames(frames, riseStartMs - BACKGROUND_WINDOW_MS, riseStartMs);
  const after = sliceFrames(frames, endMs, endMs + BACKGROUND_WINDOW_MS);
  return (computeMeanAccelMs2(before) + computeMeanAccelMs2(after)) / 2;
}

function computeSweepRad(frames: readonly MotionFrame[]): number {
  const rotations = integrateFrames(frames, 'angularVelocity');
  let sweepRad = 0;
  let startIndex = 0;
  frames.forEach((frame, index) => {
    while (frame.timeMs - frames[startIndex].timeMs > SWEEP_WINDOW_MS) startIndex++;
    sweepRad = Math.max(sweepRad, vec3.distance(rotations[startIndex], rotations[index]));
  });
  return sweepRad;
}

function computePeakWidthFraction(frames: readonly MotionFrame[], highest: MotionFrame): number {
  const marginMs = PEAK_WINDOW_MS / 2;
  const peakFrames = sliceFrames(frames, highest.timeMs - marginMs, highest.timeMs + marginMs);
  return computeMeanAccelMs2(peakFrames) / highest.accelMs2;
}

function computeSpeedGainFraction(
  strokeFrames: readonly MotionFrame[],
  durationMs: number,
): number {
  const maxHandSpeed =
    max(integrateFrames(strokeFrames, 'linearAccel'), (velocity) => vec3.length(velocity)) ?? 0;
  return maxHandSpeed / ((computeMeanAccelMs2(strokeFrames) * durationMs) / MS_PER_S);
}

function countBounces(frames: readonly MotionFrame[]): number {
  const latestMs = frames[frames.length - 1].timeMs;
  let bounceCount = 0;
  let isDescending = false;
  for (const { linearAccel } of sliceFrames(frames, latestMs - BOUNCE_WINDOW_MS, latestMs)) {
    const upwardMs2 = linearAccel[2];
    if (Math.abs(upwardMs2) < BOUNCE_ACCEL_MS2) continue;
    if (isDescending && upwardMs2 > 0) bounceCount++;
    isDescending = upwardMs2 < 0;
  }
  return bounceCount;
}

function isFreeFall(frames: readonly MotionFrame[]): boolean {
  const fallingFrames = frames.filter(
    (frame) => vec3.distance(frame.linearAccel, [0, 0, -GRAVITY_MS2]) < MAX_FREE_FALL_READING_MS2,
  );
  // The last frame can already contain the onset of the impact.
  return frames.length > 1 && fallingFrames.length >= frames.length - 1;
}

export function computeStrokeFeatures(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
  peak: MotionFrame,
  endAccelMs2: number,
): StrokeFeatures {
  const backgroundMs2 = computeBackgroundMs2(frames, { startMs, endMs }, endAccelMs2);
  const strokeFrames = sliceFrames(frames, startMs, endMs);
  const highest = greatest(strokeFrames, (frame) => frame.accelMs2) ?? peak;
  return {
    backgroundFraction: backgroundMs2 / peak.smoothedAccelMs2,
    sweepRad: computeSweepRad(
      sliceFrames(frames, peak.timeMs - SWEEP_WINDOW_MS, peak.timeMs + SWEEP_WINDOW_MS),
    ),
    peakWidthFraction: computePeakWidthFraction(frames, highest),
    speedGainFraction: computeSpeedGainFraction(strokeFrames, endMs - startMs),
    bounceCount: countBounces(frames),
    isAfterFreeFall: isFreeFall(sliceFrames(frames, startMs - FREE_FALL_WINDOW_MS, startMs)),
  };
}
