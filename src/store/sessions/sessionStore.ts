import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import { endWorkoutEarly } from '@/logic/workouts/workoutMachine';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

/** A change applies synchronously, and resolves to false if its first write fails. */
export interface SessionState {
  /** A free session is stored with its first swing, and a workout from its start. */
  sessionsById: ReadonlyMap<string, Session>;
  /** Adds `sessions`. For a known id, it changes only the fields that measuring changes. */
  saveMeasuredSessions: (sessions: readonly Session[]) => Promise<boolean>;
  /** Adds the members of `sessions` whose id is unknown, and the titles that known ones lack. */
  importSessions: (sessions: readonly Session[]) => Promise<boolean>;
  /** An empty `title` removes it. Does nothing for an unknown `sessionId`. */
  setSessionTitle: (sessionId: string, title: string) => Promise<boolean>;
  markRestSuggested: (sessionId: string) => Promise<boolean>;
}

export type SessionStore = StoreApi<SessionState>;

/** A workout continues only on the phone that started it. */
function endActiveWorkout(session: Session): Session {
  return session.workout ? { ...session, workout: endWorkoutEarly(session.workout) } : session;
}

export function createSessionStore({ sessionRepository }: Repositories): SessionStore {
  const { state, saveItems } = sessionRepository;

  function mergeMeasuredFields(session: Session): Session {
    const storedSession = state.getState().itemsById.get(session.id) ?? session;
    return {
      ...storedSession,
      state: session.state,
      endedAt: session.endedAt,
      swingCount: session.swingCount,
    };
  }

  /** Returns no session if `session` adds nothing. */
  function mergeImportedSession(session: Session): Session[] {
    const storedSession = state.getState().itemsById.get(session.id);
    if (!storedSession) return [endActiveWorkout(session)];
    return session.title && !storedSession.title
      ? [{ ...storedSession, title: session.title }]
      : [];
  }

  function updateSession(sessionId: string, patch: Partial<Session>): Promise<boolean> {
    const session = state.getState().itemsById.get(sessionId);
    return saveItems(session ? [{ ...session, ...patch }] : []);
  }

  return createMirrorStore([state], () => ({ sessionsById: state.getState().itemsById }), {
    saveMeasuredSessions: (sessions: readonly Session[]) =>
      saveItems(sessions.map(mergeMeasuredFields)),
    importSessions: (sessions: readonly Session[]) =>
      saveItems(sessions.flatMap(mergeImportedSession)),
    setSessionTitle: (sessionId: string, title: string) =>
      updateSession(sessionId, { title: title || undefined }),
    markRestSuggested: (sessionId: string) => updateSession(sessionId, { isRestSuggested: true }),
  });
}
