import { useMemo } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import type { SportAndRange } from '@/hooks/useSportAndRangeParams';
import { usePlayerStore, useSwingStore } from '@/hooks/useStores';
import {
  createScoreFilter,
  rankPlayers,
  type PlayerRanking,
  type ScoreFilter,
} from '@/logic/stats/playerScores';

/** Ranks every player on the phone. All are unranked until the history has loaded. */
export function usePlayerRanking({
  sportId,
  range,
}: SportAndRange): PlayerRanking & { filter: ScoreFilter } {
  const summaries = useFocusedSummaries();
  const players = usePlayerStore((state) => state.players);
  const loadStatus = useSwingStore((state) => state.loadStatus);
  const hasHistory = loadStatus === 'ready' || loadStatus === 'partial';
  const todayIndex = useTodayIndex();

  return useMemo(() => {
    const filter = createScoreFilter(sportId, range, todayIndex);
    const playerIds = players.map(({ id }) => id);
    return { ...rankPlayers(hasHistory ? summaries : [], playerIds, filter), filter };
  }, [hasHistory, summaries, players, sportId, range, todayIndex]);
}
