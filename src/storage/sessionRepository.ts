import { sessionSchema, type Session } from '@/logic/models/session';
import type { KeyValueStorage } from '@/services/types';

import { removeKeysWithPrefix } from './batchOperations';
import {
  listItems,
  putItem,
  readPagedCollection,
  writeDirtyPages,
  type PagedCollection,
} from './pagedCollection';
import { SESSIONS_KEY_PREFIX } from './storageKeys';
import { createTaskQueue } from './taskQueue';

/** Operations run in call order, and reject on a storage error. */
interface SessionRepository {
  /** Skips unreadable pages, leaves them in storage, and reads them again at the next call. */
  loadSessions: () => Promise<Session[]>;
  /** Adds or replaces by id. After a failed write, the next call writes these sessions too. */
  writeSessions: (sessions: readonly Session[]) => Promise<void>;
  deleteAllSessions: () => Promise<void>;
}

/** A read error can be transient, but reading again would drop the unwritten changes. */
function isReadRetryable({ damagedPageKeys, dirtyPages }: PagedCollection<Session>): boolean {
  return damagedPageKeys.length > 0 && dirtyPages.size === 0;
}

export function createSessionRepository(storage: KeyValueStorage): SessionRepository {
  const enqueueTask = createTaskQueue();
  let collection: PagedCollection<Session> | null = null;

  async function readCollection(): Promise<PagedCollection<Session>> {
    return readPagedCollection({
      storage,
      storedKeys: await storage.getAllKeys(),
      keyPrefix: SESSIONS_KEY_PREFIX,
      itemSchema: sessionSchema,
    });
  }

  async function loadSessions(): Promise<Session[]> {
    if (collection === null || isReadRetryable(collection)) collection = await readCollection();
    return listItems(collection);
  }

  async function writeSessions(sessions: readonly Session[]): Promise<void> {
    collection ??= await readCollection();
    // An invalid session would make its whole page unreadable.
    for (const session of sessions) putItem(collection, sessionSchema.parse(session));
    await writeDirtyPages(collection);
  }

  async function deleteAllSessions(): Promise<void> {
    collection = null;
    await removeKeysWithPrefix(storage, SESSIONS_KEY_PREFIX);
  }

  return {
    loadSessions: () => enqueueTask(loadSessions),
    writeSessions: (sessions) => enqueueTask(() => writeSessions(sessions)),
    deleteAllSessions: () => enqueueTask(deleteAllSessions),
  };
}
