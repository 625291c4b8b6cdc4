import omit from 'lodash/omit';

import { getPlayer } from '@/logic/models/player';
import type { SportId } from '@/logic/models/sport';

import { usePlayerId } from './useSelectedPlayer';
import { usePlayerStore } from './useStores';

/** `playerId` defaults to the selected player. */
export function useGoalKmh(sportId: SportId, playerId?: string): number | undefined {
  const ownerId = usePlayerId(playerId);
  return usePlayerStore(({ players }) => getPlayer(players, ownerId).goalsKmh[sportId]);
}

/** Returns a function that sets the selected player's goal in `sportId`, or clears it for null. */
export function useGoalSetter(sportId: SportId): (goalKmh: number | null) => void {
  const playerId = usePlayerId();
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);

  return (goalKmh) =>
    void updatePlayer(playerId, ({ goalsKmh }) => ({
      goalsKmh: goalKmh === null ? omit(goalsKmh, sportId) : { ...goalsKmh, [sportId]: goalKmh },
    }));
}
