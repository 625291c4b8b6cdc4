import type { MotionFrame } from '../motionFrames';

/** Acceleration above this fraction of the peak belongs to the stroke itself. */
const NEAR_PEAK_ACCEL_FRACTION = 0.6;
/** The arm reverses before and after a stroke, so it rotates this fast only in mid-stroke. */
const MID_STROKE_ROTATION_FRACTION = 0.5;
/** Walking and handling the device can cross the trigger, but stay under this multiple of it. */
const MIN_FIRM_TRIGGER_RATIO = 1.5;

/** What is known about a stroke since it crossed the trigger. */
export interface StrokeProgress {
  /** The stroke starts no earlier than the trigger crossing that precedes this frame. */
  first: MotionFrame;
  latest: MotionFrame;
  /** The frame with the highest smoothed acceleration. */
  peak: MotionFrame;
  /** The latest frame at or above the sport's `endAccelMs2`. */
  lastActive: MotionFrame;
  peakAngularSpeedRadS: number;
  /** True if the rotation has slowed since both peaks. */
  hasRotationSlowed: boolean;
}

export function isNearPeak(frame: MotionFrame, peak: MotionFrame): boolean {
  return frame.smoothedAccelMs2 >= peak.smoothedAccelMs2 * NEAR_PEAK_ACCEL_FRACTION;
}

export function isMidStroke(frame: MotionFrame, peakAngularSpeedRadS: number): boolean {
  return frame.angularSpeedRadS > peakAngularSpeedRadS * MID_STROKE_ROTATION_FRACTION;
}

export function isFirmPeak(peak: MotionFrame, triggerAccelMs2: number): boolean {
  return peak.smoothedAccelMs2 >= triggerAccelMs2 * MIN_FIRM_TRIGGER_RATIO;
}

export function startProgress(first: MotionFrame, latest: MotionFrame): StrokeProgress {
  return {
    first,
    latest,
    peak: latest,
    lastActive: latest,
    peakAngularSpeedRadS: latest.angularSpeedRadS,
    hasRotationSlowed: false,
  };
}

export function updateProgress(
  progress: StrokeProgress,
  frame: MotionFrame,
  endAccelMs2: number,
): void {
  progress.latest = frame;
  if (frame.accelMs2 >= endAccelMs2) progress.lastActive = frame;
  if (frame.smoothedAccelMs2 > progress.peak.smoothedAccelMs2) {
    progress.peak = frame;
    progress.hasRotationSlowed = false;
  }
  if (frame.angularSpeedRadS > progress.peakAngularSpeedRadS) {
    progress.peakAngularSpeedRadS = frame.angularSpeedRadS;
    progress.hasRotationSlowed = false;
  }
  if (!isMidStroke(frame, progress.peakAngularSpeedRadS)) progress.hasRotationSlowed = true;
}
