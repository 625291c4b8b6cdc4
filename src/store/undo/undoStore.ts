import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Swing } from '@/logic/models/swing';
import { createTaskQueue } from '@/storage/taskQueue';

import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

const UNDO_TIMEOUT_MS = 5000;

export interface UndoState {
  /** The swings that Undo restores. Each deletion adds one and restarts the timeout. */
  deletedSwings: readonly Swing[];
  /** Shows a toast and resolves to false if the swing cannot be deleted. */
  deleteSwingWithUndo: (id: string) => Promise<boolean>;
  undoDeletions: () => Promise<void>;
  /** Makes every deletion final, including one that is still in progress. */
  cancelUndo: () => Promise<void>;
}

export type UndoStore = StoreApi<UndoState>;

interface UndoStoreDependencies {
  swingStore: SwingStore;
  toastStore: ToastStore;
}

export function createUndoStore({ swingStore, toastStore }: UndoStoreDependencies): UndoStore {
  const { readSwing, deleteSwing, saveSwing } = swingStore.getState();
  const { showMessage, dismissToast } = toastStore.getState();
  const enqueueTask = createTaskQueue();
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<UndoState>((set, get) => {
    function clearUndo(): void {
      clearTimeout(undoTimer);
      dismissToast('storage.swingsDeleted');
      set({ deletedSwings: [] });
    }

    function offerUndo(swing: Swing): void {
      const deletedSwings = [...get().deletedSwings.filter(({ id }) => id !== swing.id), swing];
      set({ deletedSwings });
      clearTimeout(undoTimer);
      undoTimer = setTimeout(clearUndo, UNDO_TIMEOUT_MS);
      showMessage({
        messageKey: 'storage.swingsDeleted',
        count: deletedSwings.length,
        durationMs: UNDO_TIMEOUT_MS,
        action: { labelKey: 'common.undo', onPress: () => void get().undoDeletions() },
      });
    }

    async function deleteSwingWithUndo(id: string): Promise<boolean> {
      // After a read error there is no copy for Undo, so the swing is kept.
      const swing = await readSwing(id).catch(() => 'readFailed' as const);
      if (swing === 'readFailed' || !(await deleteSwing(id))) {
        showMessage({ messageKey: 'storage.deleteFailed', tone: 'error' });
        return false;
      }
      if (swing) offerUndo(swing);
      return true;
    }

    return {
      deletedSwings: [],
      deleteSwingWithUndo: (id) => enqueueTask(() => deleteSwingWithUndo(id)),
      async undoDeletions() {
        const { deletedSwings } = get();
        clearUndo();
        await Promise.all(deletedSwings.map(saveSwing));
      },
      cancelUndo: () => enqueueTask(async () => clearUndo()),
    };
  });
}
