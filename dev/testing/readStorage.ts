import type { Swing } from '@/logic/models/swing';
import type { KeyValueStorage } from '@/services/types';
import { createCalibrationRepository } from '@/storage/calibrationRepository';
import { createSessionRepository } from '@/storage/sessionRepository';
import { createSettingsRepository } from '@/storage/settingsRepository';
import { createSwingRepository } from '@/storage/swingRepository';

import type { StorageSeed } from './seedStorage';

async function readSwings(storage: KeyValueStorage): Promise<Swing[]> {
  const repository = createSwingRepository(storage);
  const results = await repository.readSwings(await repository.listStoredIds());
  return results.flatMap((result) => (result.status === 'valid' ? [result.value] : []));
}

/** Returns what the app has stored, in the form that `seedStorage` and `renderApp` accept. */
export async function readStorage(storage: KeyValueStorage): Promise<Required<StorageSeed>> {
  return {
    settings: (await createSettingsRepository(storage).readValue()) ?? {},
    calibration: await createCalibrationRepository(storage).readValue(),
    sessions: await createSessionRepository(storage).loadSessions(),
    swings: await readSwings(storage),
  };
}
