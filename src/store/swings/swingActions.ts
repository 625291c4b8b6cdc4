import { summarizeSwing, type Swing, type SwingEdit } from '@/logic/models/swing';
import type { ReadResult } from '@/storage/batchOperations';
import type { SwingRepository } from '@/storage/swingRepository';

import type { ToastStore } from '../toastStore';
import { completeLoad, removeSummaries, upsertSummaries, type SwingList } from './swingList';
import type { SwingSaver } from './swingSaver';

export interface SwingContext {
  repository: SwingRepository;
  saver: SwingSaver;
  toastStore: ToastStore;
  updateList: (update: (list: SwingList) => Partial<SwingList>) => void;
}

export async function loadSwings({ repository, updateList }: SwingContext): Promise<void> {
  updateList(() => ({ loadStatus: 'loading', records: {} }));
  const summaries = await repository.loadSummaries().catch(() => null);
  updateList((list) =>
    summaries ? completeLoad(list, summaries) : { loadStatus: 'failed', records: {} },
  );
}

/** Reads pending swings from memory. A missing or invalid swing leaves the list and the index. */
export async function readSwings(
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
  const [result] = await readSwings(context, [id]);
  if (result.status === 'readFailed') throw new Error(`Reading swing ${id} failed`);
  return result.status === 'valid' ? result.value : null;
}

export function saveSwing({ saver, updateList }: SwingContext, swing: Swing): Promise<void> {
  // The saver goes first, so that a subscriber to the list can already read the swing.
  const firstAttempt = saver.saveSwing(swing);
  updateList((list) => upsertSummaries(list, [summarizeSwing(swing)]));
  return firstAttempt;
}

export async function importSwings(
  { repository, saver, updateList }: SwingContext,
  swings: readonly Swing[],
): Promise<number> {
  const candidates = swings.filter((swing) => !saver.pendingSwingsById.has(swing.id));
  const writtenSwings: Swing[] = [];
  try {
    await repository.importSwings(candidates, (swing) => writtenSwings.push(swing));
  } finally {
    updateList((list) => upsertSummaries(list, writtenSwings.map(summarizeSwing)));
  }
  return writtenSwings.length;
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
