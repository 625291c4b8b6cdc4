import type { KeyValueStorage } from '@/services/types';
import { SWING_KEY_PREFIX } from '@/storage/storageKeys';

import type { DevOptionsStore } from './devOptions';

function isSwingKey(key: string): boolean {
  return key.startsWith(SWING_KEY_PREFIX);
}

function waitUntilResumed(optionsStore: DevOptionsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = optionsStore.subscribe(({ isHistoryReadPaused }) => {
      if (isHistoryReadPaused) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Wraps `storage` so that it applies the storage faults in `optionsStore`. */
export function addStorageFaults(
  storage: KeyValueStorage,
  optionsStore: DevOptionsStore,
): KeyValueStorage {
  async function applyHistoryReadFaults(): Promise<void> {
    if (optionsStore.getState().isHistoryReadPaused) await waitUntilResumed(optionsStore);
    if (optionsStore.getState().isHistoryReadFailing) {
      throw new Error('Read rejected, because isHistoryReadFailing is true');
    }
  }

  function applyWriteFaults(key: string): void {
    if (optionsStore.getState().isWriteFailing) {
      throw new Error(`Write of key ${key} rejected, because isWriteFailing is true`);
    }
  }

  return {
    async getAllKeys() {
      await applyHistoryReadFaults();
      return storage.getAllKeys();
    },
    async getItem(key) {
      if (isSwingKey(key)) await applyHistoryReadFaults();
      return storage.getItem(key);
    },
    async multiGet(keys) {
      if (keys.some(isSwingKey)) await applyHistoryReadFaults();
      return storage.multiGet(keys);
    },
    async setItem(key, value) {
      applyWriteFaults(key);
      return storage.setItem(key, value);
    },
    async multiSet(entries) {
      applyWriteFaults(entries[0][0]);
      return storage.multiSet(entries);
    },
    removeItem: (key) => storage.removeItem(key),
    multiRemove: (keys) => storage.multiRemove(keys),
  };
}
