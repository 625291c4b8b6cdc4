import { SPORT_PROFILES } from '../sportProfiles';
import type { MotionPipelineOptions } from '../types';
import { createRejectionReporter } from './rejectionReporter';
import {
  applyRefractoryPeriod,
  isBackswingOf,
  isRecoveryOf,
  isWeak,
  SEQUENCE_RULES,
} from './strokeSequence';
import type { SwingCandidate, Verdict } from './swingCandidate';

export interface SwingArbiter {
  submitCandidate: (candidate: SwingCandidate) => void;
  /** Drops the pending candidate if it is the backswing of `stroke`. */
  supersedePending: (stroke: SwingCandidate) => void;
  /** Emits the pending candidate if a stroke from `nextStartMs` on is too late to supersede it. */
  expirePending: (nextStartMs: number) => void;
  emitPending: () => void;
}

/**
 * Decides between neighbouring candidates. A weak one may be a backswing, so it stays pending
 * until a much stronger stroke supersedes it or its window expires. A strong one never waits.
 */
export function createSwingArbiter(
  { sportId, onSwing, onRejection }: MotionPipelineOptions,
  judgeCandidate: (candidate: SwingCandidate) => Verdict,
): SwingArbiter {
  const rules = SEQUENCE_RULES[sportId];
  const reporter = createRejectionReporter(SPORT_PROFILES[sportId].triggerAccelMs2, onRejection);
  let pending: { candidate: SwingCandidate; verdict: Verdict } | null = null;
  let lastStroke: SwingCandidate | null = null;
  let lastSaved: SwingCandidate | null = null;

  function emitPending(): void {
    if (!pending) return;
    const { candidate, verdict } = pending;
    pending = null;
    lastStroke = candidate;
    if ('reason' in verdict) return reporter.reportRejection(candidate, verdict.reason);
    lastSaved = candidate;
    reporter.endSustainedMotion();
    onSwing(verdict.swing);
  }

  function supersedePending(stroke: SwingCandidate): void {
    if (!pending || stroke.defect === 'noArc' || stroke.defect === 'freeFlight') return;
    if (isBackswingOf(pending.candidate, stroke, rules)) pending = null;
  }

  function submitCandidate(submitted: SwingCandidate): void {
    supersedePending(submitted);
    emitPending();
    if (lastStroke && isRecoveryOf(submitted, lastStroke, rules)) return;

    const candidate = lastSaved ? applyRefractoryPeriod(submitted, lastSaved) : submitted;
    pending = { candidate, verdict: judgeCandidate(candidate) };
    if (!isWeak(candidate, rules)) emitPending();
  }

  function expirePending(nextStartMs: number): void {
    if (pending && nextStartMs - pending.candidate.endMs > rules.backswingWindowMs) emitPending();
  }

  return { submitCandidate, supersedePending, expirePending, emitPending };
}
