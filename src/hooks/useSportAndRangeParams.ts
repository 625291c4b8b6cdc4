import { useLocalSearchParams } from 'expo-router';

import { SPORT_IDS, type SportId } from '@/logic/models/sport';
import { PROGRESS_RANGES, type ProgressRange } from '@/logic/stats/progress';

export interface SportAndRange {
  sportId: SportId;
  range: ProgressRange;
}

/** Returns the route's `sportId` and `range` parameters. An invalid one is undefined. */
export function useSportAndRangeParams(): Partial<SportAndRange> {
  const params = useLocalSearchParams();
  return {
    sportId: SPORT_IDS.find((sportId) => sportId === params.sportId),
    range: PROGRESS_RANGES.find((range) => range === params.range),
  };
}
