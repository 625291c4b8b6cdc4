import type { Stores } from '@/store/createStores';
import { DEMO_PLAYER_COUNT } from '@dev/demo/demoPlayers';
import { createDemoSquad } from '@dev/demo/demoSquad';

/** Rejects if a write fails. */
export async function importDemoSquad(stores: Stores): Promise<void> {
  const { otherPlayers, sessions, swings } = createDemoSquad(DEMO_PLAYER_COUNT, Date.now());
  const { updatePlayer } = stores.playerStore.getState();
  await Promise.all(otherPlayers.map((player) => updatePlayer(player.id, () => player)));
  await stores.sessionStore.getState().importSessions(sessions);
  await stores.swingStore.getState().importSwings(swings);
}
