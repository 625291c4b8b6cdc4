import type { StoreApi } from 'zustand/vanilla';

import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';
import type { ToastStore } from '../toasts/toastStore';

interface StorageStatus {
  /** True from a failed write until a retry of it succeeds. */
  hasFailedWrites: boolean;
  /** True while a change exists only in memory, because its retry has failed. */
  hasUnsavedChanges: boolean;
  /** True while read errors leave out some of the stored data. */
  hasUnloadedData: boolean;
}

/** No action rejects. */
interface StorageActions {
  /** Loads what the first frame needs. */
  loadPreferences: () => Promise<void>;
  /** Loads whatever is not loaded, then stores the corrections that the load has made. */
  loadAllData: () => Promise<void>;
  retryWrites: () => Promise<void>;
  /** Retries the failed reads and writes. */
  retryStorage: () => Promise<void>;
}

type StorageState = StorageStatus & StorageActions;
export type StorageStore = StoreApi<StorageState>;

export function createStorageStore(
  repositories: Repositories,
  toastStore: ToastStore,
): StorageStore {
  const { userRepositories, writeQueue, profileRepository, calibrationRepository } = repositories;
  const loadStates = userRepositories.map((repository) => repository.state);

  function getStatus(): StorageStatus {
    const { writeStatus } = writeQueue.state.getState();
    return {
      hasFailedWrites: writeStatus !== 'saved',
      hasUnsavedChanges: writeStatus === 'unsaved',
      hasUnloadedData: loadStates.some((state) =>
        ['partial', 'failed'].includes(state.getState().loadStatus),
      ),
    };
  }

  async function loadAllData(): Promise<void> {
    await repositories.loadUserData();
    // On iOS, a write can make the loss of an unreadable key permanent. A restart recovers it.
    if (!getStatus().hasUnloadedData) await writeQueue.flushWrites();
  }

  async function retryWrites(): Promise<void> {
    if (writeQueue.state.getState().writeStatus !== 'saved') await writeQueue.flushWrites();
  }

  writeQueue.state.subscribe(({ writeStatus }) => {
    const { showMessage, dismissToast } = toastStore.getState();
    if (writeStatus === 'retrying') {
      showMessage({ messageKey: 'storage.saveRetrying', tone: 'error' });
    } else dismissToast('storage.saveRetrying');
  });

  return createMirrorStore<StorageStatus, StorageActions>(
    [writeQueue.state, ...loadStates],
    getStatus,
    {
      async loadPreferences() {
        await Promise.all([profileRepository.loadData(), calibrationRepository.loadData()]);
      },
      loadAllData,
      retryWrites,
      retryStorage: () => loadAllData().then(retryWrites),
    },
  );
}
