import compact from 'lodash/compact';
import partition from 'lodash/partition';
import pLimit from 'p-limit';

import { getPlayer } from '@/logic/models/player';
import { correctStrokeSide } from '@/logic/players/moves';
import {
  isDiscarded,
  markDelivered,
  markPending,
  type DeliveryRecord,
  type OutboxEntry,
} from '@/logic/watch/delivery';
import { getSessionOwnerId } from '@/logic/watch/selectionLog';
import type { Services, Unsubscribe } from '@/services/types';
import { unpackOutboxEntry } from '@/storage/formats/packing';
import type { BatchMessage } from '@/storage/formats/watchMessages';
import type { Repositories } from '@/storage/repositories';
import { assertLoaded, assertWritten } from '@/storage/repository';
import { DELIVERY_RECORD_KEY, SELECTION_LOG_KEY, SESSIONS_KEY_PREFIX } from '@/storage/storageKeys';

import { createArrivalNotifier, type ArrivalNotifierDependencies } from './arrivalNotifier';
import type { PlayerStore } from '../players/playerStore';
import type { SessionStore } from '../sessions/sessionStore';

export interface SwingInboxDependencies extends ArrivalNotifierDependencies {
  services: Pick<Services, 'reportError'>;
  repositories: Repositories;
  sessionStore: SessionStore;
  playerStore: PlayerStore;
}

/** Saves each of the watch's outbox entries exactly once. */
interface SwingInbox {
  /** Starts to repair the delivery record after a stop or a failed write during a batch. */
  openInbox: () => Unsubscribe;
  /** Resolves to true if the watch can remove the batch's entries from its outbox. */
  receiveBatch: (batch: BatchMessage) => Promise<boolean>;
  /** Call regularly. Resets `discardBeforeMs` once the clock has been set back past it. */
  checkClock: () => void;
  /** Waits for the batches in progress. */
  discardEntriesBefore: (timeMs: number) => Promise<void>;
}

export function createSwingInbox(dependencies: SwingInboxDependencies): SwingInbox {
  const { services, sessionStore, playerStore, toastStore } = dependencies;
  const { deliveryRepository, selectionLogRepository, sessionRepository, swingRepository } =
    dependencies.repositories;
  const reportArrival = createArrivalNotifier(dependencies);
  // A batch takes several writes, and its retransmission must see the result of all of them.
  const runExclusively = pLimit(1);

  function getRecord(): DeliveryRecord {
    return deliveryRepository.state.getState().value;
  }

  // A swing is listed before it can be deleted, so this confirms it before it can be redelivered.
  function confirmListedSwings(): void {
    const { summaries } = swingRepository.state.getState();
    const listedIds = getRecord().pendingSwingIds.filter((id) =>
      summaries.findLast((swing) => swing.id === id),
    );
    if (listedIds.length > 0) {
      void deliveryRepository.updateValue((record) => markDelivered(record, listedIds));
    }
  }

  function hasDiscardedSwing({ swing }: OutboxEntry): boolean {
    return swing !== null && isDiscarded(swing, getRecord());
  }

  /** Only a swing stores a session, so the end of a deleted or moved one does not store it again. */
  function omitOrphanedEnds(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const { sessionsById } = sessionStore.getState();
    const swingSessionIds = entries.map(({ swing }) => swing?.sessionId);
    return entries.filter(
      ({ session: { id } }) => sessionsById.has(id) || swingSessionIds.includes(id),
    );
  }

  function checkClock(): void {
    if (getRecord().discardBeforeMs <= Date.now()) return;
    void deliveryRepository.updateValue((record) => ({ ...record, discardBeforeMs: 0 }));
  }

  /** A watch out of range has an outdated player. Returns null if the owner has been deleted. */
  function assignOwner(entry: OutboxEntry): OutboxEntry | null {
    const { id, session, swing } = entry;
    const playerId =
      sessionStore.getState().sessionsById.get(session.id)?.playerId ??
      getSessionOwnerId(selectionLogRepository.state.getState().value, session);
    if (playerId === null) return null;
    if (playerId === session.playerId) return entry;

    const { players } = playerStore.getState();
    const sideEdit =
      swing &&
      correctStrokeSide(swing, getPlayer(players, swing.playerId), getPlayer(players, playerId));
    return {
      id,
      session: { ...session, playerId },
      swing: swing && { ...swing, ...sideEdit, playerId },
    };
  }

  async function saveBatch(batch: BatchMessage): Promise<void> {
    await assertLoaded(deliveryRepository, DELIVERY_RECORD_KEY);
    await assertLoaded(sessionRepository, SESSIONS_KEY_PREFIX);
    await assertLoaded(selectionLogRepository, SELECTION_LOG_KEY);
    checkClock();
    const newEntries = batch.entries
      .filter(({ id }) => !getRecord().deliveredIds.includes(id))
      .map(unpackOutboxEntry);
    const [discardedEntries, keptEntries] = partition(newEntries, hasDiscardedSwing);
    if (discardedEntries.length > 0) {
      toastStore.getState().showMessage({ messageKey: 'watch.swingsDiscarded' });
    }
    const entries = compact(omitOrphanedEnds(keptEntries).map(assignOwner));
    if (entries.length === 0) return;
    const sessions = entries.map((entry) => entry.session);
    const swings = compact(entries.map((entry) => entry.swing));
    const swingIds = swings.map((swing) => swing.id);

    // First, because a selected session could be deleted while an earlier write is awaited.
    await assertWritten(
      sessionStore.getState().saveMeasuredSessions(sessions),
      SESSIONS_KEY_PREFIX,
    );
    // Written ahead, so that the ids are known if the app stops right after the swings' write.
    await assertWritten(
      deliveryRepository.updateValue((record) => markPending(record, swingIds)),
      DELIVERY_RECORD_KEY,
    );
    await swingRepository.importSwings(swings);
    await deliveryRepository.updateValue((record) =>
      markDelivered(
        record,
        entries.map((entry) => entry.id),
      ),
    );
    reportArrival(swings, batch.hasMoreEntries);
  }

  return {
    openInbox() {
      void deliveryRepository.loadData().then(confirmListedSwings);
      return swingRepository.state.subscribe(confirmListedSwings);
    },
    checkClock,
    async receiveBatch(batch) {
      try {
        await runExclusively(() => saveBatch(batch));
        return true;
      } catch (error) {
        services.reportError(error);
        return false;
      }
    },
    async discardEntriesBefore(discardBeforeMs) {
      await runExclusively(() =>
        deliveryRepository.updateValue((record) => ({ ...record, discardBeforeMs })),
      );
    },
  };
}
