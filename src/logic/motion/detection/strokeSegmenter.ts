import type { MotionFrame } from '../motionFrames';
import type { SportProfile } from '../sportProfiles';
import { isNearPeak, startProgress, updateProgress, type StrokeProgress } from './strokeProgress';

/** A swing ends when acceleration stays under the sport's `endAccelMs2` for this long. */
const END_HOLD_MS = 150;
/** Acceleration has levelled off if it does not fall by this fraction within the timeout. */
const MIN_FALL_FRACTION = 0.1;
const LEVEL_OFF_TIMEOUT_MS = 150;
/** Acceleration that returns this soon has dipped inside one stroke. No recovery is this fast. */
const MAX_DIP_MS = 200;
/** A hand that still moves this long into the decay, and past `maxDurationMs`, is recovering. */
const MAX_SETTLING_MS = 250;

interface StrokeState {
  name: 'stroke';
  progress: StrokeProgress;
}

interface DecayState {
  name: 'decay';
  progress: StrokeProgress;
  decay: Decay;
  /** The latest frame at which the stroke was still on its way to rest. */
  lastFall: MotionFrame;
  /** True if acceleration has been under `endAccelMs2` during the decay. */
  hasRested: boolean;
}

/** The part of a stroke after both acceleration and rotation have left their peaks. */
export interface Decay {
  first: MotionFrame;
  trough: MotionFrame;
}

export interface EndedState {
  name: 'ended';
  progress: StrokeProgress;
  cause: 'rest' | 'recovery' | 'interruption';
  decay: Decay | null;
}

/**
 * idle → stroke: acceleration exceeds the trigger.
 * stroke → decay: acceleration and rotation have left their peaks.
 * decay → stroke: acceleration returns after a brief dip.
 * stroke or decay → ended by rest: acceleration stays under `endAccelMs2`.
 * decay → ended by recovery: acceleration levels off, rises again or decays too slowly.
 */
export type SegmenterState = { name: 'idle' } | StrokeState | DecayState | EndedState;

export const IDLE_STATE: SegmenterState = { name: 'idle' };

function awaitTrigger(
  first: MotionFrame,
  frame: MotionFrame,
  profile: SportProfile,
): SegmenterState {
  if (frame.accelMs2 <= profile.triggerAccelMs2) return IDLE_STATE;
  return { name: 'stroke', progress: startProgress(first, frame) };
}

function followStroke(state: StrokeState, frame: MotionFrame): SegmenterState {
  const { progress } = state;
  if (isNearPeak(frame, progress.peak) || !progress.hasRotationSlowed) return state;
  const decay = { first: frame, trough: frame };
  return { name: 'decay', progress, decay, lastFall: frame, hasRested: false };
}

function isNextPeak({ progress, decay, hasRested }: DecayState, frame: MotionFrame): boolean {
  const maxDipMs = hasRested ? MAX_DIP_MS + END_HOLD_MS : MAX_DIP_MS;
  return isNearPeak(frame, progress.peak) && frame.timeMs - decay.first.timeMs > maxDipMs;
}

function isRestOverdue({ progress, decay }: DecayState, { maxDurationMs }: SportProfile): boolean {
  const deadlineMs = Math.max(
    progress.first.timeMs + maxDurationMs,
    decay.first.timeMs + MAX_SETTLING_MS,
  );
  return progress.lastActive.timeMs > deadlineMs;
}

function followDecay(state: DecayState, frame: MotionFrame, profile: SportProfile): SegmenterState {
  const { progress, decay, lastFall } = state;
  if (isNearPeak(frame, progress.peak)) return { name: 'stroke', progress };

  const isResting = frame !== progress.lastActive;
  const hasFallen = frame.smoothedAccelMs2 < lastFall.smoothedAccelMs2 * (1 - MIN_FALL_FRACTION);
  if (frame.smoothedAccelMs2 < decay.trough.smoothedAccelMs2) decay.trough = frame;
  if (isResting) state.hasRested = true;
  // A straight stroke passes through zero acceleration and then brakes, often less hard.
  const isBraking = state.hasRested && frame.accelMs2 > profile.triggerAccelMs2;
  if (isResting || isBraking || hasFallen) state.lastFall = frame;

  const hasLevelledOff = frame.timeMs - state.lastFall.timeMs >= LEVEL_OFF_TIMEOUT_MS;
  return hasLevelledOff || isRestOverdue(state, profile) ? endStroke(state, 'recovery') : state;
}

function endStroke(state: StrokeState | DecayState, cause: EndedState['cause']): EndedState {
  const decay = state.name === 'decay' ? state.decay : null;
  return { name: 'ended', progress: state.progress, cause, decay };
}

/** Returns the state after `frame`. Updates the stroke's progress in place. */
export function advanceSegmenter(
  state: SegmenterState,
  frame: MotionFrame,
  profile: SportProfile,
): SegmenterState {
  if (state.name === 'idle') return awaitTrigger(frame, frame, profile);
  // In a fast rally, the next stroke has been rising since the trough.
  if (state.name === 'ended') return awaitTrigger(state.decay?.trough ?? frame, frame, profile);
  if (state.name === 'decay' && isNextPeak(state, frame)) return endStroke(state, 'recovery');

  updateProgress(state.progress, frame, profile.endAccelMs2);
  const restDurationMs = frame.timeMs - state.progress.lastActive.timeMs;
  if (restDurationMs > END_HOLD_MS) return endStroke(state, 'rest');
  return state.name === 'stroke' ? followStroke(state, frame) : followDecay(state, frame, profile);
}

/** Returns the state at the end of a stream. A stroke has finished if its peak has died away. */
export function stopSegmenter(state: SegmenterState, profile: SportProfile): SegmenterState {
  if (state.name === 'idle' || state.name === 'ended') return IDLE_STATE;
  if (state.progress.latest !== state.progress.lastActive) return endStroke(state, 'rest');
  const hasDecayed =
    state.name === 'decay' && state.decay.trough.smoothedAccelMs2 < profile.triggerAccelMs2;
  return endStroke(state, hasDecayed ? 'recovery' : 'interruption');
}

export function getOpenStroke(state: SegmenterState): StrokeProgress | null {
  return state.name === 'stroke' || state.name === 'decay' ? state.progress : null;
}
