import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '@/store/createStores';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(getStore: (stores: Stores) => StoreApi<State>): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useStores()), selector);
  };
}

export const useCalibrationStore = createStoreHook((stores) => stores.calibrationStore);
export const useContestStore = createStoreHook((stores) => stores.contestStore);
export const useCorrectionStore = createStoreHook((stores) => stores.correctionStore);
export const useDataStore = createStoreHook((stores) => stores.dataStore);
export const useLiveSpeedStore = createStoreHook((stores) => stores.liveSpeedStore);
export const useMeasurementStore = createStoreHook((stores) => stores.measurementStore);
export const useModeStore = createStoreHook((stores) => stores.modeStore);
export const usePlayerStore = createStoreHook((stores) => stores.playerStore);
export const useSessionStore = createStoreHook((stores) => stores.sessionStore);
export const useSettingsStore = createStoreHook((stores) => stores.settingsStore);
export const useStorageStore = createStoreHook((stores) => stores.storageStore);
export const useSwingStore = createStoreHook((stores) => stores.swingStore);
export const useToastStore = createStoreHook((stores) => stores.toastStore);
export const useUndoStore = createStoreHook((stores) => stores.undoStore);
export const useWatchStore = createStoreHook((stores) => stores.watchStore);
export const useWorkoutStore = createStoreHook((stores) => stores.workoutStore);
