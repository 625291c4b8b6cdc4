import { summarizeSwing, type Swing, type SwingSummary } from '@/logic/models/swing';

import { SUMMARY_FORMAT, SWING_FORMAT } from '../formats/entityFormats';
import { createPagedCollection, type PagedCollection } from '../pagedCollection';
import type { StorageContext } from '../repository';
import {
  getKeySuffixes,
  getSwingKey,
  SWING_INDEX_KEY_PREFIX,
  SWING_KEY_PREFIX,
} from '../storageKeys';
import { isReadFailure, type ReadResult, type VersionedStorage } from '../versionedStorage';

/**
 * The stored swings and their summaries. A swing changes only while no stored page has its
 * summary, so wherever the app stops, each key has a matching summary or none.
 */
export interface SwingIndex {
  /** In ascending `startedAtMs`. The pages take that order, so the next launch needs no sort. */
  listSummaries: () => SwingSummary[];
  /** The stored swings without a summary, and those whose last read failed before this launch. */
  unverifiedIds: ReadonlySet<string>;
  /** The stored swings that are corrupt or have a newer version. */
  invalidIds: ReadonlySet<string>;
  /** Resolves to the results of those `ids` that are stored, and corrects the summaries in memory. */
  readSwings: (ids: readonly string[]) => Promise<Map<string, ReadResult<Swing>>>;
  writeSwings: (swings: readonly Swing[]) => Promise<void>;
  removeSwings: (ids: readonly string[]) => Promise<void>;
  /** Stores the corrections that reading has made. */
  writePages: () => Promise<void>;
}

export function writeSwingValues(
  storage: VersionedStorage,
  swings: readonly Swing[],
): Promise<void> {
  return storage.writeValues(
    swings.map((swing) => [getSwingKey(swing.id), swing]),
    SWING_FORMAT,
  );
}

/** Removes the summaries of deleted swings, and returns those `storedIds` that must be read. */
function reconcileSummaries(
  pages: PagedCollection<SwingSummary>,
  storedIds: readonly string[],
): Set<string> {
  const summaries = pages.listItems();
  // A set of every id takes a fifth of a launch with 100,000 swings, so the usual case builds none.
  const isEverySwingVerified =
    summaries.length === storedIds.length &&
    storedIds.every(pages.hasItem) &&
    !summaries.some((summary) => summary.hasReadFailed);
  if (isEverySwingVerified) return new Set();

  const unverifiedIds = new Set(storedIds);
  for (const { id, hasReadFailed } of summaries) {
    // iOS drops a key whose read has failed. Any other summary without a key was being deleted.
    if (!hasReadFailed && !unverifiedIds.delete(id)) pages.removeItem(id);
  }
  return unverifiedIds;
}

/** Reads the pages and compares them with the keys. Call the index's methods in the write queue. */
export async function openSwingIndex(
  { storage, reportError }: StorageContext,
  storedKeys: readonly string[],
): Promise<SwingIndex> {
  const pages = createPagedCollection(storage, storedKeys, {
    keyPrefix: SWING_INDEX_KEY_PREFIX,
    itemFormat: SUMMARY_FORMAT,
  });
  await pages.readPages();
  pages.discardDamagedPages();

  const unverifiedIds = reconcileSummaries(pages, getKeySuffixes(storedKeys, SWING_KEY_PREFIX));
  const invalidIds = new Set<string>();

  function isStored(id: string): boolean {
    return pages.hasItem(id) || unverifiedIds.has(id) || invalidIds.has(id);
  }

  function unindexSwing(id: string): void {
    pages.removeItem(id);
    unverifiedIds.delete(id);
    invalidIds.delete(id);
  }

  function indexSwing(swing: Swing): void {
    pages.putItem(summarizeSwing(swing));
    unverifiedIds.delete(swing.id);
    invalidIds.delete(swing.id);
  }

  /** Returns `result`, or `dropped` for a key that iOS dropped before this launch. */
  function applyReadResult(id: string, result: ReadResult<Swing>): ReadResult<Swing> {
    const summary = pages.getItem(id);
    if (result.status === 'missing' && summary?.hasReadFailed) {
      return applyReadResult(id, { status: 'dropped' });
    }

    if (result.status === 'valid') {
      if (!summary || summary.hasReadFailed) indexSwing(result.value);
    } else if (!isReadFailure(result)) {
      unindexSwing(id);
      if (result.status !== 'missing') invalidIds.add(id);
    } else if (summary) {
      pages.putItem({ ...summary, hasReadFailed: true });
      unverifiedIds.delete(id);
    }
    return result;
  }

  function invalidateSummaries(ids: readonly string[]): void {
    for (const id of ids.filter(pages.hasItem)) {
      pages.removeItem(id);
      unverifiedIds.add(id);
    }
  }

  /** The next launch can repair the index, so a failure only leaves the pages for a later write. */
  function tryWritePages(): Promise<void> {
    return pages.writeDirtyPages().catch(reportError);
  }

  return {
    listSummaries: () => pages.sortItems((summary) => summary.startedAtMs),
    unverifiedIds,
    invalidIds,
    async readSwings(ids) {
      const storedIds = ids.filter(isStored);
      const results = await storage.readValues(storedIds.map(getSwingKey), SWING_FORMAT);
      return new Map(storedIds.map((id, index) => [id, applyReadResult(id, results[index])]));
    },
    async writeSwings(swings) {
      const ids = swings.map((swing) => swing.id);
      invalidateSummaries(ids);
      if (ids.some(pages.isRemovalUnwritten)) await pages.writeDirtyPages();
      await writeSwingValues(storage, swings);
      swings.forEach(indexSwing);
      await tryWritePages();
    },
    async removeSwings(ids) {
      invalidateSummaries(ids);
      // On a full disk, the pages may fit only after the removal.
      await tryWritePages();
      await storage.removeKeys(ids.map(getSwingKey));
      ids.forEach(unindexSwing);
      await tryWritePages();
    },
    writePages: pages.writeDirtyPages,
  };
}
