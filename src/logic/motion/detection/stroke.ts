import { min } from 'd3-array';

import type { MotionFrame } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';

/** Acceleration above this fraction of the peak belongs to the stroke itself. */
const NEAR_PEAK_ACCEL_FRACTION = 0.6;
/** Rotation above this fraction of its peak can still produce the swing's highest speed. */
const NEAR_PEAK_ROTATION_FRACTION = 0.8;
/** Braking reaches this fraction of the push before it. A recovery is softer. */
const MIN_BRAKING_ACCEL_FRACTION = 0.4;
/** A peak has decayed at this fraction of its height above the trough that follows it. */
const DECAYED_PROMINENCE_FRACTION = 0.25;
/** The arm reverses before and after a stroke, so it rotates this fast only in mid-stroke. */
const MID_STROKE_ROTATION_FRACTION = 0.5;
/** Walking and handling the device can cross the trigger, but stay under this multiple of it. */
const MIN_FIRM_TRIGGER_RATIO = 1.5;

/** One burst of acceleration, from its trigger crossing to the latest frame. */
export interface Stroke {
  /** The stroke starts no earlier than the trigger crossing that precedes this frame. */
  first: MotionFrame;
  latest: MotionFrame;
  /** The frame with the highest smoothed acceleration. */
  peak: MotionFrame;
  /** The latest frame at or above `endAccelMs2`. */
  lastActive: MotionFrame;
  /** The frames since the arm last drove or braked the stroke. */
  decayFrames: MotionFrame[];
  peakAngularSpeedRadS: number;
  /** True if the rotation has slowed since the peaks of acceleration and rotation. */
  hasRotationSlowed: boolean;
  /** True if acceleration has been under `endAccelMs2` since its peak. */
  hasCrossedZero: boolean;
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

export function startStroke(first: MotionFrame, latest: MotionFrame): Stroke {
  return {
    first,
    latest,
    peak: latest,
    lastActive: latest,
    decayFrames: [],
    peakAngularSpeedRadS: latest.angularSpeedRadS,
    hasRotationSlowed: false,
    hasCrossedZero: false,
  };
}

/** The wrist turns fastest after the arm has begun to slow, and the speed peaks with it. */
function isRotationNearPeak({ latest, peakAngularSpeedRadS, hasRotationSlowed }: Stroke): boolean {
  return (
    !hasRotationSlowed &&
    latest.angularSpeedRadS > peakAngularSpeedRadS * NEAR_PEAK_ROTATION_FRACTION
  );
}

/** A straight stroke passes through zero acceleration and then brakes, often less hard. */
function isBraking({ latest, peak, hasCrossedZero }: Stroke, triggerAccelMs2: number): boolean {
  const minBrakingMs2 = peak.smoothedAccelMs2 * MIN_BRAKING_ACCEL_FRACTION;
  return hasCrossedZero && latest.accelMs2 > Math.max(triggerAccelMs2, minBrakingMs2);
}

export function extendStroke(
  stroke: Stroke,
  frame: MotionFrame,
  { triggerAccelMs2, endAccelMs2 }: SportProfile,
): void {
  stroke.latest = frame;
  if (frame.accelMs2 >= endAccelMs2) stroke.lastActive = frame;
  else stroke.hasCrossedZero = true;

  if (frame.smoothedAccelMs2 > stroke.peak.smoothedAccelMs2) {
    stroke.peak = frame;
    stroke.hasCrossedZero = false;
    stroke.hasRotationSlowed = false;
  }
  if (frame.angularSpeedRadS > stroke.peakAngularSpeedRadS) {
    stroke.peakAngularSpeedRadS = frame.angularSpeedRadS;
    stroke.hasRotationSlowed = false;
  }
  if (!isMidStroke(frame, stroke.peakAngularSpeedRadS)) stroke.hasRotationSlowed = true;

  const isDriven =
    isNearPeak(frame, stroke.peak) ||
    isRotationNearPeak(stroke) ||
    isBraking(stroke, triggerAccelMs2);
  if (isDriven) stroke.decayFrames = [];
  else stroke.decayFrames.push(frame);
}

/** Returns the acceleration at which the stroke's peak has decayed. */
export function computeDecayLevelMs2({ peak, decayFrames }: Stroke): number {
  const troughMs2 = min(decayFrames, (frame) => frame.smoothedAccelMs2) ?? 0;
  return troughMs2 + (peak.smoothedAccelMs2 - troughMs2) * DECAYED_PROMINENCE_FRACTION;
}

/** Returns the frame at which the peak has decayed, or else the latest frame. */
export function findDecayedFrame(stroke: Stroke): MotionFrame {
  const levelMs2 = computeDecayLevelMs2(stroke);
  return stroke.decayFrames.find((frame) => frame.accelMs2 <= levelMs2) ?? stroke.latest;
}
