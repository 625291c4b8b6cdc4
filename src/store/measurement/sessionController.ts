import { createStore } from 'zustand/vanilla';

import type { SensorOffsets } from '@/logic/models/calibration';
import type { SensorSource } from '@/logic/models/fields';
import { createSession, type Session } from '@/logic/models/session';
import type { Handedness } from '@/logic/models/settings';
import type { SportId } from '@/logic/models/sport';
import { mirrorStrokeSide, type Swing, type SwingSet } from '@/logic/models/swing';
import type { DetectedSwing, RejectionReason } from '@/logic/motion/types';
import { MS_PER_MINUTE } from '@/logic/timeUnits';
import { createId } from '@/services/createId';
import type { MotionSource, Unsubscribe } from '@/services/types';
import type { Observable } from '@/storage/repository';

import { startSwingCapture, type SensorFault, type SwingCapture } from './swingCapture';
import type { SpeedPoint } from '../liveSpeed/liveSpeedStore';

export const IDLE_TIMEOUT_MINUTES = 10;
export const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * MS_PER_MINUTE;

export type Interruption = 'background' | SensorFault;
export type EndReason = 'stop' | 'idleTimeout' | Interruption;

export type SessionEvent =
  | { type: 'start'; session: Session }
  | { type: 'swing'; swing: Swing; session: Session }
  | { type: 'rejection'; reason: RejectionReason }
  | { type: 'speed'; point: SpeedPoint }
  | { type: 'end'; session: Session; reason: EndReason };

interface SessionOptions {
  sportId: SportId;
  playerId: string;
  handedness: Handedness;
  offsets?: SensorOffsets;
  /** Continues this session instead of creating one. */
  session?: Session;
}

interface SessionControllerState {
  /** The running session, or the latest one. */
  session: Session | null;
  /** Null unless `session` has ended. */
  endReason: EndReason | null;
  isPaused: boolean;
}

/** The life cycle of a session, on the phone or on the watch. Everything else subscribes to it. */
export interface SessionController {
  state: Observable<SessionControllerState>;
  /** Listeners run in the order of their subscription. */
  onEvent: (listener: (event: SessionEvent) => void) => Unsubscribe;
  /**
   * Ends a running session first. If that one is paused and has the same `sportId`, the new session
   * reuses its capture and starts paused.
   */
  startSession: (options: SessionOptions) => void;
  /** Ignores strokes, while the sensors and the orientation filter keep running. */
  pauseDetection: () => void;
  /** Detects the strokes that start from now on, as swings of `set`. */
  resumeDetection: (set: SwingSet | null) => void;
  /** Also ends an interrupted session. A stroke that has already finished is emitted first. */
  endSession: (reason: EndReason) => void;
  /** Ends the session and resets `state`. */
  clearSession: () => void;
  hasSwungSince: SwingCapture['hasSwungSince'];
}

interface SessionControllerDependencies {
  source: SensorSource;
  motionSource: MotionSource;
  /** Returns the Unix time that sessions and swings are dated with. */
  getTimeMs: () => number;
  getUtcOffsetMinutes: () => number;
  startCapture?: typeof startSwingCapture;
}

export function isInterruption(reason: EndReason | null): reason is Interruption {
  return reason !== null && reason !== 'stop' && reason !== 'idleTimeout';
}

