import { FIRST_PLAYER_ID } from '@/logic/models/player';
import type { Stores } from '@/store/createStores';
import { createDemoHistory } from '@dev/demo/demoHistory';

import { importSeed } from './importSeed';

/** About four months of sessions, which fit in the 5 MB of a browser's localStorage. */
export const DEMO_SWING_COUNT = 360;

/** Rejects if a write fails. */
export async function importDemoHistory(stores: Stores): Promise<void> {
  const { player, sessions, swings } = createDemoHistory(DEMO_SWING_COUNT, Date.now());
  await importSeed(stores, { sessions, swings });
  await stores.playerStore.getState().updatePlayer(FIRST_PLAYER_ID, ({ radarMatches }) => ({
    radarMatches: { ...player.radarMatches, ...radarMatches },
  }));
}
