import type { Repositories } from '@/storage/repositories';
import { assertLoaded } from '@/storage/repository';
import {
  CONTESTS_KEY_PREFIX,
  PROFILE_KEY,
  SESSIONS_KEY_PREFIX,
  SWING_INDEX_KEY_PREFIX,
} from '@/storage/storageKeys';

/** What an export or a restore works with. */
export interface TransferContext {
  repositories: Repositories;
  /** `progressRatio` runs from 0 to 1. */
  reportProgress: (progressRatio: number) => void;
}

export async function assertDataLoaded(repositories: Repositories): Promise<void> {
  await assertLoaded(repositories.profileRepository, PROFILE_KEY);
  await assertLoaded(repositories.contestRepository, CONTESTS_KEY_PREFIX);
  await assertLoaded(repositories.sessionRepository, SESSIONS_KEY_PREFIX);
  await assertLoaded(repositories.swingRepository, SWING_INDEX_KEY_PREFIX);
}
