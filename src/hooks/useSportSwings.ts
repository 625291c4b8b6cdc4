import type { SportId } from '@/logic/models/sport';
import type { SwingSummary } from '@/logic/models/swing';
import { selectPlayerSwings } from '@/logic/stats/playerSwings';

import { useFocusedSummaries } from './useFocusedSummaries';
import { usePlayerId } from './useSelectedPlayer';

/**
 * Returns one player's swings of `sportId`, or of every sport for null, in ascending `startedAtMs`.
 * `playerId` defaults to the selected player.
 */
export function useSportSwings(
  sportId: SportId | null,
  playerId?: string,
): readonly SwingSummary[] {
  return selectPlayerSwings(useFocusedSummaries(), usePlayerId(playerId), sportId);
}
