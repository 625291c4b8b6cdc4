import { z } from 'zod';

import { summarizeSwing, swingSchema, type SwingSummary } from '@/logic/models/swing';
import { splitIntoBatches } from '@/logic/splitIntoBatches';
import type { KeyValueStorage } from '@/services/types';

import { removeKeys } from './batchOperations';
import {
  putItem,
  readPagedCollection,
  removeItem,
  writeDirtyPages,
  type PagedCollection,
} from './pagedCollection';
import { getKeySuffixes, SWING_INDEX_KEY_PREFIX, SWING_KEY_PREFIX } from './storageKeys';
import { readSwingValues } from './swingValues';

// Bounds the samples held in memory, and the time that the JS thread is blocked, in a rebuild.
const REBUILD_BATCH_SWING_COUNT = 100;

// The ids skip their pattern, which is most of the validation time. Each `id` must match a key.
const swingSummarySchema = swingSchema
  .pick({ sportId: true, durationMs: true, maxSpeedKmh: true, strokeSide: true })
  .extend({
    id: z.string(),
    sessionId: z.string(),
    playerId: z.string(),
    utcOffsetMinutes: z.number(),
    startedAtMs: z.number(),
    hasNote: z.boolean(),
  });

export type SwingIndex = PagedCollection<SwingSummary>;

/** Ignores a failed write: the pages stay dirty, and the next launch repairs the stored index. */
export async function tryWriteIndex(index: SwingIndex): Promise<void> {
  await writeDirtyPages(index).catch(() => undefined);
}

function removeOrphanedSummaries(index: SwingIndex, storedIds: ReadonlySet<string>): void {
  for (const id of index.pagesByItemId.keys()) {
    if (!storedIds.has(id)) removeItem(index, id);
  }
}

/** Adds the summary of each readable swing in `ids`. Resolves to the number of read errors. */
async function indexStoredSwings(index: SwingIndex, ids: readonly string[]): Promise<number> {
  let readErrorCount = 0;
  for (const batch of splitIntoBatches(ids, REBUILD_BATCH_SWING_COUNT)) {
    for (const result of await readSwingValues(index.storage, batch)) {
      if (result.status === 'valid') putItem(index, summarizeSwing(result.value));
      if (result.status === 'readFailed') readErrorCount += 1;
    }
  }
  return readErrorCount;
}

/**
 * Reads the index and reconciles it with the swing keys: a summary without a key is removed, and a
 * key without a summary is read and indexed. Rejects if read errors leave no swing to show.
 */
export async function loadSwingIndex(storage: KeyValueStorage): Promise<SwingIndex> {
  const storedKeys = await storage.getAllKeys();
  const index = await readPagedCollection<SwingSummary>({
    storage,
    storedKeys,
    keyPrefix: SWING_INDEX_KEY_PREFIX,
    itemSchema: swingSummarySchema,
  });

  const storedIds = getKeySuffixes(storedKeys, SWING_KEY_PREFIX);
  const unindexedIds = storedIds.filter((id) => !index.pagesByItemId.has(id));
  const matchedCount = storedIds.length - unindexedIds.length;
  if (matchedCount < index.pagesByItemId.size) removeOrphanedSummaries(index, new Set(storedIds));
  const readErrorCount = await indexStoredSwings(index, unindexedIds);
  if (readErrorCount > 0 && index.pagesByItemId.size === 0) {
    throw new Error(`No swing is readable, and ${readErrorCount} reads failed`);
  }

  await removeKeys(storage, index.damagedPageKeys).catch(() => undefined);
  await tryWriteIndex(index);
  return index;
}
