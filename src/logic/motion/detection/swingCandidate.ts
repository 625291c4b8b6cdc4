import type { Handedness } from '../../models/settings';
import { measureSwing } from '../measurement/swingMeasurement';
import type { MotionFrame, TimeSpan } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import type { DetectedSwing, RejectionReason } from '../types';
import { classifyMotion, isIsolated } from './motionClassifier';
import { findStrokeBounds } from './strokeBounds';
import { computeStrokeFeatures, type StrokeFeatures } from './strokeFeatures';
import type { EndedState } from './strokeSegmenter';

/** An ended stroke, before it is compared with its neighbours. */
export interface SwingCandidate extends TimeSpan {
  peak: MotionFrame;
  endCause: EndedState['cause'];
  isIsolated: boolean;
  /** Why the motion itself is not a swing, or null if it has the shape of one. */
  defect: RejectionReason | null;
}

export type Verdict = { swing: DetectedSwing } | { reason: RejectionReason };

function findDefect(features: StrokeFeatures, isTruncated: boolean): RejectionReason | null {
  if (isTruncated) return 'sampleGap';
  const motionClass = classifyMotion(features);
  return motionClass === 'stroke' ? null : motionClass;
}

export function buildCandidate(
  frames: readonly MotionFrame[],
  stroke: EndedState,
  profile: SportProfile,
): SwingCandidate {
  const { first, peak, latest } = stroke.progress;
  const endCause = stroke.cause;
  const hasOutlastedHistory = peak.timeMs < frames[0].timeMs;
  if (hasOutlastedHistory) {
    return {
      startMs: first.timeMs,
      endMs: latest.timeMs,
      peak,
      endCause,
      isIsolated: false,
      defect: 'sustainedMotion',
    };
  }

  const bounds = findStrokeBounds(frames, stroke, profile);
  const features = computeStrokeFeatures(frames, bounds, peak, profile.endAccelMs2);
  const isStartMissing = first === frames[0] && bounds.startMs === first.timeMs;
  const defect = findDefect(features, isStartMissing || endCause === 'interruption');
  return { ...bounds, peak, endCause, isIsolated: isIsolated(features), defect };
}

/** Measures `candidate` and applies the sport's duration limits and speed cap. */
export function judgeCandidate(
  frames: readonly MotionFrame[],
  { startMs, endMs, defect }: SwingCandidate,
  profile: SportProfile,
  handedness: Handedness,
): Verdict {
  if (defect) return { reason: defect };
  if (endMs - startMs < profile.minDurationMs) return { reason: 'tooShort' };
  if (endMs - startMs > profile.maxDurationMs) return { reason: 'tooLong' };
  const swing = measureSwing(frames, { startMs, endMs }, profile, handedness);
  return swing.maxSpeedKmh <= profile.maxPlausibleSpeedKmh
    ? { swing }
    : { reason: 'implausibleSpeed' };
}
