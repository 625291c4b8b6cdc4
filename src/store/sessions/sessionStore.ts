import type { StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

/** A change applies synchronously, and resolves to false if its first write fails. */
export interface SessionState {
  /** A session is stored with its first swing. */
  sessionsById: ReadonlyMap<string, Session>;
  /** Adds `sessions`. For a known id, it changes only the fields that measuring changes. */
  saveMeasuredSessions: (sessions: readonly Session[]) => Promise<boolean>;
  /** Adds the members of `sessions` whose id is unknown. */
  importSessions: (sessions: readonly Session[]) => Promise<boolean>;
}

export type SessionStore = StoreApi<SessionState>;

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

  return createMirrorStore([state], () => ({ sessionsById: state.getState().itemsById }), {
    saveMeasuredSessions: (sessions: readonly Session[]) =>
      saveItems(sessions.map(mergeMeasuredFields)),
    importSessions: (sessions: readonly Session[]) =>
      saveItems(sessions.filter(({ id }) => !state.getState().itemsById.has(id))),
  });
}
