import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import type { KeyValueStorage } from '@/services/types';
import { createSessionRepository } from '@/storage/sessionRepository';
import { createTaskQueue } from '@/storage/taskQueue';

export interface SessionState {
  sessionsById: ReadonlyMap<string, Session>;
  /** Resolves to false if storage cannot be read. */
  loadSessions: () => Promise<boolean>;
  /** Adds or replaces `session` synchronously. Resolves to false if the write fails. */
  saveSession: (session: Session) => Promise<boolean>;
  /** Keeps the existing session where an id is known. Rejects if the write fails. */
  importSessions: (sessions: readonly Session[]) => Promise<void>;
  /** Rejects on a storage error. */
  deleteAllSessions: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

/** A later session replaces an earlier one with the same id. */
function indexById(sessions: readonly Session[]): Map<string, Session> {
  return new Map(sessions.map((session) => [session.id, session]));
}

/** A watch keeps measuring while the phone app is not running, so only phone sessions count. */
function isMeasuringOnPhone(session: Session): boolean {
  return session.source === 'phone' && session.state === 'measuring';
}

export function createSessionStore({ storage }: { storage: KeyValueStorage }): SessionStore {
  const repository = createSessionRepository(storage);
  // A load ends with writes, which must not follow a deletion.
  const enqueueTask = createTaskQueue();

  return createStore<SessionState>((set, get) => {
    function writeSessions(sessions: readonly Session[]): Promise<void> {
      const sessionsById = new Map(get().sessionsById);
      for (const session of sessions) sessionsById.set(session.id, session);
      set({ sessionsById });
      return repository.writeSessions(sessions);
    }

    async function loadSessions(): Promise<boolean> {
      const storedSessions = await repository.loadSessions().catch(() => null);
      if (!storedSessions) return false;

      // A session already in memory was saved since launch, so it is current and may be running.
      const { sessionsById, saveSession } = get();
      const earlierSessions = storedSessions.filter(({ id }) => !sessionsById.has(id));
      set({ sessionsById: indexById([...earlierSessions, ...sessionsById.values()]) });
      await Promise.all(
        earlierSessions
          .filter(isMeasuringOnPhone)
          .map((session) => saveSession({ ...session, state: 'interrupted' })),
      );
      return true;
    }

    async function deleteAllSessions(): Promise<void> {
      // Cleared first, so that no caller finds a session to update while its page is removed.
      set({ sessionsById: new Map() });
      try {
        await repository.deleteAllSessions();
      } catch (error) {
        await loadSessions();
        throw error;
      }
    }

    return {
      sessionsById: new Map(),
      loadSessions: () => enqueueTask(loadSessions),
      async saveSession(session) {
        try {
          await writeSessions([session]);
          return true;
        } catch {
          return false;
        }
      },
      // Known sessions are written too, in case an earlier write of them failed.
      importSessions: (sessions) =>
        writeSessions(sessions.map((session) => get().sessionsById.get(session.id) ?? session)),
      deleteAllSessions: () => enqueueTask(deleteAllSessions),
    };
  });
}
