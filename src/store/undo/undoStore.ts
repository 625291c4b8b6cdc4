import chunk from 'lodash/chunk';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/logic/models/session';
import type { Swing } from '@/logic/models/swing';
import { selectSessionSwings } from '@/logic/stats/sessionStats';
import type { Services } from '@/services/types';
import type { Repositories } from '@/storage/repositories';
import { EDIT_BATCH_SWING_COUNT } from '@/storage/swings/swingRepository';

import type { SessionStore } from '../sessions/sessionStore';
import type { ToastStore } from '../toasts/toastStore';

const UNDO_TIMEOUT_MS = 5000;

/** Each deletion adds to what Undo restores, and restarts its timeout. */
interface UndoState {
  /** Shows a toast and resolves to false if the swing cannot be deleted. */
  deleteSwingWithUndo: (id: string) => Promise<boolean>;
  /** The session must not be running. Rejects on a read error, and offers Undo for what is deleted. */
  deleteSessionWithUndo: (sessionId: string) => Promise<void>;
  undoDeletions: () => Promise<void>;
  /** Makes every deletion final. */
  cancelUndo: () => void;
}

export type UndoStore = StoreApi<UndoState>;

interface UndoStoreDependencies {
  services: Pick<Services, 'reportError'>;
  repositories: Repositories;
  sessionStore: SessionStore;
  toastStore: ToastStore;
}

export function createUndoStore({
  services: { reportError },
  repositories: { sessionRepository, swingRepository },
  sessionStore,
  toastStore,
}: UndoStoreDependencies): UndoStore {
  const { showMessage, dismissToast } = toastStore.getState();
  let deletedSwings: Swing[] = [];
  /** The sessions of `deletedSwings`. A deletion, a move or the end of a workout can remove one. */
  let parentSessions: Session[] = [];
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelUndo(): void {
    clearTimeout(undoTimer);
    dismissToast('storage.swingsDeleted');
    deletedSwings = [];
    parentSessions = [];
  }

  async function undoDeletions(): Promise<void> {
    // The queue keeps this order, so a restored swing has its session wherever the app stops.
    const writes = [
      sessionStore.getState().importSessions(parentSessions),
      ...chunk(deletedSwings, EDIT_BATCH_SWING_COUNT).map(swingRepository.saveSwings),
    ];
    cancelUndo();
    await Promise.all(writes);
  }

  function offerUndo(swings: readonly Swing[], session: Session | undefined): void {
    deletedSwings = deletedSwings.concat(swings);
    if (session) parentSessions.push(session);
    clearTimeout(undoTimer);
    undoTimer = setTimeout(cancelUndo, UNDO_TIMEOUT_MS);
    showMessage({
      messageKey: 'storage.swingsDeleted',
      count: deletedSwings.length,
      durationMs: UNDO_TIMEOUT_MS,
      action: { labelKey: 'common.undo', onPress: () => void undoDeletions() },
    });
  }

  function getSession(sessionId: string): Session | undefined {
    return sessionStore.getState().sessionsById.get(sessionId);
  }

  async function deleteSwingWithUndo(id: string): Promise<boolean> {
    try {
      const swings = await swingRepository.deleteSwings([id]);
      if (swings.length > 0) offerUndo(swings, getSession(swings[0].sessionId));
      return true;
    } catch (error) {
      reportError(error);
      showMessage({ messageKey: 'storage.deleteFailed', tone: 'error' });
      return false;
    }
  }

  async function deleteSessionWithUndo(sessionId: string): Promise<void> {
    const session = getSession(sessionId);
    const { summaries } = swingRepository.state.getState();
    const swingIds = selectSessionSwings(summaries, sessionId).map(({ id }) => id);
    const swings: Swing[] = [];
    try {
      for (const batch of chunk(swingIds, EDIT_BATCH_SWING_COUNT)) {
        swings.push(...(await swingRepository.deleteSwings(batch)));
      }
      // Last, so that the swings that an interruption leaves keep their session.
      await sessionRepository.deleteItems([sessionId]);
    } finally {
      if (swings.length > 0) offerUndo(swings, session);
    }
  }

  return createStore<UndoState>(() => ({
    deleteSwingWithUndo,
    deleteSessionWithUndo,
    undoDeletions,
    cancelUndo,
  }));
}
