import type { RejectionReason, SwingRejection } from '../types';
import { isFirmPeak } from './strokeProgress';
import type { SwingCandidate } from './swingCandidate';

/** Sustained motion that resumes within this time is the same run or shake. */
const SUSTAINED_MOTION_TIMEOUT_MS = 5000;
/** The remainder of a stroke that a gap has cut arrives within this time. */
const SAMPLE_GAP_TIMEOUT_MS = 1000;

export interface RejectionReporter {
  reportRejection: (candidate: SwingCandidate, reason: RejectionReason) => void;
  /** A saved swing shows that the player is not running, so the next rejection is reported. */
  endSustainedMotion: () => void;
}

/** Reports each discarded stroke that was isolated or firm, and a whole run or shake only once. */
export function createRejectionReporter(
  triggerAccelMs2: number,
  onRejection?: (rejection: SwingRejection) => void,
): RejectionReporter {
  let sustainedMotionEndMs = -Infinity;
  let sampleGapMs = -Infinity;

  function isRepetition({ startMs, isIsolated }: SwingCandidate, reason: RejectionReason): boolean {
    if (reason === 'sampleGap') return startMs - sampleGapMs < SAMPLE_GAP_TIMEOUT_MS;
    return !isIsolated && startMs - sustainedMotionEndMs < SUSTAINED_MOTION_TIMEOUT_MS;
  }

  function reportRejection(candidate: SwingCandidate, reason: RejectionReason): void {
    const { startMs, endMs, peak, isIsolated } = candidate;
    if (!isRepetition(candidate, reason)) {
      if (!isIsolated && !isFirmPeak(peak, triggerAccelMs2)) return;
      onRejection?.({ startMs, reason });
    }
    if (reason === 'sustainedMotion') sustainedMotionEndMs = endMs;
    if (reason === 'sampleGap') sampleGapMs = endMs;
  }

  function endSustainedMotion(): void {
    sustainedMotionEndMs = -Infinity;
  }

  return { reportRejection, endSustainedMotion };
}
