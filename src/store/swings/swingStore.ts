import type { StoreApi } from 'zustand/vanilla';

import type { Swing, SwingEdit } from '@/logic/models/swing';
import type { ReportError } from '@/services/types';
import type { Repositories } from '@/storage/repositories';
import type { SwingRepository, SwingRepositoryState } from '@/storage/swings/swingRepository';

import { createMirrorStore } from '../mirrorStore';
import type { ToastStore } from '../toasts/toastStore';

interface SwingActions extends Pick<SwingRepository, 'readSwing' | 'readSwings' | 'importSwings'> {
  /** Lists `swing` synchronously. Resolves to false if the first write fails. */
  saveSwing: (swing: Swing) => Promise<boolean>;
  /** Shows a toast and resolves to false if the edit is not applied. A failed write is retried. */
  editSwing: (id: string, edit: SwingEdit) => Promise<boolean>;
}

type SwingState = SwingRepositoryState & SwingActions;
export type SwingStore = StoreApi<SwingState>;

export function createSwingStore(
  { swingRepository }: Repositories,
  toastStore: ToastStore,
  reportError: ReportError,
): SwingStore {
  const { state, readSwing, readSwings, importSwings } = swingRepository;

  return createMirrorStore<SwingRepositoryState, SwingActions>([state], state.getState, {
    readSwing,
    readSwings,
    importSwings,
    saveSwing: (swing) => swingRepository.saveSwings([swing]),
    async editSwing(id, edit) {
      try {
        await swingRepository.editSwings([id], () => edit);
        return true;
      } catch (error) {
        reportError(error);
        toastStore.getState().showMessage({ messageKey: 'storage.editFailed', tone: 'error' });
        return false;
      }
    },
  });
}
