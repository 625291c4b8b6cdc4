import { useMemo } from 'react';

import { computeSessionStats, type SessionStats } from '@/logic/stats/sessionStats';

import { useFocusedSummaries } from './useFocusedSummaries';

/** Returns null for no session, and for a session without swings. */
export function useSessionStats(sessionId: string | null): SessionStats | null {
  const summaries = useFocusedSummaries();

  return useMemo(
    () => (sessionId === null ? null : computeSessionStats(summaries, sessionId)),
    [summaries, sessionId],
  );
}
