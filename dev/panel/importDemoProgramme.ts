import type { Stores } from '@/store/createStores';
import { createDemoProgramme } from '@dev/demo/demoProgramme';

import { importSeed } from './importSeed';

/** One past the halfway test. */
const DONE_WORKOUT_COUNT = 10;

/** Replaces the programme of the selected player and sport. Rejects if a write fails. */
export async function importDemoProgramme(stores: Stores): Promise<void> {
  const { selectedPlayer, updatePlayer } = stores.playerStore.getState();
  const sportId = stores.settingsStore.getState().settings.defaultSport;
  const { player, sessions, swings } = createDemoProgramme(
    { sportId, playerId: selectedPlayer.id, doneCount: DONE_WORKOUT_COUNT },
    Date.now(),
  );
  await updatePlayer(selectedPlayer.id, ({ programmeIds }) => ({
    programmeIds: { ...programmeIds, ...player.programmeIds },
  }));
  await importSeed(stores, { sessions, swings });
}
