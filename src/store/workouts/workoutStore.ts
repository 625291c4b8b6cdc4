import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSession, type Session } from '@/logic/models/session';
import type { SwingSummary } from '@/logic/models/swing';
import type { Workout, WorkoutPlan } from '@/logic/models/workout';
import { selectSessionSwings } from '@/logic/stats/sessionStats';
import {
  countSetSwings,
  createWorkout,
  endWorkoutEarly,
  getRemainingRestMs,
  reduceWorkout,
  type WorkoutEvent,
} from '@/logic/workouts/workoutMachine';
import { createId } from '@/services/createId';
import { onHistoryComplete } from '@/storage/loadChecks';
import type { Repositories } from '@/storage/repositories';

import { announcePhase } from './workoutCues';
import type { MeasurementStore } from '../measurement/measurementStore';
import type { SessionController } from '../measurement/sessionController';
import { createMirrorStore } from '../mirrorStore';
import type { PlayCue } from '../modes/cuePlayer';
import type { ModeStore } from '../modes/modeStore';
import { subscribeDeferred } from '../modes/subscribeDeferred';
import type { PlayerStore } from '../players/playerStore';
import type { SettingsStore } from '../settings/settingsStore';

export type WorkoutSession = Session & { workout: Workout };

interface WorkoutActions {
  /** Starts `plan` for the selected player and sport. It asks first if a mode is active. */
  startWorkout: (plan: WorkoutPlan) => void;
  /** Continues after an interruption, the idle timeout or a restart. */
  resumeWorkout: () => void;
  skipRest: () => void;
  extendRest: () => void;
  /** Keeps the swings. A workout without swings leaves no session. */
  endWorkout: () => void;
}

interface WorkoutStatus {
  /** The session of the workout that is running or paused. */
  activeWorkout: WorkoutSession | null;
}

type WorkoutState = WorkoutStatus & WorkoutActions;
export type WorkoutStore = StoreApi<WorkoutState>;

interface WorkoutStoreDependencies {
  repositories: Repositories;
  sessionController: SessionController;
  measurementStore: MeasurementStore;
  modeStore: ModeStore;
  playerStore: PlayerStore;
  settingsStore: SettingsStore;
  playCue: PlayCue;
}

function hasActiveWorkout(session: Session | undefined): session is WorkoutSession {
  return session?.workout?.status === 'active';
}

function isSamePhase(first: Workout, second: Workout): boolean {
  return first.setIndex === second.setIndex && (first.rest === null) === (second.rest === null);
}