export function createSessionController({
  source,
  motionSource,
  getTimeMs,
  getUtcOffsetMinutes,
  startCapture = startSwingCapture,
}: SessionControllerDependencies): SessionController {
  const state = createStore<SessionControllerState>(() => ({
    session: null,
    endReason: null,
    isPaused: false,
  }));
  const listeners = new Set<(event: SessionEvent) => void>();
  let capture: SwingCapture | null = null;
  let handedness: Handedness = 'right';
  let currentSet: SwingSet | null = null;
  let detectionStartMs = -Infinity;
  /** `getTimeMs()` minus `Date.now()`. One value for a whole session keeps its swings in order. */
  let clockOffsetMs = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function emitEvent(event: SessionEvent): void {
    for (const listener of listeners) listener(event);
  }

  function formatTimestamp(timeMs: number): string {
    return new Date(timeMs + clockOffsetMs).toISOString();
  }

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => endSession('idleTimeout'), IDLE_TIMEOUT_MS);
  }

  function isDetecting(strokeStartMs: number): boolean {
    return !state.getState().isPaused && strokeStartMs >= detectionStartMs;
  }

  function handleSwing(
    { startMs, ...measurement }: DetectedSwing,
    captureHandedness: Handedness,
  ): void {
    const previousSession = state.getState().session;
    if (!previousSession || !isDetecting(startMs)) return;

    const session = { ...previousSession, swingCount: previousSession.swingCount + 1 };
    const { strokeSide } = measurement;
    const swing: Swing = {
      ...measurement,
      id: createId(),
      sessionId: session.id,
      playerId: session.playerId,
      sportId: session.sportId,
      source,
      startedAt: formatTimestamp(startMs),
      utcOffsetMinutes: getUtcOffsetMinutes(),
      strokeSide: handedness === captureHandedness ? strokeSide : mirrorStrokeSide(strokeSide),
      strokeSideBasis: handedness,
      set: currentSet,
      note: null,
    };
    restartIdleTimer();
    state.setState({ session });
    emitEvent({ type: 'swing', swing, session });
  }

  function openCapture(options: SessionOptions): SwingCapture {
    return startCapture({
      motionSource,
      sportId: options.sportId,
      handedness: options.handedness,
      offsets: options.offsets,
      onSwing: (swing) => handleSwing(swing, options.handedness),
      onRejection({ startMs, reason }) {
        if (isDetecting(startMs)) emitEvent({ type: 'rejection', reason });
      },
      onLiveSpeed(point) {
        if (!state.getState().isPaused) emitEvent({ type: 'speed', point });
      },
      onFault: endSession,
    });
  }

  function closeCapture(): void {
    const closingCapture = capture;
    // Cleared first, because a listener of the last swing can end the session too.
    capture = null;
    closingCapture?.stopCapture();
    clearTimeout(idleTimer);
    detectionStartMs = -Infinity;
    state.setState({ isPaused: false });
  }

  function closeSession(reason: EndReason): void {
    const previousSession = state.getState().session;
    const endState = isInterruption(reason) ? 'interrupted' : 'stopped';
    if (!previousSession || [endState, 'stopped'].includes(previousSession.state)) return;

    const endedAt = previousSession.endedAt ?? formatTimestamp(Date.now());
    const session: Session = { ...previousSession, state: endState, endedAt };
    state.setState({ session, endReason: reason });
    emitEvent({ type: 'end', session, reason });
  }

  function endSession(reason: EndReason): void {
    closeCapture();
    closeSession(reason);
  }

  function startSession(options: SessionOptions): void {
    const { sportId, playerId } = options;
    const { session: previousSession, isPaused } = state.getState();
    if (!isPaused || previousSession?.sportId !== sportId) closeCapture();
    closeSession('stop');

    clockOffsetMs = getTimeMs() - Date.now();
    handedness = options.handedness;
    currentSet = null;
    capture ??= openCapture(options);
    restartIdleTimer();

    const startedAt = formatTimestamp(Date.now());
    const idleSession =
      options.session ?? createSession({ id: createId(), playerId, sportId, source, startedAt });
    const session: Session = { ...idleSession, state: 'measuring', endedAt: null };
    state.setState({ session, endReason: null });
    emitEvent({ type: 'start', session });
  }

  return {
    state,
    startSession,
    endSession,
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pauseDetection() {
      if (capture) state.setState({ isPaused: true });
    },
    resumeDetection(set) {
      if (!capture) return;
      currentSet = set;
      detectionStartMs = capture.getLatestSampleMs();
      restartIdleTimer();
      state.setState({ isPaused: false });
    },
    clearSession() {
      endSession('stop');
      state.setState(state.getInitialState());
    },
    hasSwungSince: (timeMs) => capture?.hasSwungSince(timeMs) ?? false,
  };
}
