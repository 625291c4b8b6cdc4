import type { SportId } from '@/logic/models/sport';

import { usePlayerId, useSelectedPlayer } from './useSelectedPlayer';
import { useSettingsStore } from './useStores';

/** `playerId` defaults to the selected player. */
export function useGoalKmh(sportId: SportId, playerId?: string): number | undefined {
  const player = useSelectedPlayer();
  return usePlayerId(playerId) === player.id ? player.goalsKmh[sportId] : undefined;
}

/** Returns a function that sets the selected player's goal in `sportId`, or clears it for null. */
export function useGoalSetter(sportId: SportId): (goalKmh: number | null) => void {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { goalsKmh } = useSelectedPlayer();

  return (goalKmh) => {
    const newGoalsKmh = { ...goalsKmh };
    if (goalKmh === null) delete newGoalsKmh[sportId];
    else newGoalsKmh[sportId] = goalKmh;
    void updateSettings({ goalsKmh: newGoalsKmh });
  };
}
