import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings, type Settings } from '@/logic/models/settings';
import { getRegionSpeedUnit } from '@/logic/speedUnits';
import type { KeyValueStorage, LocaleService } from '@/services/types';
import { createSettingsRepository } from '@/storage/settingsRepository';
import { createTaskQueue } from '@/storage/taskQueue';

import type { ToastStore } from '../toasts/toastStore';

export interface SettingsState {
  settings: Settings;
  /** True once `loadSettings` has finished. After a read error, `settings` holds the defaults. */
  isLoaded: boolean;
  /** Resolves to false on a read error. Does nothing after one successful read. */
  loadSettings: () => Promise<boolean>;
  /** Applies `patch` synchronously. Shows a toast and resolves to false if it cannot be saved. */
  updateSettings: (patch: Partial<Settings>) => Promise<boolean>;
  /** Returns to the defaults, and so to onboarding. Rejects on a storage error. */
  deleteSettings: () => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

interface SettingsStoreDependencies {
  storage: KeyValueStorage;
  locale: LocaleService;
  toastStore: ToastStore;
}

export function createSettingsStore({
  storage,
  locale,
  toastStore,
}: SettingsStoreDependencies): SettingsStore {
  const repository = createSettingsRepository(storage);
  const defaults = createDefaultSettings(getRegionSpeedUnit(locale.getDeviceLocale().regionCode));
  // The changes made before the first successful read, and null after it. Nothing is written until
  // then, because the defaults would replace the stored settings.
  let unmergedChanges: Partial<Settings> | null = {};
  // A write reads `settings` only when it runs, so it cannot restore deleted settings.
  const enqueueTask = createTaskQueue();

  return createStore<SettingsState>((set, get) => {
    async function mergeStoredSettings(): Promise<void> {
      const stored = await repository.readValue();
      if (!unmergedChanges) return;
      const goalsKmh = { ...stored?.goalsKmh, ...unmergedChanges.goalsKmh };
      const settings = { ...defaults, ...stored, ...unmergedChanges, goalsKmh };
      unmergedChanges = null;
      set({ settings });
    }

    async function writeSettings(): Promise<void> {
      if (unmergedChanges) await mergeStoredSettings();
      await repository.writeValue(get().settings);
    }

    async function deleteSettings(): Promise<void> {
      await repository.removeValue();
      unmergedChanges = null;
      set({ settings: defaults });
    }

    return {
      settings: defaults,
      isLoaded: false,
      async loadSettings() {
        if (unmergedChanges) await mergeStoredSettings().catch(() => undefined);
        set({ isLoaded: true });
        return unmergedChanges === null;
      },
      async updateSettings(patch) {
        if (unmergedChanges) unmergedChanges = { ...unmergedChanges, ...patch };
        set({ settings: { ...get().settings, ...patch } });
        try {
          await enqueueTask(writeSettings);
          return true;
        } catch {
          toastStore.getState().showMessage({ messageKey: 'storage.saveFailed', tone: 'error' });
          return false;
        }
      },
      deleteSettings: () => enqueueTask(deleteSettings),
    };
  });
}
