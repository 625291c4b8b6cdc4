import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { SportId } from '@/logic/models/sport';
import type { SwingSummary } from '@/logic/models/swing';
import { selectPlayerSwings } from '@/logic/stats/playerSwings';

import { useFocusedSummaries } from './useFocusedSummaries';
import { usePlayerId } from './useSelectedPlayer';

/** A hidden screen keeps its last player, so that a switch recomputes only the visible screen. */
function useFocusedPlayerId(playerId?: string): string {
  const currentId = usePlayerId(playerId);
  const [snapshot, setSnapshot] = useState(currentId);
  const focusedId = useIsFocused() ? currentId : snapshot;
  if (focusedId !== snapshot) setSnapshot(focusedId);
  return focusedId;
}

/**
 * Returns one player's swings of `sportId`, or of every sport for null, in ascending `startedAtMs`.
 * `playerId` defaults to the selected player.
 */
export function useSportSwings(
  sportId: SportId | null,
  playerId?: string,
): readonly SwingSummary[] {
  return selectPlayerSwings(useFocusedSummaries(), useFocusedPlayerId(playerId), sportId);
}
