import { findFrameIndex, type MotionFrame } from '../motionFrames';
import { SPORT_PROFILES } from '../sportProfiles';
import type { MotionPipelineOptions } from '../types';
import { createGentleStrokeDetector } from './gentleStrokeDetector';
import { isFirmPeak } from './stroke';
import { createStrokeSegmenter, type EndedStroke } from './strokeSegmenter';
import { createSwingArbiter } from './swingArbiter';
import { buildCandidate, validateCandidate } from './swingCandidate';

/** Covers the longest stroke, the backswing before it and the time for which it stays pending. */
const HISTORY_MS = 7500;
/** Old frames are discarded in batches, which is cheaper than one at a time. */
const TRIM_INTERVAL_MS = 2000;

export interface SwingDetector {
  /** `isTiltSettled` is false while the direction of gravity in `frame` is still uncertain. */
  pushFrame: (frame: MotionFrame, isTiltSettled: boolean) => void;
  /** Samples are missing after the latest frame. No stroke is saved until the tilt has settled. */
  markGap: () => void;
  /** Emits a stroke that has finished. One in progress was cut by the user, and is not reported. */
  endStream: () => void;
  /** Returns when the stroke in progress began, or null if there is none. */
  getStrokeStartMs: () => number | null;
  /** True above the trigger, and until the end of a firm stroke. */
  isSwingInProgress: () => boolean;
}

/** Frame → stroke segmenter → candidate → arbiter → `onSwing` or `onRejection`. */
export function createSwingDetector(options: MotionPipelineOptions): SwingDetector {
  const profile = SPORT_PROFILES[options.sportId];
  const segmenter = createStrokeSegmenter(profile);
  const gentleStrokeDetector = createGentleStrokeDetector(profile, options.onRejection);
  const arbiter = createSwingArbiter(options, (candidate) =>
    validateCandidate(frames, candidate, profile, options.handedness),
  );
  let frames: MotionFrame[] = [];
  let isAfterGap = false;
  /** A stroke that starts by this time lacks its beginning or the direction of gravity. */
  let unreliableUntilMs = -Infinity;

  function getStrokeStartMs(): number | null {
    return segmenter.getOpenStroke()?.first.timeMs ?? null;
  }

  function isSwingInProgress(): boolean {
    const stroke = segmenter.getOpenStroke();
    if (!stroke) return false;
    const { triggerAccelMs2 } = profile;
    return stroke.latest.accelMs2 > triggerAccelMs2 || isFirmPeak(stroke.peak, triggerAccelMs2);
  }

  function recordFrame(frame: MotionFrame): void {
    frames.push(frame);
    if (frame.timeMs - frames[0].timeMs < HISTORY_MS + TRIM_INTERVAL_MS) return;
    frames = frames.slice(findFrameIndex(frames, frame.timeMs - HISTORY_MS));
  }

  function submitStroke(stroke: EndedStroke | null): void {
    if (!stroke) return;
    const candidate = buildCandidate(frames, stroke, profile);
    const isIncomplete =
      candidate.startMs <= unreliableUntilMs || stroke.endCause === 'interruption';
    arbiter.submitCandidate(
      isIncomplete ? { ...candidate, rejectionReason: 'sampleGap' } : candidate,
    );
  }

  function pushFrame(frame: MotionFrame, isTiltSettled: boolean): void {
    const isUnreliable = isAfterGap && !isTiltSettled;
    if (isUnreliable || frames.length === 0) unreliableUntilMs = frame.timeMs;
    recordFrame(frame);
    submitStroke(segmenter.pushFrame(frame));

    const strokeStartMs = getStrokeStartMs();
    const earliestValidStartMs = frame.timeMs - profile.maxDurationMs;
    arbiter.expirePending(Math.max(strokeStartMs ?? frame.timeMs, earliestValidStartMs));

    if (isUnreliable || strokeStartMs !== null) {
      gentleStrokeDetector.ignoreArcsAround(frame.timeMs);
    } else {
      gentleStrokeDetector.processLatestFrame(frames);
    }
  }

  function markGap(): void {
    submitStroke(segmenter.closeStroke());
    arbiter.rejectPendingAtGap();
    gentleStrokeDetector.discardArcs();
    frames = [];
    isAfterGap = true;
  }

  function endStream(): void {
    const stroke = segmenter.closeStroke();
    if (stroke?.endCause === 'interruption') {
      arbiter.supersedePending(buildCandidate(frames, stroke, profile));
    } else {
      submitStroke(stroke);
    }
    arbiter.emitPending();
    gentleStrokeDetector.endStream(frames);
    frames = [];
  }

  return { pushFrame, markGap, endStream, getStrokeStartMs, isSwingInProgress };
}
