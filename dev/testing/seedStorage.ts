import type { Calibration } from '@/logic/models/calibration';
import type { Session } from '@/logic/models/session';
import type { Settings } from '@/logic/models/settings';
import type { Swing } from '@/logic/models/swing';
import type { KeyValueStorage } from '@/services/types';
import { createCalibrationRepository } from '@/storage/calibrationRepository';
import { createSessionRepository } from '@/storage/sessionRepository';
import { createSettingsRepository } from '@/storage/settingsRepository';
import { createSwingRepository } from '@/storage/swingRepository';

export interface StorageSeed {
  /** Omitted fields take their defaults at launch. */
  settings?: Partial<Settings>;
  swings?: readonly Swing[];
  sessions?: readonly Session[];
  calibration?: Calibration | null;
}

/** Writes `seed` through the app's repositories. Call it before the stores load. */
export async function seedStorage(storage: KeyValueStorage, seed: StorageSeed): Promise<void> {
  const { settings, swings, sessions, calibration } = seed;
  if (settings) await createSettingsRepository(storage).writeValue(settings);
  if (calibration) await createCalibrationRepository(storage).writeValue(calibration);
  if (sessions) await createSessionRepository(storage).writeSessions(sessions);
  if (swings) await createSwingRepository(storage).importSwings(swings);
}
