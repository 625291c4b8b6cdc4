import type { Services } from '@/services/types';

import { createCalibrationStore, type CalibrationStore } from './calibrationStore';
import { createDataStore, type DataStore } from './dataStore';
import { createLiveSpeedStore, type LiveSpeedStore } from './liveSpeedStore';
import { createSwingAnnouncer } from './measurement/swingAnnouncer';
import { createMeasurementStore, type MeasurementStore } from './measurementStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSwingStore, type SwingStore } from './swingStore';
import { createToastStore, type ToastStore } from './toastStore';
import { createUndoStore, type UndoStore } from './undoStore';
import { createWatchStore, type WatchStore } from './watchStore';

export interface Stores {
  toastStore: ToastStore;
  liveSpeedStore: LiveSpeedStore;
  settingsStore: SettingsStore;
  calibrationStore: CalibrationStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  undoStore: UndoStore;
  watchStore: WatchStore;
  measurementStore: MeasurementStore;
  dataStore: DataStore;
}

/** Wires the stores to `services` and to each other. It reads nothing and starts no timer. */
export function createStores(services: Services): Stores {
  const { storage, locale, watchLink } = services;

  const toastStore = createToastStore();
  const baseStores = {
    toastStore,
    liveSpeedStore: createLiveSpeedStore(),
    settingsStore: createSettingsStore({ storage, locale, toastStore }),
    calibrationStore: createCalibrationStore({ storage, toastStore }),
    sessionStore: createSessionStore({ storage }),
    swingStore: createSwingStore({ storage, toastStore }),
  };

  const announceSwing = createSwingAnnouncer({ ...baseStores, services });
  const undoStore = createUndoStore(baseStores);
  const watchStore = createWatchStore({ ...baseStores, watchLink, storage, announceSwing });
  const measurementStore = createMeasurementStore({
    ...baseStores,
    services,
    watchStore,
    announceSwing,
  });

  const stores = { ...baseStores, undoStore, watchStore, measurementStore };
  return { ...stores, dataStore: createDataStore({ ...stores, services }) };
}
