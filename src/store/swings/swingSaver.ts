import type { Swing } from '@/logic/models/swing';
import type { SwingRepository } from '@/storage/swingRepository';

import type { ToastStore } from '../toasts/toastStore';

// Gives a transient error, such as a locked database, time to clear.
export const SAVE_RETRY_DELAY_MS = 1000;

/** Holds each swing in memory until it is written. A swing is unsaved once its retry has failed. */
export interface SwingSaver {
  /** The swings that are being written, are waiting for the retry, or are unsaved. */
  pendingSwingsById: ReadonlyMap<string, Swing>;
  /** Resolves after the first attempt. */
  saveSwing: (swing: Swing) => Promise<void>;
  retryUnsavedSwings: () => Promise<void>;
  /** Drops pending swings and cancels their retries. */
  discardSwings: (ids: readonly string[]) => void;
}

interface SwingSaverDependencies {
  repository: SwingRepository;
  toastStore: ToastStore;
  onUnsavedIdsChange: (unsavedIds: ReadonlySet<string>) => void;
}

interface SaverState extends SwingSaverDependencies {
  pendingSwingsById: Map<string, Swing>;
  unsavedIds: Set<string>;
}

function removePendingSwing(state: SaverState, id: string): void {
  state.pendingSwingsById.delete(id);
  if (!state.unsavedIds.delete(id)) return;
  state.onUnsavedIdsChange(new Set(state.unsavedIds));
  if (state.unsavedIds.size === 0) {
    state.toastStore.getState().dismissToast('storage.unsavedSwings');
  }
}

/** Resolves to false if the swing needs another attempt. A discarded swing needs none. */
async function writePendingSwing(state: SaverState, id: string): Promise<boolean> {
  const swing = state.pendingSwingsById.get(id);
  if (!swing) return true;
  try {
    await state.repository.writeSwing(swing);
  } catch {
    return !state.pendingSwingsById.has(id);
  }
  // An edit during the write replaces the pending swing, which then needs its own write.
  if (state.pendingSwingsById.get(id) === swing) removePendingSwing(state, id);
  return true;
}

async function retrySwings(state: SaverState, ids: readonly string[]): Promise<void> {
  for (const id of ids) await writePendingSwing(state, id);
  const failedIds = ids.filter((id) => state.pendingSwingsById.has(id));
  if (failedIds.length === 0) return;

  for (const id of failedIds) state.unsavedIds.add(id);
  state.onUnsavedIdsChange(new Set(state.unsavedIds));
  const { dismissToast, showMessage } = state.toastStore.getState();
  dismissToast('storage.swingSaveRetrying');
  showMessage({
    messageKey: 'storage.unsavedSwings',
    count: state.unsavedIds.size,
    tone: 'error',
    action: { labelKey: 'common.retry', onPress: () => void retryUnsavedSwings(state) },
  });
}

function retryUnsavedSwings(state: SaverState): Promise<void> {
  return retrySwings(state, [...state.unsavedIds]);
}

async function saveSwing(state: SaverState, swing: Swing): Promise<void> {
  state.pendingSwingsById.set(swing.id, swing);
  if (await writePendingSwing(state, swing.id)) return;

  const { showMessage } = state.toastStore.getState();
  showMessage({ messageKey: 'storage.swingSaveRetrying', tone: 'error' });
  setTimeout(() => void retrySwings(state, [swing.id]), SAVE_RETRY_DELAY_MS);
}

export function createSwingSaver(dependencies: SwingSaverDependencies): SwingSaver {
  const state: SaverState = {
    ...dependencies,
    pendingSwingsById: new Map(),
    unsavedIds: new Set(),
  };

  return {
    pendingSwingsById: state.pendingSwingsById,
    saveSwing: (swing) => saveSwing(state, swing),
    retryUnsavedSwings: () => retryUnsavedSwings(state),
    discardSwings(ids) {
      for (const id of ids) removePendingSwing(state, id);
    },
  };
}
