import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getPlayer, type Player } from '@/logic/models/player';

import { usePlayerStore } from './useStores';

/** Returns a player without a name if the roster lacks `playerId`. */
export function usePlayer(playerId: string): Player {
  const players = usePlayerStore((state) => state.players);
  return useMemo(() => getPlayer(players, playerId), [players, playerId]);
}

export function useHasSeveralPlayers(): boolean {
  return usePlayerStore((state) => state.players.length > 1);
}

export function useRosterIds(): string[] {
  return usePlayerStore(useShallow(({ players }) => players.map(({ id }) => id)));
}
