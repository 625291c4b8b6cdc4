import type { SwingSummary } from '@/logic/models/swing';
import type { OutboxEntry } from '@/logic/watch/messages';
import type { KeyValueStorage } from '@/services/types';
import { createDeliveryRepository, type DeliveryRecord } from '@/storage/deliveryRepository';

/** 24 KB of ids. The watch retransmits only its oldest batch, which has under 100 entries. */
const MAX_DELIVERED_ID_COUNT = 1000;

const EMPTY_RECORD: DeliveryRecord = { deliveredIds: [], pendingSwingIds: [], discardBeforeMs: 0 };

/**
 * Records which outbox entries were saved, so that a retransmission cannot restore a deleted swing.
 * Changes stay in memory until `writeLog`.
 */
interface DeliveryLog {
  /** Must resolve before any change. Reads storage until it succeeds once. */
  loadLog: () => Promise<void>;
  /** Does nothing if there is no unwritten change. Rejects if the write fails. */
  writeLog: () => Promise<void>;
  isDelivered: (entry: OutboxEntry) => boolean;
  /** True if the entry's swing, or else its session, started before all data was deleted. */
  isDiscarded: (entry: OutboxEntry) => boolean;
  markPending: (swingIds: readonly string[]) => void;
  markDelivered: (entryIds: readonly string[]) => void;
  /** Marks as delivered each pending swing that is in `savedSwings`. */
  confirmPendingSwings: (savedSwings: readonly SwingSummary[]) => void;
  discardEntriesBefore: (timeMs: number) => void;
}

function appendUnique(ids: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...ids, ...addedIds])];
}

function isDiscarded({ swing, session }: OutboxEntry, discardBeforeMs: number): boolean {
  // A future `discardBeforeMs` means that the clock was set back. It would discard new swings.
  if (discardBeforeMs > Date.now()) return false;
  return Date.parse((swing ?? session).startedAt) < discardBeforeMs;
}

export function createDeliveryLog(storage: KeyValueStorage): DeliveryLog {
  const repository = createDeliveryRepository(storage);
  let record = EMPTY_RECORD;
  let storedRecord: DeliveryRecord | null = null;

  function markDelivered(entryIds: readonly string[]): void {
    if (entryIds.length === 0) return;
    record = {
      ...record,
      deliveredIds: appendUnique(record.deliveredIds, entryIds).slice(-MAX_DELIVERED_ID_COUNT),
      pendingSwingIds: record.pendingSwingIds.filter((id) => !entryIds.includes(id)),
    };
  }

  return {
    async loadLog() {
      if (storedRecord !== null) return;
      storedRecord = (await repository.readValue()) ?? EMPTY_RECORD;
      record = storedRecord;
    },
    async writeLog() {
      const writtenRecord = record;
      if (storedRecord === null || storedRecord === writtenRecord) return;
      await repository.writeValue(writtenRecord);
      storedRecord = writtenRecord;
    },
    isDelivered: (entry) => record.deliveredIds.includes(entry.id),
    isDiscarded: (entry) => isDiscarded(entry, record.discardBeforeMs),
    markPending(swingIds) {
      record = { ...record, pendingSwingIds: appendUnique(record.pendingSwingIds, swingIds) };
    },
    markDelivered,
    confirmPendingSwings(savedSwings) {
      markDelivered(
        record.pendingSwingIds.filter((id) => savedSwings.some((swing) => swing.id === id)),
      );
    },
    discardEntriesBefore(discardBeforeMs) {
      record = { ...record, discardBeforeMs };
    },
  };
}
