import type { Stores } from '@/store/createStores';
import { createDemoContests } from '@dev/demo/demoContests';
import { DEMO_PLAYER_COUNT } from '@dev/demo/demoPlayers';
import { createDemoSquad } from '@dev/demo/demoSquad';

import { importSeed } from './importSeed';

export function importDemoSquad(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoSquad(DEMO_PLAYER_COUNT, Date.now()));
}

export function importDemoContests(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoContests(Date.now()));
}
