import difference from 'lodash/difference';

import type { Calibration } from '@/logic/models/calibration';
import type { Contest } from '@/logic/models/contest';
import { completeProfile, createProfile, type Profile } from '@/logic/models/profile';
import { interruptIfMeasuring, type Session } from '@/logic/models/session';
import { createDefaultSettings } from '@/logic/models/settings';
import { getRegionSpeedUnit } from '@/logic/speedUnits';
import type { DeliveryRecord } from '@/logic/watch/delivery';
import type { LinkState } from '@/logic/watch/linkState';
import type { SelectionLog } from '@/logic/watch/selectionLog';
import { createId } from '@/services/createId';
import type { LocaleService, Services } from '@/services/types';

import { createCollectionRepository, type CollectionRepository } from './collectionRepository';
import {
  CALIBRATION_FORMAT,
  CONTEST_FORMAT,
  DELIVERY_RECORD_FORMAT,
  LINK_STATE_FORMAT,
  PROFILE_FORMAT,
  SELECTION_LOG_FORMAT,
  SESSION_FORMAT,
} from './formats/entityFormats';
import type { ItemFormat } from './formats/format';
import { createStorageContext, type Repository } from './repository';
import {
  CALIBRATION_KEY,
  CONTESTS_KEY_PREFIX,
  DELIVERY_RECORD_KEY,
  LINK_STATE_KEY,
  PROFILE_KEY,
  SELECTION_LOG_KEY,
  SESSIONS_KEY_PREFIX,
  SWING_INDEX_KEY_PREFIX,
} from './storageKeys';
import { createSwingRepository, type SwingRepository } from './swings/swingRepository';
import { createValueRepository, type ValueRepository } from './valueRepository';
import type { WriteQueue } from './writeQueue';

/** Everything that the phone stores. */
export interface Repositories {
  profileRepository: ValueRepository<Profile>;
  calibrationRepository: ValueRepository<Calibration | null>;
  sessionRepository: CollectionRepository<Session>;
  contestRepository: CollectionRepository<Contest>;
  swingRepository: SwingRepository;
  linkStateRepository: ValueRepository<LinkState | null>;
  selectionLogRepository: ValueRepository<SelectionLog>;
  deliveryRepository: ValueRepository<DeliveryRecord>;
  /** The repositories above, except that of the watch's deliveries. */
  userRepositories: readonly Repository[];
  writeQueue: WriteQueue;
  /** Loads each of `userRepositories`. Never rejects. */
  loadUserData: () => Promise<void>;
  /** Empties `userRepositories`. Rejects if some data remains, which they then hold. */
  deleteUserData: () => Promise<void>;
}

/** A stored phone session cannot be running. A watch keeps measuring without the phone app. */
const STORED_SESSION_FORMAT: ItemFormat<Session> = {
  ...SESSION_FORMAT,
  decodeList: (dataList, origin) =>
    SESSION_FORMAT.decodeList(dataList, origin).map((session) =>
      session?.source === 'phone' ? interruptIfMeasuring(session) : session,
    ),
};

function createDefaultProfile(locale: LocaleService): Profile {
  const unit = getRegionSpeedUnit(locale.getDeviceLocale().regionCode);
  return createProfile(createDefaultSettings(unit), createId(), locale.getTimeZone());
}

/**
 * The index goes first, so that no summary outlives its swing. The profile goes last, so that
 * onboarding never appears while other data remains.
 */
function selectUserKeys(keys: readonly string[]): string[][] {
  const indexKeys = keys.filter((key) => key.startsWith(SWING_INDEX_KEY_PREFIX));
  const otherKeys = difference(keys, indexKeys, [PROFILE_KEY, DELIVERY_RECORD_KEY]);
  return [indexKeys, otherKeys, keys.filter((key) => key === PROFILE_KEY)];
}

export function createRepositories(
  services: Pick<Services, 'storage' | 'locale' | 'reportError'>,
): Repositories {
  const context = createStorageContext(
    services,
    () => profileRepository.state.getState().value.initialTimeZone,
  );
  const { storage, writeQueue } = context;

  const profileRepository: ValueRepository<Profile> = createValueRepository(context, {
    key: PROFILE_KEY,
    format: PROFILE_FORMAT,
    applyDefaults: (stored) => completeProfile(stored, createDefaultProfile(services.locale)),
  });
  const otherRepositories = {
    calibrationRepository: createValueRepository(context, {
      key: CALIBRATION_KEY,
      format: CALIBRATION_FORMAT,
      applyDefaults: (stored) => stored,
    }),
    sessionRepository: createCollectionRepository(context, {
      keyPrefix: SESSIONS_KEY_PREFIX,
      itemFormat: STORED_SESSION_FORMAT,
    }),
    contestRepository: createCollectionRepository(context, {
      keyPrefix: CONTESTS_KEY_PREFIX,
      itemFormat: CONTEST_FORMAT,
    }),
    swingRepository: createSwingRepository(context),
    selectionLogRepository: createValueRepository(context, {
      key: SELECTION_LOG_KEY,
      format: SELECTION_LOG_FORMAT,
      applyDefaults: (stored) => stored ?? { sport: null, players: [] },
    }),
    linkStateRepository: createValueRepository(context, {
      key: LINK_STATE_KEY,
      format: LINK_STATE_FORMAT,
      applyDefaults: (stored) => stored,
    }),
  };
  const deliveryRepository = createValueRepository(context, {
    key: DELIVERY_RECORD_KEY,
    format: DELIVERY_RECORD_FORMAT,
    applyDefaults: (stored) =>
      stored ?? { deliveredIds: [], pendingSwingIds: [], discardBeforeMs: 0 },
  });
  const userRepositories = [profileRepository, ...Object.values(otherRepositories)];

  async function loadUserData(): Promise<void> {
    await Promise.all(userRepositories.map((repository) => repository.loadData()));
  }

  async function removeUserKeys(): Promise<void> {
    try {
      await storage.removeStoredKeys(selectUserKeys);
      profileRepository.resetState();
    } finally {
      context.resetLaunchKeys();
      for (const repository of Object.values(otherRepositories)) repository.resetState();
    }
  }

  async function deleteUserData(): Promise<void> {
    try {
      await writeQueue.enqueueTask(removeUserKeys);
    } finally {
      await loadUserData();
      // Its success also clears the failed writes of the reset repositories, which are now empty.
      await writeQueue.enqueueWrite(storage.flushStaleManifest);
    }
  }

  return {
    ...otherRepositories,
    profileRepository,
    deliveryRepository,
    userRepositories,
    writeQueue,
    loadUserData,
    deleteUserData,
  };
}
