import type { Player } from '@/logic/models/player';
import type { SportId } from '@/logic/models/sport';

import { usePlayer } from './usePlayer';
import { usePlayerId } from './useSelectedPlayer';
import { useSelectedSport } from './useSelectedSport';
import { useContestStore } from './useStores';

/** Returns the player and sport of the next swing: a contest's current turn, or the selected ones. */
export function useMeasuredSelection(): { player: Player; sportId: SportId } {
  const contest = useContestStore((state) => state.activeContest);
  const selectedSportId = useSelectedSport();
  const player = usePlayer(usePlayerId(contest?.pendingTurns[0].playerId));

  return { player, sportId: contest?.sportId ?? selectedSportId };
}
