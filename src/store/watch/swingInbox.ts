import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import type { BatchMessage, OutboxEntry } from '@/logic/watch/messages';
import type { KeyValueStorage, Unsubscribe } from '@/services/types';
import { createTaskQueue } from '@/storage/taskQueue';

import { createArrivalNotifier, type ArrivalNotifierDependencies } from './arrivalNotifier';
import { createDeliveryLog } from './deliveryLog';
import type { SessionStore } from '../sessions/sessionStore';
import type { SwingStore } from '../swings/swingStore';

export interface SwingInboxDependencies extends ArrivalNotifierDependencies {
  storage: KeyValueStorage;
  sessionStore: SessionStore;
  swingStore: SwingStore;
}

/** Saves each of the watch's outbox entries exactly once. */
export interface SwingInbox {
  /** Starts to repair the delivery log after a stop or a failed write during a batch. */
  openInbox: () => Unsubscribe;
  /** Resolves to true if the watch can remove the batch's entries from its outbox. */
  receiveBatch: (batch: BatchMessage) => Promise<boolean>;
  /** Waits for the batches in progress. Rejects on a read error, but not on a full disk. */
  discardEntriesBefore: (timeMs: number) => Promise<void>;
}

function getSwings(entries: readonly OutboxEntry[]): Swing[] {
  return entries.map((entry) => entry.swing).filter((swing) => swing !== null);
}

async function saveLatestSessions(
  sessionStore: SessionStore,
  entries: readonly OutboxEntry[],
): Promise<void> {
  const sessionsById = new Map<string, Session>(
    entries.map(({ session }) => [session.id, session]),
  );
  for (const session of sessionsById.values()) {
    const isSaved = await sessionStore.getState().saveSession(session);
    if (!isSaved) throw new Error(`Writing session ${session.id} failed`);
  }
}

export function createSwingInbox(dependencies: SwingInboxDependencies): SwingInbox {
  const { storage, sessionStore, swingStore } = dependencies;
  const log = createDeliveryLog(storage);
  const notifier = createArrivalNotifier(dependencies);
  const enqueueTask = createTaskQueue();

  // A swing is listed before it can be deleted, so this confirms it before it can be redelivered.
  // A failed write is retried at the next change of the list.
  async function reconcileLog(): Promise<void> {
    log.confirmPendingSwings(swingStore.getState().summaries);
    await log.writeLog().catch(() => undefined);
  }

  function selectNewEntries({ entries }: BatchMessage): OutboxEntry[] {
    const { sessionsById } = sessionStore.getState();
    const keptEntries = entries.filter((entry) => !log.isDiscarded(entry));

    // A session can continue past the deletion of all data, and its later swings store it again.
    function isEndOfKeptSession({ swing, session: { id } }: OutboxEntry): boolean {
      if (swing !== null) return false;
      return sessionsById.has(id) || keptEntries.some((entry) => entry.session.id === id);
    }

    return entries
      .filter((entry) => !log.isDelivered(entry))
      .filter((entry) => keptEntries.includes(entry) || isEndOfKeptSession(entry));
  }

  async function saveBatch(batch: BatchMessage): Promise<void> {
    await log.loadLog();
    const entries = selectNewEntries(batch);
    if (entries.length === 0) return;
    const swings = getSwings(entries);

    // First, because a selected session could be deleted while an earlier write is awaited.
    await saveLatestSessions(sessionStore, entries);
    // Written ahead, so that the ids are known if the app stops right after the swings' write.
    log.markPending(swings.map((swing) => swing.id));
    await log.writeLog();
    await swingStore.getState().importSwings(swings);
    log.markDelivered(entries.map((entry) => entry.id));
    await reconcileLog();
    notifier.reportSavedSwings(swings, batch.hasMoreEntries);
  }

  return {
    openInbox() {
      enqueueTask(log.loadLog).then(reconcileLog, () => undefined);
      return swingStore.subscribe(reconcileLog);
    },
    async receiveBatch(batch) {
      try {
        await enqueueTask(() => saveBatch(batch));
        return true;
      } catch {
        notifier.reportFailure();
        return false;
      }
    },
    discardEntriesBefore: (timeMs) =>
      enqueueTask(async () => {
        await log.loadLog();
        log.discardEntriesBefore(timeMs);
        await reconcileLog();
      }),
  };
}
