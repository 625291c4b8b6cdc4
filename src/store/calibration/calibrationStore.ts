import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Calibration, SensorOffsets } from '@/logic/models/calibration';
import type { KeyValueStorage } from '@/services/types';
import { createCalibrationRepository } from '@/storage/calibrationRepository';

import type { ToastStore } from '../toasts/toastStore';

export interface CalibrationState {
  calibration: Calibration | null;
  /** An unreadable calibration counts as none, and stays in storage. */
  loadCalibration: () => Promise<void>;
  /** Shows a toast, keeps the previous calibration and resolves to false if the write fails. */
  saveCalibration: (offsets: SensorOffsets) => Promise<boolean>;
  /** Rejects on a storage error. */
  deleteCalibration: () => Promise<void>;
}

export type CalibrationStore = StoreApi<CalibrationState>;

interface CalibrationStoreDependencies {
  storage: KeyValueStorage;
  toastStore: ToastStore;
}

export function createCalibrationStore({
  storage,
  toastStore,
}: CalibrationStoreDependencies): CalibrationStore {
  const repository = createCalibrationRepository(storage);

  return createStore<CalibrationState>((set) => ({
    calibration: null,
    async loadCalibration() {
      set({ calibration: await repository.readValue().catch(() => null) });
    },
    async saveCalibration({ gyroBias, accelBias }) {
      const createdAt = new Date().toISOString();
      const calibration: Calibration = { gyroBias, accelBias, createdAt, source: 'phone' };
      try {
        await repository.writeValue(calibration);
      } catch {
        toastStore.getState().showMessage({ messageKey: 'storage.saveFailed', tone: 'error' });
        return false;
      }
      set({ calibration });
      return true;
    },
    async deleteCalibration() {
      await repository.removeValue();
      set({ calibration: null });
    },
  }));
}
