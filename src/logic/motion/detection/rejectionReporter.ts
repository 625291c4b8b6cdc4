import type { RejectionReason, SwingRejection } from '../types';
import type { SwingCandidate } from './swingCandidate';

/** Sustained motion that resumes within this time is the same run or shake. */
const SUSTAINED_MOTION_TIMEOUT_MS = 5000;
/** The next part of one incident starts within this time: a catch, or the rest of a cut stroke. */
const INCIDENT_TIMEOUT_MS = 1500;
const INCIDENT_REASONS: readonly RejectionReason[] = ['sampleGap', 'freeFlight'];

export interface RejectionReporter {
  reportRejection: (candidate: SwingCandidate, reason: RejectionReason) => void;
  /** A saved swing shows that a run or an incident is over, so the next rejection is reported. */
  resetRepetitions: () => void;
}

/** True if the player may have meant `candidate` as a swing. */
function isDeliberate({ isFirm, isIsolated, isFullStroke }: SwingCandidate): boolean {
  return isFirm || isIsolated || isFullStroke;
}

/** Reports each deliberate stroke that is discarded, and a whole run, drop or gap only once. */
export function createRejectionReporter(
  onRejection?: (rejection: SwingRejection) => void,
): RejectionReporter {
  let sustainedMotionEndMs = -Infinity;
  let incidentEndMs = -Infinity;

  function isRepetition({ startMs, isIsolated, isFullStroke }: SwingCandidate): boolean {
    const isSameMotion =
      !isIsolated && !isFullStroke && startMs - sustainedMotionEndMs < SUSTAINED_MOTION_TIMEOUT_MS;
    return isSameMotion || startMs - incidentEndMs < INCIDENT_TIMEOUT_MS;
  }

  function reportRejection(candidate: SwingCandidate, reason: RejectionReason): void {
    if (!isRepetition(candidate)) {
      if (!isDeliberate(candidate)) return;
      onRejection?.({ startMs: candidate.startMs, reason });
    }
    if (reason === 'sustainedMotion') sustainedMotionEndMs = candidate.endMs;
    if (INCIDENT_REASONS.includes(reason)) incidentEndMs = candidate.endMs;
  }

  function resetRepetitions(): void {
    sustainedMotionEndMs = -Infinity;
    incidentEndMs = -Infinity;
  }

  return { reportRejection, resetRepetitions };
}
