import type { SwingCandidate } from './swingCandidate';
import type { SportId } from '../../models/sport';
import type { MotionFrame } from '../motionFrames';

/** No swing starts within this time of the end of a saved swing. */
const REFRACTORY_PERIOD_MS = 400;
/** A forward stroke peaks at two to six times its backswing. Consecutive strokes differ less. */
const MIN_DOMINANCE_RATIO = 1.7;
/** Shorter than a running step, and than the pause between two strokes. */
const MAX_SUSTAINED_PAUSE_MS = 300;

/** The limits of a backswing and a recovery in one sport. */
export interface SequenceRules {
  /** A backswing or a recovery peaks under this acceleration. */
  maxWeakPeakMs2: number;
  /** The forward stroke starts within this time of the end of its backswing. */
  backswingWindowMs: number;
  /** A recovery starts within this time of the end of its stroke. */
  recoveryWindowMs: number;
}

/** A longer implement has a larger and slower backswing. Table tennis strokes follow closely. */
export const SEQUENCE_RULES: Readonly<Record<SportId, SequenceRules>> = {
  tennis: { maxWeakPeakMs2: 50, backswingWindowMs: 700, recoveryWindowMs: 1200 },
  badminton: { maxWeakPeakMs2: 50, backswingWindowMs: 600, recoveryWindowMs: 800 },
  tableTennis: { maxWeakPeakMs2: 35, backswingWindowMs: 600, recoveryWindowMs: 800 },
  baseball: { maxWeakPeakMs2: 50, backswingWindowMs: 700, recoveryWindowMs: 1200 },
  golf: { maxWeakPeakMs2: 100, backswingWindowMs: 850, recoveryWindowMs: 1500 },
};

export function isWeakPeak(peak: MotionFrame, rules: SequenceRules): boolean {
  return peak.smoothedAccelMs2 < rules.maxWeakPeakMs2;
}

function computeStrengthRatio(stroke: SwingCandidate, other: SwingCandidate): number {
  // The peak of a stroke with missing samples is unknown.
  if (stroke.rejectionReason === 'sampleGap') return Infinity;
  const accelRatio = stroke.peak.smoothedAccelMs2 / other.peak.smoothedAccelMs2;
  if (!stroke.peak.isSaturated) return accelRatio;
  // A clipped peak reads low. Centripetal acceleration grows with the square of angular speed.
  return Math.max(accelRatio, (stroke.peakAngularSpeedRadS / other.peakAngularSpeedRadS) ** 2);
}

function isDominatedBy(
  candidate: SwingCandidate,
  stroke: SwingCandidate,
  rules: SequenceRules,
): boolean {
  return (
    isWeakPeak(candidate.peak, rules) &&
    computeStrengthRatio(stroke, candidate) >= MIN_DOMINANCE_RATIO
  );
}

export function isBackswingOf(
  candidate: SwingCandidate,
  stroke: SwingCandidate,
  rules: SequenceRules,
): boolean {
  const pauseMs = stroke.startMs - candidate.endMs;
  return pauseMs <= rules.backswingWindowMs && isDominatedBy(candidate, stroke, rules);
}

export function isRecoveryOf(
  candidate: SwingCandidate,
  stroke: SwingCandidate,
  rules: SequenceRules,
): boolean {
  const pauseMs = candidate.startMs - stroke.endMs;
  return pauseMs <= rules.recoveryWindowMs && isDominatedBy(candidate, stroke, rules);
}

/** True for the last stride of a run, or the last turn of a windmill, as the motion decays. */
export function isRemainderOf(candidate: SwingCandidate, motion: SwingCandidate): boolean {
  return (
    motion.rejectionReason === 'sustainedMotion' &&
    candidate.startMs - motion.endMs <= MAX_SUSTAINED_PAUSE_MS &&
    candidate.peak.smoothedAccelMs2 <= motion.peak.smoothedAccelMs2
  );
}

/**
 * In a fast rally the next stroke is already rising when the refractory period ends, and starts
 * then. Any other candidate that starts within the period is rejected.
 */
export function applyRefractoryPeriod(
  candidate: SwingCandidate,
  saved: SwingCandidate,
): SwingCandidate {
  const refractoryEndMs = saved.endMs + REFRACTORY_PERIOD_MS;
  if (candidate.startMs >= refractoryEndMs) return candidate;
  const isRally = saved.endCause === 'recovery' && candidate.peak.timeMs > refractoryEndMs;
  return isRally
    ? { ...candidate, startMs: refractoryEndMs }
    : { ...candidate, rejectionReason: 'refractoryPeriod' };
}
