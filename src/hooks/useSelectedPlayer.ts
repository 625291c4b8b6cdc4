import type { Player } from '@/logic/models/player';

import { usePlayerStore } from './useStores';

export function useSelectedPlayer(): Player {
  return usePlayerStore((state) => state.selectedPlayer);
}

/** Returns `playerId`, or the id of the selected player if it is omitted. */
export function usePlayerId(playerId?: string): string {
  return usePlayerStore((state) => playerId ?? state.selectedPlayer.id);
}
