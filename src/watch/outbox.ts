import type { OutboxEntry } from '@/logic/watch/messages';
import type { KeyValueStorage } from '@/services/types';
import { createTaskQueue } from '@/storage/taskQueue';
import { createOutboxRepository, type OutboxRecord } from '@/storage/watchOutboxRepository';

/** The entries that the phone has not acknowledged. Changes stay in memory until `writeOutbox`. */
export interface Outbox {
  /** Oldest first. */
  getEntries: () => OutboxEntry[];
  addEntry: (entry: OutboxEntry) => void;
  /** Returns false if none of `entryIds` was queued. */
  removeEntries: (entryIds: readonly string[]) => boolean;
  /** Never rejects: the next call retries whatever failed. */
  writeOutbox: () => Promise<void>;
}

function getEntryIds(records: readonly OutboxRecord[]): Set<string> {
  return new Set(records.map(({ entry }) => entry.id));
}

/** Entries that cannot be read stay in storage for the next launch. */
export async function loadOutbox(storage: KeyValueStorage): Promise<Outbox> {
  const repository = createOutboxRepository(storage);
  const enqueueTask = createTaskQueue();
  let records: OutboxRecord[] = await repository.readRecords().catch(() => []);
  let lastIndex = records.at(-1)?.index ?? 0;
  const storedIds = getEntryIds(records);

  async function removeAcknowledgedRecords(): Promise<void> {
    const queuedIds = getEntryIds(records);
    for (const entryId of [...storedIds].filter((id) => !queuedIds.has(id))) {
      await repository.removeRecord(entryId);
      storedIds.delete(entryId);
    }
  }

  async function writeNewRecords(): Promise<void> {
    for (const record of records.filter(({ entry }) => !storedIds.has(entry.id))) {
      await repository.writeRecord(record);
      storedIds.add(record.entry.id);
    }
  }

  return {
    getEntries: () => records.map(({ entry }) => entry),
    addEntry(entry) {
      lastIndex += 1;
      records.push({ index: lastIndex, entry });
    },
    removeEntries(entryIds) {
      const previousCount = records.length;
      records = records.filter(({ entry }) => !entryIds.includes(entry.id));
      return records.length < previousCount;
    },
    async writeOutbox() {
      // Removal goes first, because it frees the space that a write may lack.
      await Promise.allSettled([
        enqueueTask(removeAcknowledgedRecords),
        enqueueTask(writeNewRecords),
      ]);
    },
  };
}
