import type { Stores } from '@/store/createStores';
import { createDemoContests } from '@dev/demo/demoContests';
import { DEMO_PLAYER_COUNT } from '@dev/demo/demoPlayers';
import { createDemoSquad } from '@dev/demo/demoSquad';
import type { StorageSeed } from '@dev/testing/seedStorage';

/** Rejects if a write fails. */
async function importSeed(stores: Stores, seed: StorageSeed): Promise<void> {
  const { otherPlayers = [], contests = [], sessions = [], swings = [] } = seed;
  const { updatePlayer } = stores.playerStore.getState();
  await Promise.all(otherPlayers.map((player) => updatePlayer(player.id, () => player)));
  await stores.contestStore.getState().importContests(contests);
  await stores.sessionStore.getState().importSessions(sessions);
  await stores.swingStore.getState().importSwings(swings);
}

export function importDemoSquad(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoSquad(DEMO_PLAYER_COUNT, Date.now()));
}

export function importDemoContests(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoContests(Date.now()));
}
