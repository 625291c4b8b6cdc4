import type { KeyValueStorage } from '@/services/types';

import { openRepositories, type StorageSeed } from './seedStorage';

/** Returns what the app has stored, in the form that `seedStorage` and `renderApp` accept. */
export async function readStorage(storage: KeyValueStorage): Promise<Required<StorageSeed>> {
  const repositories = openRepositories(storage);
  await repositories.loadUserData();
  const { profileRepository, calibrationRepository, sessionRepository, swingRepository } =
    repositories;
  const { settings, players, selectedPlayerId } = profileRepository.state.getState().value;
  const { swings } = await swingRepository.readSwings(await swingRepository.listSwingIds());

  return {
    settings,
    player: players[0],
    otherPlayers: players.slice(1),
    selectedPlayerId,
    calibration: calibrationRepository.state.getState().value,
    contests: [...repositories.contestRepository.state.getState().itemsById.values()],
    sessions: [...sessionRepository.state.getState().itemsById.values()],
    swings,
  };
}
