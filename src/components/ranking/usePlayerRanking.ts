import { useMemo } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useIsHistoryAvailable } from '@/hooks/useIsHistoryAvailable';
import { useRosterIds } from '@/hooks/usePlayer';
import type { SportAndRange } from '@/hooks/useSportAndRangeParams';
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
  const playerIds = useRosterIds();
  const isHistoryAvailable = useIsHistoryAvailable();
  const todayIndex = useTodayIndex();

  return useMemo(() => {
    const filter = createScoreFilter(sportId, range, todayIndex);
    return { ...rankPlayers(isHistoryAvailable ? summaries : [], playerIds, filter), filter };
  }, [isHistoryAvailable, summaries, playerIds, sportId, range, todayIndex]);
}
