import { findFrameIndex, sliceFrames, type MotionFrame, type TimeSpan } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import {
  computeDecayLevelMs2,
  findDecayedFrame,
  isMidStroke,
  isNearPeak,
  type Stroke,
} from './stroke';
import type { EndedStroke } from './strokeSegmenter';

/** A local minimum is noise unless the acceleration before it is higher by this fraction. */
const MIN_TROUGH_DEPTH_FRACTION = 0.1;
/** A stroke's acceleration grows by more than 20 % in 100 ms. A slower rise is the backswing. */
const MIN_RISE_FRACTION_PER_MS = 0.002;

/** Returns when acceleration crosses `levelMs2` just before frame `index`, or else its time. */
function findCrossingMs(frames: readonly MotionFrame[], index: number, levelMs2: number): number {
  const before = frames[Math.max(index - 1, 0)];
  const after = frames[index];
  const fraction = (levelMs2 - before.accelMs2) / (after.accelMs2 - before.accelMs2);
  const isCrossing = fraction >= 0 && fraction <= 1;
  return isCrossing ? before.timeMs + fraction * (after.timeMs - before.timeMs) : after.timeMs;
}

/** Returns the frame from which the stroke rises out of a backswing, or else its first frame. */
function findPrecedingTrough(frames: readonly MotionFrame[], stroke: Stroke): MotionFrame {
  const rise = sliceFrames(frames, stroke.first.timeMs, stroke.peak.timeMs);
  const nearPeakIndex = rise.findIndex((frame) => isNearPeak(frame, stroke.peak));
  let trough = rise[nearPeakIndex];
  for (const frame of rise.slice(0, nearPeakIndex).reverse()) {
    const relativeHeight = frame.smoothedAccelMs2 / trough.smoothedAccelMs2 - 1;
    const isRise = -relativeHeight > MIN_RISE_FRACTION_PER_MS * (trough.timeMs - frame.timeMs);
    if (isRise || isMidStroke(trough, stroke.peakAngularSpeedRadS)) trough = frame;
    else if (relativeHeight > MIN_TROUGH_DEPTH_FRACTION) break;
  }
  return trough;
}

function findStartMs(
  frames: readonly MotionFrame[],
  stroke: Stroke,
  triggerAccelMs2: number,
): number {
  let index = findFrameIndex(frames, findPrecedingTrough(frames, stroke).timeMs);
  while (frames[index] !== stroke.peak && frames[index].accelMs2 <= triggerAccelMs2) index++;
  return findCrossingMs(frames, index, triggerAccelMs2);
}

function findRestMs(frames: readonly MotionFrame[], stroke: Stroke, endAccelMs2: number): number {
  return findCrossingMs(frames, findFrameIndex(frames, stroke.lastActive.timeMs) + 1, endAccelMs2);
}

function findDecayedMs(frames: readonly MotionFrame[], stroke: Stroke): number {
  const index = findFrameIndex(frames, findDecayedFrame(stroke).timeMs);
  return findCrossingMs(frames, index, computeDecayLevelMs2(stroke));
}

/** Locates the start and the end of an ended stroke between the frames. */
export function findStrokeBounds(
  frames: readonly MotionFrame[],
  stroke: EndedStroke,
  { triggerAccelMs2, endAccelMs2, minDurationMs }: SportProfile,
): TimeSpan {
  const startMs = findStartMs(frames, stroke, triggerAccelMs2);
  if (stroke.endCause === 'rest') {
    return { startMs, endMs: findRestMs(frames, stroke, endAccelMs2) };
  }

  // A wrist snap decays before the arm has slowed. Trimming its tail must not make it too short.
  const earliestEndMs = Math.min(startMs + minDurationMs, stroke.lastActive.timeMs);
  return { startMs, endMs: Math.max(findDecayedMs(frames, stroke), earliestEndMs) };
}
