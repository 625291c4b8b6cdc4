import { useMemo } from 'react';

import type { SportId } from '@/logic/models/sport';
import type { SwingSummary } from '@/logic/models/swing';

import { useFocusedSummaries } from './useFocusedSummaries';

/** Returns the swings of `sportId`, or of every sport for null, in ascending `startedAtMs`. */
export function useSportSwings(sportId: SportId | null): readonly SwingSummary[] {
  const summaries = useFocusedSummaries();

  return useMemo(
    () => (sportId === null ? summaries : summaries.filter((swing) => swing.sportId === sportId)),
    [summaries, sportId],
  );
}
