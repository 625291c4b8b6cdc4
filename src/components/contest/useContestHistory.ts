import { useMemo } from 'react';

import { useFocusedSummaries } from '@/hooks/useFocusedSummaries';
import { useRosterIds } from '@/hooks/usePlayer';
import { useContestStore, useSessionStore } from '@/hooks/useStores';
import {
  computeContestResult,
  type ContestHistory,
  type ContestResult,
} from '@/logic/contests/contestResult';
import type { ScoringMethod } from '@/logic/models/contest';

export function useContestHistory(): ContestHistory {
  const summaries = useFocusedSummaries();
  const sessionsById = useSessionStore((state) => state.sessionsById);
  const contestsById = useContestStore((state) => state.contestsById);

  return useMemo(
    () => ({ summaries, sessionsById, contestsById }),
    [summaries, sessionsById, contestsById],
  );
}

/** Returns undefined for an unknown `contestId`. `scoring` defaults to that of the contest. */
export function useContestResult(
  contestId: string,
  scoring?: ScoringMethod,
): ContestResult | undefined {
  const history = useContestHistory();
  const rosterIds = useRosterIds();

  return useMemo(() => {
    const contest = history.contestsById.get(contestId);
    if (!contest) return undefined;
    return computeContestResult(
      { ...contest, scoring: scoring ?? contest.scoring },
      history,
      rosterIds,
    );
  }, [contestId, scoring, history, rosterIds]);
}
