import type { Stores } from '@/store/createStores';
import { createDemoContests } from '@dev/demo/demoContests';

import { importSeed } from './importSeed';

/** Rejects if a write fails. */
export function importDemoContests(stores: Stores): Promise<void> {
  return importSeed(stores, createDemoContests(Date.now()));
}
