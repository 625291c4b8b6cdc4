import { z } from 'zod';

import { outboxEntrySchema } from '@/logic/watch/messages';
import type { KeyValueStorage } from '@/services/types';

import { getValidValues, readValues } from './batchOperations';
import { OUTBOX_KEY_PREFIX } from './storageKeys';
import { encodeValue } from './versionedValue';

const outboxRecordSchema = z.object({ index: z.int(), entry: outboxEntrySchema });
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

/** The watch's unacknowledged entries, one for each key. Operations reject on a storage error. */
interface OutboxRepository {
  /** Resolves to the readable records in ascending `index`. The others stay in storage. */
  readRecords: () => Promise<OutboxRecord[]>;
  writeRecord: (record: OutboxRecord) => Promise<void>;
  removeRecord: (entryId: string) => Promise<void>;
}

export function createOutboxRepository(storage: KeyValueStorage): OutboxRepository {
  return {
    async readRecords() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(OUTBOX_KEY_PREFIX));
      const records = getValidValues(await readValues(storage, keys, outboxRecordSchema));
      return records.sort((first, second) => first.index - second.index);
    },
    writeRecord: (record) =>
      storage.setItem(OUTBOX_KEY_PREFIX + record.entry.id, encodeValue(record)),
    removeRecord: (entryId) => storage.removeItem(OUTBOX_KEY_PREFIX + entryId),
  };
}
