import { applySwingEdit, summarizeSwing, type Swing, type SwingEdit } from '@/logic/models/swing';

import { loadSwings, verifyRecords } from './readActions';
import { isSavePending, type SwingContext } from './swingContext';
import { removeSummaries, upsertSummaries } from './swingList';

/** An import in batches. The list changes once, so screens do not recompute for each batch. */
export interface SwingImport {
  /** Skips known ids. Resolves to the number of swings written, and rejects if a write fails. */
  importBatch: (swings: readonly Swing[]) => Promise<number>;
  /** Lists every swing written so far. Call it also after a failure. */
  finishImport: () => void;
}

function listSwing({ importedSummariesById, updateList }: SwingContext, swing: Swing): void {
  importedSummariesById.delete(swing.id);
  updateList((list) => upsertSummaries(list, [summarizeSwing(swing)]));
}

export function saveSwing(context: SwingContext, swing: Swing): Promise<void> {
  // The saver goes first, so that a subscriber to the list can already read the swing.
  const firstAttempt = context.saver.saveSwing(swing);
  listSwing(context, swing);
  return firstAttempt;
}

export function beginImport(context: SwingContext): SwingImport {
  const { repository, importedSummariesById, updateList } = context;
  return {
    async importBatch(swings) {
      const candidates = swings.filter((swing) => !isSavePending(context, swing.id));
      let writtenCount = 0;
      await repository.importSwings(candidates, (swing) => {
        writtenCount += 1;
        if (isSavePending(context, swing.id)) return;
        importedSummariesById.set(swing.id, summarizeSwing(swing));
      });
      return writtenCount;
    },
    finishImport() {
      const summaries = [...importedSummariesById.values()];
      importedSummariesById.clear();
      updateList((list) => upsertSummaries(list, summaries));
    },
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
  const { repository, saver, toastStore } = context;
  const pendingSwing = saver.pendingSwingsById.get(id);
  try {
    if (pendingSwing) {
      await saveSwing(context, applySwingEdit(pendingSwing, edit));
      return true;
    }
    const editedSwing = await repository.editSwing(id, edit);
    if (editedSwing && !isSavePending(context, id)) listSwing(context, editedSwing);
    return editedSwing !== null;
  } catch {
    toastStore.getState().showMessage({ messageKey: 'storage.saveFailed', tone: 'error' });
    return false;
  }
}

export async function deleteSwing(context: SwingContext, id: string): Promise<boolean> {
  const { repository, saver, importedSummariesById, updateList } = context;
  const isPending = isSavePending(context, id);
  saver.discardSwings([id]);
  try {
    await repository.deleteSwing(id);
  } catch {
    // A pending swing has no stored value, so discarding it has already deleted it.
    if (!isPending) return false;
  }
  importedSummariesById.delete(id);
  if (!isSavePending(context, id)) updateList((list) => removeSummaries(list, [id]));
  await verifyRecords(context);
  return true;
}

export async function deleteAllSwings(context: SwingContext): Promise<void> {
  const { repository, saver, importedSummariesById, updateList } = context;
  saver.discardSwings([...saver.pendingSwingsById.keys()]);
  try {
    await repository.deleteAllSwings();
  } finally {
    importedSummariesById.clear();
    // After a failure, the load lists the swings that remain.
    updateList(() => ({ loadStatus: 'loading', summaries: [], records: {} }));
    await loadSwings(context);
  }
}
