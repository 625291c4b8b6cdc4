import omit from 'lodash/omit';

import { usePlayerId } from '@/hooks/useSelectedPlayer';
import { usePlayerStore } from '@/hooks/useStores';
import { getPlayer, type RadarMatch } from '@/logic/models/player';
import type { SportId } from '@/logic/models/sport';

/** `playerId` defaults to the selected player. */
export function useRadarMatch(sportId: SportId, playerId?: string): RadarMatch | undefined {
  const ownerId = usePlayerId(playerId);
  return usePlayerStore(({ players }) => getPlayer(players, ownerId).radarMatches[sportId]);
}

/** Returns a function that sets the player's match in `sportId`, or removes it for null. */
export function useRadarMatchSetter(
  sportId: SportId,
  playerId: string,
): (match: RadarMatch | null) => void {
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);

  return (match) =>
    void updatePlayer(playerId, ({ radarMatches }) => ({
      radarMatches: match ? { ...radarMatches, [sportId]: match } : omit(radarMatches, sportId),
    }));
}
