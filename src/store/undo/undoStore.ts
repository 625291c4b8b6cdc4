import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Swing } from '@/logic/models/swing';
import type { ReportError } from '@/services/types';
import type { Repositories } from '@/storage/repositories';

import type { ToastStore } from '../toasts/toastStore';

const UNDO_TIMEOUT_MS = 5000;

export interface UndoState {
  /** The swings that Undo restores. Each deletion adds to them and restarts the timeout. */
  deletedSwings: readonly Swing[];
  /** Shows a toast and resolves to false if the swing cannot be deleted. */
  deleteSwingWithUndo: (id: string) => Promise<boolean>;
  undoDeletions: () => Promise<void>;
  /** Makes every deletion final. */
  cancelUndo: () => void;
}

export type UndoStore = StoreApi<UndoState>;

export function createUndoStore(
  { swingRepository }: Repositories,
  toastStore: ToastStore,
  reportError: ReportError,
): UndoStore {
  const { showMessage, dismissToast } = toastStore.getState();
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<UndoState>((set, get) => {
    function cancelUndo(): void {
      clearTimeout(undoTimer);
      dismissToast('storage.swingsDeleted');
      set({ deletedSwings: [] });
    }

    function offerUndo(swings: readonly Swing[]): void {
      const deletedSwings = get().deletedSwings.concat(swings);
      set({ deletedSwings });
      clearTimeout(undoTimer);
      undoTimer = setTimeout(cancelUndo, UNDO_TIMEOUT_MS);
      showMessage({
        messageKey: 'storage.swingsDeleted',
        count: deletedSwings.length,
        durationMs: UNDO_TIMEOUT_MS,
        action: { labelKey: 'common.undo', onPress: () => void get().undoDeletions() },
      });
    }

    return {
      deletedSwings: [],
      cancelUndo,
      async deleteSwingWithUndo(id) {
        try {
          const swings = await swingRepository.deleteSwings([id]);
          if (swings.length > 0) offerUndo(swings);
          return true;
        } catch (error) {
          reportError(error);
          showMessage({ messageKey: 'storage.deleteFailed', tone: 'error' });
          return false;
        }
      },
      async undoDeletions() {
        const { deletedSwings } = get();
        cancelUndo();
        await swingRepository.saveSwings(deletedSwings);
      },
    };
  });
}
