import {
  summarizeSwing,
  type Swing,
  type SwingEdit,
  type SwingSummary,
} from '@/logic/models/swing';

import { loadSwings, verifyRecords } from './readActions';
import type { SwingContext } from './swingContext';
import { removeSummaries, upsertSummaries } from './swingList';

/** An import in batches. The list changes once, so screens do not recompute for each batch. */
export interface SwingImport {
  /** Skips known ids. Resolves to the number of swings written, and rejects if a write fails. */
  importBatch: (swings: readonly Swing[]) => Promise<number>;
  /** Lists every swing written so far. Call it also after a failure. */
  finishImport: () => void;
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

export async function deleteSwing(context: SwingContext, id: string): Promise<boolean> {
  const { repository, saver, updateList } = context;
  const isPending = saver.pendingSwingsById.has(id);
  saver.discardSwings([id]);
  try {
    await repository.deleteSwing(id);
  } catch {
    // A pending swing has no stored value, so discarding it has already deleted it.
    if (!isPending) return false;
  }
  updateList((list) => removeSummaries(list, [id]));
  await verifyRecords(context);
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
