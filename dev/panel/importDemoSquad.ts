import type { Stores } from '@/store/createStores';
import { DEMO_PLAYER_COUNT } from '@dev/demo/demoPlayers';
import { createDemoSquad } from '@dev/demo/demoSquad';

import { importSeed } from './importSeed';

/** Rejects if a write fails. */
export function importDemoSquad(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoSquad(DEMO_PLAYER_COUNT, Date.now()));
}