/** Feeds the workout machine with events, stores its state, and drives the session controller. */
export function createWorkoutStore({
  repositories,
  sessionController,
  measurementStore,
  modeStore,
  playerStore,
  settingsStore,
  playCue,
}: WorkoutStoreDependencies): WorkoutStore {
  const { sessionRepository, swingRepository } = repositories;
  const activeSessionId = createStore<string | null>(() => null);
  let restTimer: ReturnType<typeof setTimeout> | undefined;

  function getActiveSession(): WorkoutSession | null {
    const sessionId = activeSessionId.getState();
    if (sessionId === null) return null;
    const session = sessionRepository.state.getState().itemsById.get(sessionId);
    return hasActiveWorkout(session) ? session : null;
  }

  function getSwings(sessionId: string): SwingSummary[] {
    return selectSessionSwings(swingRepository.state.getState().summaries, sessionId);
  }

  function getSelection(): Pick<Session, 'playerId' | 'sportId'> {
    return {
      playerId: playerStore.getState().selectedPlayer.id,
      sportId: settingsStore.getState().settings.defaultSport,
    };
  }

  function isSelected({ playerId, sportId }: Session): boolean {
    return isEqual({ playerId, sportId }, getSelection());
  }

  function isRunning(): boolean {
    const { session } = sessionController.state.getState();
    return session?.id === activeSessionId.getState() && session?.state === 'measuring';
  }

  /** Makes the detection, the cues and the mode follow a workout that has entered a new phase. */
  function enterPhase({ id, workout }: WorkoutSession): void {
    const { plan, status, setIndex, rest } = workout;
    if (isRunning()) announcePhase(playCue, workout, countSetSwings(getSwings(id), setIndex));

    if (status !== 'active') endWorkout();
    else if (!isRunning()) dispatchEvent({ type: 'pause' });
    else if (rest) sessionController.pauseDetection();
    else sessionController.resumeDetection({ index: setIndex, kind: plan.sets[setIndex].kind });
  }

  function scheduleRestEnd({ rest }: Workout): void {
    clearTimeout(restTimer);
    if (rest === null || rest.runningSinceMs === null) return;
    const delayMs = getRemainingRestMs(rest, Date.now());
    restTimer = setTimeout(() => dispatchEvent({ type: 'timerFired' }), delayMs);
  }

  function dispatchEvent(event: WorkoutEvent): void {
    const previousSession = getActiveSession();
    if (!previousSession) return;
    const workout = reduceWorkout(previousSession.workout, event, Date.now());
    scheduleRestEnd(workout);
    if (isEqual(workout, previousSession.workout)) return;

    const session = { ...previousSession, workout };
    void sessionRepository.saveItems([session]);
    if (!isSamePhase(workout, previousSession.workout)) enterPhase(session);
  }

  function dispatchSwings(): void {
    const sessionId = activeSessionId.getState();
    if (sessionId !== null) dispatchEvent({ type: 'swingsChanged', swings: getSwings(sessionId) });
  }

  function activateSession(sessionId: string): void {
    activeSessionId.setState(sessionId);
    modeStore.getState().enterMode({ kind: 'workout', endMode: endWorkout });
  }

  function closeSession(sessionId: string): void {
    const session = sessionRepository.state.getState().itemsById.get(sessionId);
    const swings = getSwings(sessionId);
    if (swings.length === 0) void sessionRepository.deleteItems([sessionId]);
    else if (hasActiveWorkout(session)) {
      // After a kill, the stored workout can be one swing behind.
      const workout = reduceWorkout(session.workout, { type: 'swingsChanged', swings }, Date.now());
      void sessionRepository.saveItems([{ ...session, workout: endWorkoutEarly(workout) }]);
    }
  }

  function resumeWorkout(): void {
    const pausedSession = getActiveSession();
    if (!pausedSession || isRunning()) return;
    if (!measurementStore.getState().startPhoneSession(pausedSession)) return;
    dispatchEvent({ type: 'resume' });
    enterPhase(pausedSession);
  }

  function startWorkout(plan: WorkoutPlan): void {
    const startedAt = new Date().toISOString();
    const session: WorkoutSession = {
      ...createSession({ ...getSelection(), id: createId(), source: 'phone', startedAt }),
      workout: createWorkout(plan),
    };
    if (!measurementStore.getState().startPhoneSession(session)) return;
    void sessionRepository.saveItems([session]);
    activateSession(session.id);
    enterPhase(session);
  }

  function endWorkout(): void {
    // Stopping can emit one last swing, which can complete the workout.
    if (sessionController.state.getState().session?.id === activeSessionId.getState()) {
      sessionController.endSession('stop');
    }
    const sessionId = activeSessionId.getState();
    if (sessionId === null) return;
    clearTimeout(restTimer);
    activeSessionId.setState(null);
    closeSession(sessionId);
    modeStore.getState().leaveMode('workout');
  }

  /** Activates the workout of a killed app in its paused state, or ends it if the phone is in other use. */
  function restoreWorkout(): void {
    for (const session of sessionRepository.listItems()) {
      if (!hasActiveWorkout(session) || session.id === activeSessionId.getState()) continue;
      const { session: phoneSession, source } = measurementStore.getState();
      const isIdle = !phoneSession && source === 'phone' && !modeStore.getState().activeMode;
      if (isIdle && isSelected(session)) {
        activateSession(session.id);
        dispatchEvent({ type: 'pause' });
        dispatchSwings();
      } else {
        closeSession(session.id);
      }
    }
  }

  /** Follows a deleted or restored swing. Ends a workout whose session or player is deleted. */
  function reconcileWorkout(): void {
    if (activeSessionId.getState() === null) return;
    const session = getActiveSession();
    if (session && isSelected(session)) dispatchSwings();
    else endWorkout();
  }

  sessionController.onEvent((event) => {
    if (!('session' in event) || event.session.id !== activeSessionId.getState()) return;
    if (event.type === 'swing') dispatchSwings();
    if (event.type === 'end') dispatchEvent({ type: 'pause' });
  });

  onHistoryComplete(repositories, restoreWorkout);

  subscribeDeferred(
    [sessionRepository.state, swingRepository.state, playerStore],
    reconcileWorkout,
  );

  return createMirrorStore<WorkoutStatus, WorkoutActions>(
    [activeSessionId, sessionRepository.state],
    () => ({ activeWorkout: getActiveSession() }),
    {
      startWorkout: (plan) => modeStore.getState().guardChange(() => startWorkout(plan)),
      resumeWorkout,
      endWorkout,
      skipRest: () => dispatchEvent({ type: 'skipRest' }),
      extendRest: () => dispatchEvent({ type: 'extendRest' }),
    },
  );
}
