import {
  summarizeSwing,
  type Swing,
  type SwingEdit,
  type SwingSummary,
} from '@/logic/models/swing';
import { getValidValues, type ReadResult } from '@/storage/batchOperations';
import type { SwingRepository } from '@/storage/swingRepository';

import type { ToastStore } from '../toastStore';
import { completeLoad, removeSummaries, upsertSummaries, type SwingList } from './swingList';
import type { SwingSaver } from './swingSaver';

export interface SwingContext {
  repository: SwingRepository;
  saver: SwingSaver;
  toastStore: ToastStore;
  getList: () => SwingList;
  updateList: (update: (list: SwingList) => Partial<SwingList>) => void;
}

/** An import in batches. The list changes once, so screens do not recompute for each batch. */
export interface SwingImport {
  /** Skips known ids. Resolves to the number of swings written, and rejects if a write fails. */
  importBatch: (swings: readonly Swing[]) => Promise<number>;
  /** Lists every swing written so far. Call it also after a failure. */
  finishImport: () => void;
}

export interface SwingBatch {
  swings: Swing[];
  /** The swings that exist in storage and could not be read. */
  unreadableCount: number;
}

export async function loadSwings({ repository, updateList }: SwingContext): Promise<void> {
  updateList(() => ({ loadStatus: 'loading', records: {} }));
  const summaries = await repository.loadSummaries().catch(() => null);
  updateList((list) =>
    summaries ? completeLoad(list, summaries) : { loadStatus: 'failed', records: {} },
  );
}

export async function listSwingIds(context: SwingContext): Promise<string[]> {
  const { repository, getList } = context;
  if (getList().loadStatus !== 'ready') await loadSwings(context);
  if (getList().loadStatus === 'failed') throw new Error('Loading the swing index failed');
  const storedIds = await repository.listStoredIds();
  const listedIds = getList().summaries.map((summary) => summary.id);
  return [...new Set(listedIds.concat(storedIds))];
}

/** Reads pending swings from memory. A missing or invalid swing leaves the list and the index. */
async function readResults(
  { repository, saver, updateList }: SwingContext,
  ids: readonly string[],
): Promise<ReadResult<Swing>[]> {
  const pendingSwings = ids.map((id) => saver.pendingSwingsById.get(id));
  const storedResults = await repository.readSwings(ids);
  const results = pendingSwings.map((swing, index): ReadResult<Swing> =>
    swing ? { status: 'valid', value: swing } : storedResults[index],
  );

  // A read error can be transient, so it keeps the swing listed.
  const invalidIds = ids.filter(
    (_, index) => results[index].status !== 'valid' && results[index].status !== 'readFailed',
  );
  if (invalidIds.length > 0) {
    updateList((list) => removeSummaries(list, invalidIds));
    void repository.unindexSwings(invalidIds);
  }
  return results;
}

export async function readSwing(context: SwingContext, id: string): Promise<Swing | null> {
  const [result] = await readResults(context, [id]);
  if (result.status === 'readFailed') throw new Error(`Reading swing ${id} failed`);
  return result.status === 'valid' ? result.value : null;
}

export async function readSwings(
  context: SwingContext,
  ids: readonly string[],
): Promise<SwingBatch> {
  const results = await readResults(context, ids);
  const swings = getValidValues(results);
  const existingCount = results.filter((result) => result.status !== 'missing').length;
  return { swings, unreadableCount: existingCount - swings.length };
}

export function saveSwing({ saver, updateList }: SwingContext, swing: Swing): Promise<void> {
  // The saver goes first, so that a subscriber to the list can already read the swing.
  const firstAttempt = saver.saveSwing(swing);
  updateList((list) => upsertSummaries(list, [summarizeSwing(swing)]));
  return firstAttempt;
}

export function beginImport({ repository, saver, updateList }: SwingContext): SwingImport {
  const summaries: SwingSummary[] = [];
  return {
    async importBatch(swings) {
      const previousCount = summaries.length;
      const candidates = swings.filter((swing) => !saver.pendingSwingsById.has(swing.id));
      await repository.importSwings(candidates, (swing) => summaries.push(summarizeSwing(swing)));
      return summaries.length - previousCount;
    },
    finishImport: () => updateList((list) => upsertSummaries(list, summaries)),
  };
}

export async function importSwings(
  context: SwingContext,
  swings: readonly Swing[],
): Promise<number> {
  const { importBatch, finishImport } = beginImport(context);
  try {
    return await importBatch(swings);
  } finally {
    finishImport();
  }
}

export async function editSwing(
  context: SwingContext,
  id: string,
  edit: SwingEdit,
): Promise<boolean> {
  const { repository, saver, toastStore, updateList } = context;
  const pendingSwing = saver.pendingSwingsById.get(id);
  if (pendingSwing) {
    await saveSwing(context, { ...pendingSwing, ...edit });
    return true;
  }

  try {
    const editedSwing = await repository.editSwing(id, edit);
    updateList((list) => upsertSummaries(list, [summarizeSwing(editedSwing)]));
    return true;
  } catch {
    toastStore.getState().showMessage({ messageKey: 'storage.saveFailed', tone: 'error' });
    return false;
  }
}

export async function deleteSwing(
  { repository, saver, updateList }: SwingContext,
  id: string,
): Promise<boolean> {
  const isPending = saver.pendingSwingsById.has(id);
  saver.discardSwings([id]);
  try {
    await repository.deleteSwing(id);
  } catch {
    // A pending swing has no stored value, so discarding it has already deleted it.
    if (!isPending) return false;
  }
  updateList((list) => removeSummaries(list, [id]));
  return true;
}

export async function deleteAllSwings(context: SwingContext): Promise<void> {
  const { repository, saver, updateList } = context;
  saver.discardSwings([...saver.pendingSwingsById.keys()]);
  try {
    await repository.deleteAllSwings();
  } finally {
    // After a failure, the load lists the swings that remain.
    updateList(() => ({ loadStatus: 'loading', summaries: [], records: {} }));
    await loadSwings(context);
  }
}
