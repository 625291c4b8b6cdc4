import { greatest, max, mean } from 'd3-array';
import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import {
  computeAngularVelocity,
  computeMeanVector,
  sliceFrames,
  type MotionFrame,
  type TimeSpan,
} from '../motionFrames';
import { MS_PER_S } from '../physics';
import { hasFreeFlight } from './freeFlight';

/** The offsets of a window's start and end from a reference time, in ms. */
type TimeWindow = readonly [number, number];

/** From the peak: the fast part of a stroke, which is also as long as one running step. */
const FAST_WINDOW: TimeWindow = [-250, 150];
/** From the peak: equally long windows, of which one holds the pause before a stroke. */
const PAUSE_WINDOWS: readonly TimeWindow[] = [
  [-1000, -600],
  [-800, -400],
  [-600, -200],
];
/** From the peak: the forward stroke, from about where the hand reverses. */
const TRAVEL_WINDOW: TimeWindow = [-400, 200];
/** From the highest sample: longer than a collision, and as long as the shortest push of an arm. */
const PEAK_WIDTH_WINDOW: TimeWindow = [-40, 40];
/** From the start: the backswing, without the forward stroke's own rise to the trigger. */
const BACKSWING_WINDOW: TimeWindow = [-1300, -300];
/** Covers a flight whose catch, landing or bounce is the stroke. */
const FLIGHT_LOOKBACK_MS = 600;

export interface StrokeFeatures {
  /** Mean acceleration before and after the stroke, as a fraction of that in its fast part. */
  backgroundFraction: number;
  /** The angle through which the device turns in the fast part, about any axes. */
  rotationRad: number;
  /** The rotation from the start to the end, in which opposite turns cancel each other. */
  netRotationRad: number;
  /** The device's largest distance from where the forward stroke began. */
  travelM: number;
  /** Mean acceleration around the highest sample, as a fraction of that sample. */
  peakWidthFraction: number;
  /** Highest hand speed, as a fraction of what the acceleration would give in one direction. */
  speedGainFraction: number;
  hasFreeFlight: boolean;
}

function sliceWindow(
  frames: readonly MotionFrame[],
  referenceMs: number,
  [startOffsetMs, endOffsetMs]: TimeWindow,
): MotionFrame[] {
  return sliceFrames(frames, referenceMs + startOffsetMs, referenceMs + endOffsetMs);
}

function computeDurationS(frames: readonly MotionFrame[]): number {
  return frames.length > 0 ? (frames[frames.length - 1].timeMs - frames[0].timeMs) / MS_PER_S : 0;
}

function computeMeanAccelMs2(frames: readonly MotionFrame[]): number {
  return mean(frames, (frame) => frame.accelMs2) ?? 0;
}

function computeBackgroundMs2(
  frames: readonly MotionFrame[],
  peakMs: number,
  endMs: number,
): number {
  const beforeMs2 = Math.min(
    ...PAUSE_WINDOWS.map((window) => computeMeanAccelMs2(sliceWindow(frames, peakMs, window))),
  );
  const afterMs2 = computeMeanAccelMs2(sliceFrames(frames, endMs, Infinity));
  return (beforeMs2 + afterMs2) / 2;
}

function computeRotationRad(frames: readonly MotionFrame[]): number {
  return (mean(frames, (frame) => frame.angularSpeedRadS) ?? 0) * computeDurationS(frames);
}

function computeNetRotation(frames: readonly MotionFrame[]): ReadonlyVec3 {
  const meanAngularVelocity = computeMeanVector(frames, computeAngularVelocity);
  return vec3.scale([0, 0, 0], meanAngularVelocity, computeDurationS(frames));
}

/** Takes the velocity at the first frame as zero. */
function computeTravelM(frames: readonly MotionFrame[]): number {
  const [initialX, initialY, initialZ] = frames[0].rawVelocity;
  let previousMs = frames[0].timeMs;
  let x = 0;
  let y = 0;
  let z = 0;
  let travelM = 0;
  for (const { timeMs, rawVelocity } of frames) {
    const intervalS = (timeMs - previousMs) / MS_PER_S;
    x += (rawVelocity[0] - initialX) * intervalS;
    y += (rawVelocity[1] - initialY) * intervalS;
    z += (rawVelocity[2] - initialZ) * intervalS;
    travelM = Math.max(travelM, Math.sqrt(x * x + y * y + z * z));
    previousMs = timeMs;
  }
  return travelM;
}

function computePeakWidthFraction(frames: readonly MotionFrame[], highest: MotionFrame): number {
  const peakFrames = sliceWindow(frames, highest.timeMs, PEAK_WIDTH_WINDOW);
  return computeMeanAccelMs2(peakFrames) / highest.accelMs2;
}

function computeSpeedGainFraction(frames: readonly MotionFrame[]): number {
  const maxHandSpeedMps =
    max(frames, (frame) => vec3.distance(frame.rawVelocity, frames[0].rawVelocity)) ?? 0;
  return maxHandSpeedMps / (computeMeanAccelMs2(frames) * computeDurationS(frames));
}

/** Returns the net rotation before a stroke, against the stroke's own direction. */
export function computeBackswingRad(
  frames: readonly MotionFrame[],
  { startMs }: TimeSpan,
  peak: MotionFrame,
): number {
  const backswingFrames = sliceWindow(frames, startMs, BACKSWING_WINDOW);
  const fastFrames = sliceWindow(frames, peak.timeMs, FAST_WINDOW);
  const strokeAxis = vec3.normalize([0, 0, 0], computeNetRotation(fastFrames));
  return -vec3.dot(computeNetRotation(backswingFrames), strokeAxis);
}

/** `frames` end where the stroke's end was confirmed. */
export function computeStrokeFeatures(
  frames: readonly MotionFrame[],
  { startMs, endMs }: TimeSpan,
  peak: MotionFrame,
): StrokeFeatures {
  const strokeFrames = sliceFrames(frames, startMs, endMs);
  const fastFrames = sliceWindow(frames, peak.timeMs, FAST_WINDOW);
  const highest = greatest(strokeFrames, (frame) => frame.accelMs2) ?? peak;
  return {
    backgroundFraction:
      computeBackgroundMs2(frames, peak.timeMs, endMs) / computeMeanAccelMs2(fastFrames),
    rotationRad: computeRotationRad(fastFrames),
    netRotationRad: vec3.length(computeNetRotation(strokeFrames)),
    travelM: computeTravelM(sliceWindow(frames, peak.timeMs, TRAVEL_WINDOW)),
    peakWidthFraction: computePeakWidthFraction(frames, highest),
    speedGainFraction: computeSpeedGainFraction(strokeFrames),
    hasFreeFlight: hasFreeFlight(sliceFrames(frames, startMs - FLIGHT_LOOKBACK_MS, Infinity)),
  };
}
