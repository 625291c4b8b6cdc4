import { findFrameIndex, type MotionFrame } from '../motionFrames';
import { SPORT_PROFILES } from '../sportProfiles';
import type { MotionPipelineOptions } from '../types';
import { isFirmPeak } from './strokeProgress';
import { advanceSegmenter, getOpenStroke, IDLE_STATE, stopSegmenter } from './strokeSegmenter';
import { createSwingArbiter } from './swingArbiter';
import { buildCandidate, judgeCandidate } from './swingCandidate';

/** Covers the longest swing, its background and the time that it takes to confirm its end. */
const HISTORY_MS = 5000;
/** Old frames are discarded in batches, which is cheaper than one at a time. */
const TRIM_INTERVAL_MS = 2000;

export interface SwingDetector {
  pushFrame: (frame: MotionFrame) => void;
  /** Samples are missing after the latest frame. Rejects a stroke in progress. */
  markGap: () => void;
  /** Emits a stroke that has finished. One in progress was cut by the user, and is not reported. */
  endStream: () => void;
  /** Returns when the stroke in progress began, or null if there is none. */
  getStrokeStartMs: () => number | null;
  /** True above the trigger, and until the end of a firm stroke. */
  isSwingInProgress: () => boolean;
}

export function createSwingDetector(options: MotionPipelineOptions): SwingDetector {
  const profile = SPORT_PROFILES[options.sportId];
  let frames: MotionFrame[] = [];
  let state = IDLE_STATE;
  const arbiter = createSwingArbiter(options, (candidate) =>
    judgeCandidate(frames, candidate, profile, options.handedness),
  );

  function getStrokeStartMs(): number | null {
    return getOpenStroke(state)?.first.timeMs ?? null;
  }

  function isSwingInProgress(): boolean {
    const stroke = getOpenStroke(state);
    if (!stroke) return false;
    const { triggerAccelMs2 } = profile;
    return stroke.latest.accelMs2 > triggerAccelMs2 || isFirmPeak(stroke.peak, triggerAccelMs2);
  }

  function recordFrame(frame: MotionFrame): void {
    frames.push(frame);
    if (frame.timeMs - frames[0].timeMs < HISTORY_MS + TRIM_INTERVAL_MS) return;
    frames = frames.slice(findFrameIndex(frames, frame.timeMs - HISTORY_MS));
  }

  function pushFrame(frame: MotionFrame): void {
    recordFrame(frame);
    state = advanceSegmenter(state, frame, profile);
    if (state.name === 'ended') arbiter.submitCandidate(buildCandidate(frames, state, profile));
    const earliestValidStartMs = frame.timeMs - profile.maxDurationMs;
    arbiter.expirePending(Math.max(getStrokeStartMs() ?? frame.timeMs, earliestValidStartMs));
  }

  function closeStream({ isGap }: { isGap: boolean }): void {
    const stroke = stopSegmenter(state, profile);
    state = IDLE_STATE;
    if (stroke.name === 'ended') {
      const candidate = buildCandidate(frames, stroke, profile);
      if (isGap || stroke.cause !== 'interruption') arbiter.submitCandidate(candidate);
      else arbiter.supersedePending(candidate);
    }
    arbiter.emitPending();
    frames = [];
  }

  return {
    pushFrame,
    markGap: () => closeStream({ isGap: true }),
    endStream: () => closeStream({ isGap: false }),
    getStrokeStartMs,
    isSwingInProgress,
  };
}
