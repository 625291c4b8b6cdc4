import compact from 'lodash/compact';

import type { Calibration } from '@/logic/models/calibration';
import type { Contest } from '@/logic/models/contest';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import { completeProfile } from '@/logic/models/profile';
import type { Session } from '@/logic/models/session';
import type { Settings } from '@/logic/models/settings';
import type { Swing } from '@/logic/models/swing';
import type { KeyValueStorage, LocaleService } from '@/services/types';
import { createRepositories, type Repositories } from '@/storage/repositories';
import { createFakeLocale } from '@dev/fakes/fakeLocale';

/** Omitted fields take their defaults. */
export interface StorageSeed {
  settings?: Partial<Settings>;
  /** The first player. */
  player?: Partial<Player>;
  otherPlayers?: readonly Player[];
  selectedPlayerId?: string;
  swings?: readonly Swing[];
  sessions?: readonly Session[];
  contests?: readonly Contest[];
  calibration?: Calibration | null;
}

function rethrowError(error: unknown): never {
  throw error;
}

/** Opens `storage` outside the app. Any storage error rejects. */
export function openRepositories(
  storage: KeyValueStorage,
  locale: LocaleService = createFakeLocale(),
): Repositories {
  return createRepositories({ storage, locale, reportError: rethrowError });
}

/** Writes `seed` through the app's repositories. Call it before the app launches. */
export async function seedStorage(
  storage: KeyValueStorage,
  seed: StorageSeed,
  locale?: LocaleService,
): Promise<void> {
  const {
    settings,
    player,
    otherPlayers = [],
    selectedPlayerId,
    swings,
    sessions,
    contests,
    calibration,
  } = seed;
  const repositories = openRepositories(storage, locale);
  const players = compact([player && { ...player, id: FIRST_PLAYER_ID }, ...otherPlayers]);

  if (settings || players.length > 0) {
    await repositories.profileRepository.updateValue((profile) =>
      completeProfile({ settings, players, selectedPlayerId }, profile),
    );
  }
  if (calibration) await repositories.calibrationRepository.updateValue(() => calibration);
  if (contests) await repositories.contestRepository.saveItems(contests);
  if (sessions) await repositories.sessionRepository.saveItems(sessions);
  if (swings) await repositories.swingRepository.importSwings(swings);
}
