import type { Services } from '@/services/types';

import type { CalibrationStore } from '../calibration/calibrationStore';
import type { MeasurementStore } from '../measurement/measurementStore';
import type { SessionStore } from '../sessions/sessionStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';
import type { UndoStore } from '../undo/undoStore';
import type { WatchStore } from '../watch/watchStore';

export interface DeletionDependencies {
  services: Pick<Services, 'files'>;
  settingsStore: SettingsStore;
  calibrationStore: CalibrationStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  undoStore: UndoStore;
  measurementStore: MeasurementStore;
  watchStore: WatchStore;
  toastStore: ToastStore;
}

/** Resolves to false if some data remains. */
export async function deleteAllData({
  services,
  ...stores
}: DeletionDependencies): Promise<boolean> {
  // Stopping can save one last swing, so it precedes the deletions.
  const unblockMeasuring = stores.measurementStore.getState().blockMeasuring();
  try {
    await stores.watchStore.getState().discardEarlierSwings();
    await stores.undoStore.getState().cancelUndo();
    await stores.swingStore.getState().deleteAllSwings();
    await stores.sessionStore.getState().deleteAllSessions();
    await stores.calibrationStore.getState().deleteCalibration();
    await services.files.deleteCachedFiles();
    // Last, so that onboarding never appears while other data remains.
    await stores.settingsStore.getState().deleteSettings();
    return true;
  } catch {
    return false;
  } finally {
    unblockMeasuring();
    stores.toastStore.getState().dismissAllToasts();
  }
}
