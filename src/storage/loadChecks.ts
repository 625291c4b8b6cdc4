// The profile, contests, sessions and swings refer to each other by id. A change that spans them
// must not take unread data for absent data.
import type { Repositories } from './repositories';
import { assertLoaded, type Repository } from './repository';
import { StorageReadError } from './storageErrors';
import {
  CONTESTS_KEY_PREFIX,
  PROFILE_KEY,
  SESSIONS_KEY_PREFIX,
  SWING_INDEX_KEY_PREFIX,
} from './storageKeys';

function getRepositoriesByKey(repositories: Repositories): [string, Repository][] {
  return [
    [PROFILE_KEY, repositories.profileRepository],
    [CONTESTS_KEY_PREFIX, repositories.contestRepository],
    [SESSIONS_KEY_PREFIX, repositories.sessionRepository],
    [SWING_INDEX_KEY_PREFIX, repositories.swingRepository],
  ];
}

function getIncompleteKeys(repositories: Repositories): string[] {
  return getRepositoriesByKey(repositories)
    .filter(([, { state }]) => state.getState().loadStatus !== 'ready')
    .map(([key]) => key);
}

export function isHistoryComplete(repositories: Repositories): boolean {
  return getIncompleteKeys(repositories).length === 0;
}

/** Calls `listener` whenever `isHistoryComplete` becomes true. */
export function onHistoryComplete(repositories: Repositories, listener: () => void): void {
  for (const [, { state }] of getRepositoriesByKey(repositories)) {
    state.subscribe(({ loadStatus }, previous) => {
      if (loadStatus !== previous.loadStatus && isHistoryComplete(repositories)) listener();
    });
  }
}

/** Repeats the incomplete loads. Rejects if one fails, and accepts a partial one. */
export async function assertHistoryLoaded(repositories: Repositories): Promise<void> {
  for (const [key, repository] of getRepositoriesByKey(repositories)) {
    await assertLoaded(repository, key);
  }
}

/** Like `assertHistoryLoaded`, and also rejects if a load stays partial. */
export async function assertHistoryComplete(repositories: Repositories): Promise<void> {
  await assertHistoryLoaded(repositories);
  const keys = getIncompleteKeys(repositories);
  if (keys.length > 0) throw new StorageReadError(`Loading ${keys.join(', ')} is incomplete`);
}
