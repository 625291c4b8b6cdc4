import type { StoreApi } from 'zustand/vanilla';

import { mergeSession } from '@/logic/backup/itemMerge';
import type { Session } from '@/logic/models/session';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

/** A change applies synchronously, and resolves to false if its first write fails. */
interface SessionState {
  /** A free session is stored with its first swing, and that of a workout or a contest before it. */
  sessionsById: ReadonlyMap<string, Session>;
  /** Adds `sessions`. For a known id, it changes only the fields that measuring changes. */
  saveMeasuredSessions: (sessions: readonly Session[]) => Promise<boolean>;
  /** Adds `sessions` as ended ones. For a known id, it adds only what the stored session lacks. */
  importSessions: (sessions: readonly Session[]) => Promise<boolean>;
  /** An empty `title` removes it. Does nothing for an unknown `sessionId`. */
  setSessionTitle: (sessionId: string, title: string) => Promise<boolean>;
  markRestSuggested: (sessionId: string) => Promise<boolean>;
}

export type SessionStore = StoreApi<SessionState>;

function mergeMeasuredFields(stored: Session | undefined, measured: Session): Session {
  const { state, endedAt, swingCount } = measured;
  return stored ? { ...stored, state, endedAt, swingCount } : measured;
}

export function createSessionStore({ sessionRepository }: Repositories): SessionStore {
  const { state, saveItems, mergeItems } = sessionRepository;

  function updateSession(sessionId: string, patch: Partial<Session>): Promise<boolean> {
    const session = state.getState().itemsById.get(sessionId);
    return saveItems(session ? [{ ...session, ...patch }] : []);
  }

  return createMirrorStore([state], () => ({ sessionsById: state.getState().itemsById }), {
    saveMeasuredSessions: (sessions: readonly Session[]) =>
      mergeItems(sessions, mergeMeasuredFields),
    importSessions: (sessions: readonly Session[]) => mergeItems(sessions, mergeSession),
    setSessionTitle: (sessionId: string, title: string) =>
      updateSession(sessionId, { title: title || undefined }),
    markRestSuggested: (sessionId: string) => updateSession(sessionId, { isRestSuggested: true }),
  });
}
