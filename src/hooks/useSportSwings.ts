import { useMemo } from 'react';

import type { SportId } from '@/logic/models/sport';
import type { SwingSummary } from '@/logic/models/swing';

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
  const summaries = useFocusedSummaries();
  const ownerId = usePlayerId(playerId);

  return useMemo(
    () =>
      summaries.filter(
        (swing) => swing.playerId === ownerId && (sportId === null || swing.sportId === sportId),
      ),
    [summaries, ownerId, sportId],
  );
}
