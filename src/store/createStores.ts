import type { Services } from '@/services/types';

import { createCalibrationStore, type CalibrationStore } from './calibration/calibrationStore';
import { createDataStore, type DataStore } from './data/dataStore';
import { createLiveSpeedStore, type LiveSpeedStore } from './liveSpeed/liveSpeedStore';
import { createMeasurementStore, type MeasurementStore } from './measurement/measurementStore';
import { createSwingAnnouncer } from './measurement/swingAnnouncer';
import { createSessionStore, type SessionStore } from './sessions/sessionStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { createSwingStore, type SwingStore } from './swings/swingStore';
import { createToastStore, type ToastStore } from './toasts/toastStore';
import { createUndoStore, type UndoStore } from './undo/undoStore';
import { createWatchStore, type WatchStore } from './watch/watchStore';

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
