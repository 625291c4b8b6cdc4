import type { StoreApi } from 'zustand/vanilla';

import type { Calibration, SensorOffsets } from '@/logic/models/calibration';
import type { Repositories } from '@/storage/repositories';

import { createMirrorStore } from '../mirrorStore';

interface CalibrationState {
  calibration: Calibration | null;
  /** Applies `offsets` synchronously. Resolves to false if the first write fails. */
  saveCalibration: (offsets: SensorOffsets) => Promise<boolean>;
}

export type CalibrationStore = StoreApi<CalibrationState>;

export function createCalibrationStore({ calibrationRepository }: Repositories): CalibrationStore {
  const { state, updateValue } = calibrationRepository;

  return createMirrorStore([state], () => ({ calibration: state.getState().value }), {
    saveCalibration({ gyroBias, accelBias }: SensorOffsets) {
      const createdAt = new Date().toISOString();
      return updateValue(() => ({ gyroBias, accelBias, createdAt, source: 'phone' }));
    },
  });
}
