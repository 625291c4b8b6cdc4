import { calibrationSchema, type Calibration } from '@/logic/models/calibration';
import type { KeyValueStorage } from '@/services/types';

import { CALIBRATION_KEY } from './storageKeys';
import { createValueRepository, type ValueRepository } from './valueRepository';

export function createCalibrationRepository(
  storage: KeyValueStorage,
): ValueRepository<Calibration> {
  return createValueRepository({ storage, key: CALIBRATION_KEY, schema: calibrationSchema });
}
