import chunk from 'lodash/chunk';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import type { ReportError } from '@/services/types';
import type { Repositories } from '@/storage/repositories';
import { EDIT_BATCH_SWING_COUNT } from '@/storage/swings/swingRepository';

import type { ToastStore } from '../toasts/toastStore';

const UNDO_TIMEOUT_MS = 5000;

export interface UndoState {
  /** The swings that Undo restores. Each deletion adds to them and restarts the timeout. */
  deletedSwings: readonly Swing[];
  deletedSessions: readonly Session[];
  /** Shows a toast and resolves to false if the swing cannot be deleted. */
  deleteSwingWithUndo: (id: string) => Promise<boolean>;
  /** The session must not be running. Rejects on a read error, and offers Undo for what is deleted. */
  deleteSessionWithUndo: (sessionId: string) => Promise<void>;
  undoDeletions: () => Promise<void>;
  /** Makes every deletion final. */
  cancelUndo: () => void;
}

export type UndoStore = StoreApi<UndoState>;

export function createUndoStore(
  { sessionRepository, swingRepository }: Repositories,
  toastStore: ToastStore,
  reportError: ReportError,
): UndoStore {
  const { showMessage, dismissToast } = toastStore.getState();
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<UndoState>((set, get) => {
    function cancelUndo(): void {
      clearTimeout(undoTimer);
      dismissToast('storage.swingsDeleted');
      set({ deletedSwings: [], deletedSessions: [] });
    }

    function offerUndo(swings: readonly Swing[], sessions: readonly Session[] = []): void {
      const deletedSwings = get().deletedSwings.concat(swings);
      set({ deletedSwings, deletedSessions: get().deletedSessions.concat(sessions) });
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
      deletedSessions: [],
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
      async deleteSessionWithUndo(sessionId) {
        const swingIds = swingRepository.state
          .getState()
          .summaries.filter((swing) => swing.sessionId === sessionId)
          .map((swing) => swing.id);
        const swings: Swing[] = [];
        const sessions: Session[] = [];
        try {
          for (const batch of chunk(swingIds, EDIT_BATCH_SWING_COUNT)) {
            swings.push(...(await swingRepository.deleteSwings(batch)));
          }
          // Last, so that the swings that an interruption leaves keep their session.
          const session = sessionRepository.state.getState().itemsById.get(sessionId);
          if (session) sessions.push(session);
          await sessionRepository.deleteItems([sessionId]);
        } finally {
          if (swings.length > 0) offerUndo(swings, sessions);
        }
      },
      async undoDeletions() {
        const { deletedSwings, deletedSessions } = get();
        cancelUndo();
        // The queue keeps this order, so a restored swing has its session wherever the app stops.
        if (deletedSessions.length > 0) void sessionRepository.saveItems(deletedSessions);
        await Promise.all(
          chunk(deletedSwings, EDIT_BATCH_SWING_COUNT).map(swingRepository.saveSwings),
        );
      },
    };
  });
}
