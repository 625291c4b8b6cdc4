import { findFrameIndex, sliceFrames, type MotionFrame, type TimeSpan } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import { isMidStroke, isNearPeak, type StrokeProgress } from './strokeProgress';
import type { Decay, EndedState } from './strokeSegmenter';

/** A stroke that runs into a recovery ends at this fraction of its peak's prominence. */
const END_PROMINENCE_FRACTION = 0.25;
/** A local minimum is noise unless the acceleration before it is higher by this fraction. */
const MIN_TROUGH_DEPTH_FRACTION = 0.1;

/** Returns when acceleration crosses `levelMs2` just before frame `index`, or else its time. */
function findCrossingMs(frames: readonly MotionFrame[], index: number, levelMs2: number): number {
  const before = frames[Math.max(index - 1, 0)];
  const after = frames[index];
  const fraction = (levelMs2 - before.accelMs2) / (after.accelMs2 - before.accelMs2);
  const isCrossing = fraction >= 0 && fraction <= 1;
  return isCrossing ? before.timeMs + fraction * (after.timeMs - before.timeMs) : after.timeMs;
}

/** Returns the local minimum between a backswing and the stroke, or else the first frame. */
function findPrecedingTrough(
  frames: readonly MotionFrame[],
  progress: StrokeProgress,
): MotionFrame {
  const rise = sliceFrames(frames, progress.first.timeMs, progress.peak.timeMs);
  const nearPeakIndex = rise.findIndex((frame) => isNearPeak(frame, progress.peak));
  let trough = rise[nearPeakIndex];
  for (const frame of rise.slice(0, nearPeakIndex).reverse()) {
    const relativeHeight = frame.smoothedAccelMs2 / trough.smoothedAccelMs2 - 1;
    if (relativeHeight < 0 || isMidStroke(trough, progress.peakAngularSpeedRadS)) trough = frame;
    else if (relativeHeight > MIN_TROUGH_DEPTH_FRACTION) break;
  }
  return trough;
}

function findStartMs(
  frames: readonly MotionFrame[],
  progress: StrokeProgress,
  triggerAccelMs2: number,
): number {
  let index = findFrameIndex(frames, findPrecedingTrough(frames, progress).timeMs);
  while (frames[index] !== progress.peak && frames[index].accelMs2 <= triggerAccelMs2) index++;
  return findCrossingMs(frames, index, triggerAccelMs2);
}

function findDecayedMs(frames: readonly MotionFrame[], peak: MotionFrame, decay: Decay): number {
  const troughMs2 = decay.trough.smoothedAccelMs2;
  const levelMs2 = troughMs2 + (peak.smoothedAccelMs2 - troughMs2) * END_PROMINENCE_FRACTION;
  let index = findFrameIndex(frames, decay.first.timeMs);
  // The decay begins only once the rotation has slowed, which can be after the crossing.
  while (frames[index - 1] !== peak && frames[index - 1].accelMs2 <= levelMs2) index--;
  while (frames[index] !== decay.trough && frames[index].accelMs2 > levelMs2) index++;
  return findCrossingMs(frames, index, levelMs2);
}

function findEndMs(
  frames: readonly MotionFrame[],
  { progress, cause, decay }: EndedState,
  startMs: number,
  profile: SportProfile,
): number {
  if (cause === 'rest') {
    const restIndex = findFrameIndex(frames, progress.lastActive.timeMs) + 1;
    return findCrossingMs(frames, restIndex, profile.endAccelMs2);
  }
  if (!decay) return progress.latest.timeMs;

  const decayedMs = findDecayedMs(frames, progress.peak, decay);
  // The peak of a wrist snap is over before the arm has slowed, so its stroke lasts to the trough.
  return decayedMs - startMs < profile.minDurationMs ? decay.trough.timeMs : decayedMs;
}

/** Locates the start and the end of an ended stroke between the frames. */
export function findStrokeBounds(
  frames: readonly MotionFrame[],
  stroke: EndedState,
  profile: SportProfile,
): TimeSpan {
  const startMs = findStartMs(frames, stroke.progress, profile.triggerAccelMs2);
  return { startMs, endMs: findEndMs(frames, stroke, startMs, profile) };
}
