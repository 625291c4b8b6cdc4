import { createPlayer, FIRST_PLAYER_ID, type Player } from '@/logic/models/player';

import { useSettingsStore } from './useStores';

export function useSelectedPlayer(): Player {
  const { handed, goalsKmh } = useSettingsStore((state) => state.settings);
  return { ...createPlayer(FIRST_PLAYER_ID), handed, goalsKmh };
}

/** Returns `playerId`, or the id of the selected player if it is omitted. */
export function usePlayerId(playerId?: string): string {
  return playerId ?? FIRST_PLAYER_ID;
}
