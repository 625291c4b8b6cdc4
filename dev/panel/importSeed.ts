import type { Stores } from '@/store/createStores';
import type { StorageSeed } from '@dev/testing/seedStorage';

/** Rejects if a write fails. */
export async function importSeed(stores: Stores, seed: StorageSeed): Promise<void> {
  const { otherPlayers = [], contests = [], sessions = [], swings = [] } = seed;
  const { updatePlayer } = stores.playerStore.getState();
  await Promise.all(otherPlayers.map((player) => updatePlayer(player.id, () => player)));
  await stores.contestStore.getState().importContests(contests);
  await stores.sessionStore.getState().importSessions(sessions);
  await stores.swingStore.getState().importSwings(swings);
}
