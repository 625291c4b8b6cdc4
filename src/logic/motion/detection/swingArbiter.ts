import type { MotionPipelineOptions } from '../types';
import { createRejectionReporter } from './rejectionReporter';
import {
  applyRefractoryPeriod,
  isBackswingOf,
  isRecoveryOf,
  isRemainderOf,
  SEQUENCE_RULES,
} from './strokeSequence';
import type { SwingCandidate, ValidationResult } from './swingCandidate';

export interface SwingArbiter {
  submitCandidate: (candidate: SwingCandidate) => void;
  /** Drops the pending candidate if it is the backswing of `stroke`. */
  supersedePending: (stroke: SwingCandidate) => void;
  /** Emits the pending candidate if a stroke from `nextStartMs` on is too late to supersede it. */
  expirePending: (nextStartMs: number) => void;
  /** Rejects the pending candidate, because its forward stroke may be among the missing samples. */
  rejectPendingAtGap: () => void;
  emitPending: () => void;
}

/**
 * Decides between neighbouring candidates. One that may be a backswing stays pending until a much
 * stronger stroke supersedes it or its window expires. Any other is emitted at once.
 */
export function createSwingArbiter(
  { sportId, onSwing, onRejection }: MotionPipelineOptions,
  validateCandidate: (candidate: SwingCandidate) => ValidationResult,
): SwingArbiter {
  const rules = SEQUENCE_RULES[sportId];
  const reporter = createRejectionReporter(onRejection);
  let pending: SwingCandidate | null = null;
  let lastStroke: SwingCandidate | null = null;
  let lastSaved: SwingCandidate | null = null;

  function emitPending(): void {
    if (!pending) return;
    const candidate = pending;
    pending = null;
    lastStroke = candidate;
    const result = validateCandidate(candidate);
    if ('rejectionReason' in result) {
      return reporter.reportRejection(candidate, result.rejectionReason);
    }
    lastSaved = candidate;
    reporter.resetRepetitions();
    onSwing(result.swing);
  }

  function supersedePending(stroke: SwingCandidate): void {
    if (!pending || stroke.rejectionReason === 'noArc') return;
    if (isBackswingOf(pending, stroke, rules)) pending = null;
  }

  function submitCandidate(candidate: SwingCandidate): void {
    supersedePending(candidate);
    emitPending();
    if (lastStroke && isRecoveryOf(candidate, lastStroke, rules)) return;
    if (lastStroke && isRemainderOf(candidate, lastStroke)) {
      return reporter.reportRejection(candidate, 'sustainedMotion');
    }

    pending = lastSaved ? applyRefractoryPeriod(candidate, lastSaved) : candidate;
    if (!pending.isPossibleBackswing) emitPending();
  }

  function expirePending(nextStartMs: number): void {
    if (pending && nextStartMs - pending.endMs > rules.backswingWindowMs) emitPending();
  }

  function rejectPendingAtGap(): void {
    if (pending) pending = { ...pending, rejectionReason: 'sampleGap' };
    emitPending();
  }

  return { submitCandidate, supersedePending, expirePending, rejectPendingAtGap, emitPending };
}
