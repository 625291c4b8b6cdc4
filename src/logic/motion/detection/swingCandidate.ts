import type { Handedness } from '../../models/settings';
import { measureSwing } from '../measurement/swingMeasurement';
import type { MotionFrame, TimeSpan } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import type { DetectedSwing, RejectionReason } from '../types';
import { classifyMotion, hasFullArc, isIsolated } from './motionClassifier';
import { isFirmPeak } from './stroke';
import { findStrokeBounds } from './strokeBounds';
import { computeBackswingRad, computeStrokeFeatures } from './strokeFeatures';
import type { EndedStroke } from './strokeSegmenter';
import { isWeakPeak, SEQUENCE_RULES } from './strokeSequence';

/** More than a waggle or a change of grip, and less than a short backswing. */
const MIN_BACKSWING_RAD = 1;

/** An ended stroke, before it is compared with its neighbours. */
export interface SwingCandidate
  extends TimeSpan, Pick<EndedStroke, 'peak' | 'peakAngularSpeedRadS' | 'endCause'> {
  /** True if its peak is further above the trigger than walking or handling the device reaches. */
  isFirm: boolean;
  /** True if there is little acceleration before and after it. */
  isIsolated: boolean;
  /** True if it has the shape of a stroke and turns through a full arc. */
  isFullStroke: boolean;
  /** True if a stronger stroke can still supersede it. */
  isPossibleBackswing: boolean;
  /** Null if no check has rejected the candidate yet. */
  rejectionReason: RejectionReason | null;
}

export type ValidationResult = { swing: DetectedSwing } | { rejectionReason: RejectionReason };

/** A firm stroke that has had a backswing of its own is a forward stroke, even if it is weak. */
function isPossibleBackswing(
  frames: readonly MotionFrame[],
  bounds: TimeSpan,
  peak: MotionFrame,
  profile: SportProfile,
): boolean {
  if (!isWeakPeak(peak, SEQUENCE_RULES[profile.id])) return false;
  if (!isFirmPeak(peak, profile.triggerAccelMs2)) return true;
  return computeBackswingRad(frames, bounds, peak) < MIN_BACKSWING_RAD;
}

export function buildCandidate(
  frames: readonly MotionFrame[],
  stroke: EndedStroke,
  profile: SportProfile,
): SwingCandidate {
  const { peak, peakAngularSpeedRadS, endCause } = stroke;
  const bounds = findStrokeBounds(frames, stroke, profile);
  const features = computeStrokeFeatures(frames, bounds, peak);
  const motionClass = classifyMotion(features);
  return {
    ...bounds,
    peak,
    peakAngularSpeedRadS,
    endCause,
    isFirm: isFirmPeak(peak, profile.triggerAccelMs2),
    isIsolated: isIsolated(features),
    isFullStroke: motionClass === 'stroke' && hasFullArc(features),
    isPossibleBackswing: isPossibleBackswing(frames, bounds, peak, profile),
    rejectionReason: motionClass === 'stroke' ? null : motionClass,
  };
}

/** Measures `candidate` and applies the sport's duration limits and speed cap. */
export function validateCandidate(
  frames: readonly MotionFrame[],
  { startMs, endMs, rejectionReason }: SwingCandidate,
  profile: SportProfile,
  handedness: Handedness,
): ValidationResult {
  if (rejectionReason) return { rejectionReason };
  const durationMs = Math.round(endMs - startMs);
  if (durationMs < profile.minDurationMs) return { rejectionReason: 'tooShort' };
  if (durationMs > profile.maxDurationMs) return { rejectionReason: 'tooLong' };
  const swing = measureSwing(frames, { startMs, endMs }, profile, handedness);
  return swing.maxSpeedKmh <= profile.maxPlausibleSpeedKmh
    ? { swing }
    : { rejectionReason: 'implausibleSpeed' };
}
