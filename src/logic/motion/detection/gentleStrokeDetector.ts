import type { MotionFrame } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import type { SwingRejection } from '../types';
import { createStrokeSegmenter, type EndedStroke } from './strokeSegmenter';
import { buildCandidate, type SwingCandidate } from './swingCandidate';

/** An arc that peaks under this fraction of the trigger is an everyday movement of the arm. */
const MIN_TRIGGER_FRACTION = 0.6;
/** An arc that ends this soon before a stronger stroke is its backswing. */
const BACKSWING_TIMEOUT_MS = 1200;
/** An arc that starts this soon after a stroke is its recovery. */
const RECOVERY_TIMEOUT_MS = 2000;

export interface GentleStrokeDetector {
  processLatestFrame: (frames: readonly MotionFrame[]) => void;
  /** Drops the arc in progress and the pending one without a report. */
  discardArcs: () => void;
  /** Ignores the arcs around `timeMs`, at which a stroke above the trigger or a gap occurred. */
  ignoreArcsAround: (timeMs: number) => void;
  endStream: (frames: readonly MotionFrame[]) => void;
}

/** Reports a full stroke that stays under the trigger, by segmenting with a lower trigger. */
export function createGentleStrokeDetector(
  sportProfile: SportProfile,
  onRejection?: (rejection: SwingRejection) => void,
): GentleStrokeDetector {
  const profile = {
    ...sportProfile,
    triggerAccelMs2: sportProfile.triggerAccelMs2 * MIN_TRIGGER_FRACTION,
  };
  const segmenter = createStrokeSegmenter(profile);
  let pending: SwingCandidate | null = null;
  let ignoredUntilMs = -Infinity;

  function discardArcs(): void {
    segmenter.closeStroke();
    pending = null;
  }

  function ignoreArcsAround(timeMs: number): void {
    discardArcs();
    ignoredUntilMs = timeMs + RECOVERY_TIMEOUT_MS;
  }

  function keepStrongestStroke(frames: readonly MotionFrame[], stroke: EndedStroke | null): void {
    if (!stroke || stroke.endCause === 'interruption') return;
    if (pending && pending.peak.smoothedAccelMs2 > stroke.peak.smoothedAccelMs2) return;
    const candidate = buildCandidate(frames, stroke, profile);
    if (candidate.isFullStroke) pending = candidate;
  }

  function reportPending(): void {
    if (!pending) return;
    onRejection?.({ startMs: pending.startMs, reason: 'tooGentle' });
    ignoreArcsAround(pending.endMs);
  }

  function processLatestFrame(frames: readonly MotionFrame[]): void {
    const frame = frames[frames.length - 1];
    if (frame.timeMs < ignoredUntilMs) return;
    keepStrongestStroke(frames, segmenter.pushFrame(frame));
    if (!pending || segmenter.getOpenStroke()) return;
    if (frame.timeMs - pending.endMs > BACKSWING_TIMEOUT_MS) reportPending();
  }

  function endStream(frames: readonly MotionFrame[]): void {
    keepStrongestStroke(frames, segmenter.closeStroke());
    reportPending();
  }

  return { processLatestFrame, discardArcs, ignoreArcsAround, endStream };
}
