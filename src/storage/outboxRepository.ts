import compact from 'lodash/compact';

import type { OutboxEntry, OutboxRecord } from '@/logic/watch/delivery';

import { OUTBOX_RECORD_FORMAT } from './formats/entityFormats';
import type { StorageContext } from './repository';
import { OUTBOX_KEY_PREFIX } from './storageKeys';

/** The watch's entries that the phone has not acknowledged, one for each key. */
export interface OutboxRepository {
  /** Oldest first. */
  getEntries: () => OutboxEntry[];
  addEntry: (entry: OutboxEntry) => void;
  /** Returns false if none of `entryIds` was queued. */
  removeEntries: (entryIds: readonly string[]) => boolean;
}

async function readRecords({ storage, reportError }: StorageContext): Promise<OutboxRecord[]> {
  try {
    const keys = (await storage.listKeys()).filter((key) => key.startsWith(OUTBOX_KEY_PREFIX));
    const results = await storage.readValues(keys, OUTBOX_RECORD_FORMAT);
    return compact(results.map((result) => result.value)).sort(
      (first, second) => first.index - second.index,
    );
  } catch (error) {
    reportError(error);
    return [];
  }
}

/** Entries that cannot be read stay in storage for the next launch. */
export async function loadOutboxRepository(context: StorageContext): Promise<OutboxRepository> {
  const { storage, writeQueue } = context;
  let records = await readRecords(context);
  let lastIndex = records.at(-1)?.index ?? 0;

  async function writeRecordIfQueued(record: OutboxRecord): Promise<void> {
    if (!records.includes(record)) return;
    await storage.writeValues(
      [[OUTBOX_KEY_PREFIX + record.entry.id, record]],
      OUTBOX_RECORD_FORMAT,
    );
  }

  return {
    getEntries: () => records.map(({ entry }) => entry),
    addEntry(entry) {
      lastIndex += 1;
      const record = { index: lastIndex, entry };
      records.push(record);
      void writeQueue.enqueueWrite(() => writeRecordIfQueued(record));
    },
    removeEntries(entryIds) {
      const previousCount = records.length;
      records = records.filter(({ entry }) => !entryIds.includes(entry.id));
      if (records.length === previousCount) return false;
      void writeQueue.enqueueWrite(() =>
        storage.removeKeys(entryIds.map((id) => OUTBOX_KEY_PREFIX + id)),
      );
      return true;
    },
  };
}
