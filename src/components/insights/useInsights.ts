import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSwingStore } from '@/hooks/useStores';
import type { Insight } from '@/logic/insights/insight';
import { findInsights } from '@/logic/insights/sessionInsights';
import { sampleSpeedSourceSwings } from '@/logic/insights/speedSourceRule';
import type { Swing, SwingSummary } from '@/logic/models/swing';
import type { SessionStats } from '@/logic/stats/sessionStats';

/** Omits the sampled swings that have not been read yet, or could not be read. */
function useSampledSwings(sessionSwings: readonly SwingSummary[]): Swing[] {
  const { reportError } = useServices();
  const readSwings = useSwingStore((state) => state.readSwings);
  const [loadedSwings, setLoadedSwings] = useState<readonly Swing[]>([]);
  const swingIds = useMemo(
    () => sampleSpeedSourceSwings(sessionSwings).map(({ id }) => id),
    [sessionSwings],
  );

  useEffect(() => {
    if (swingIds.length === 0) return;
    // The repository reads in order, so an earlier result cannot replace a later one.
    readSwings(swingIds).then(({ swings }) => setLoadedSwings(swings), reportError);
  }, [readSwings, reportError, swingIds]);

  return useMemo(
    () => loadedSwings.filter(({ id }) => swingIds.includes(id)),
    [loadedSwings, swingIds],
  );
}

export function useInsights({ swings: sessionSwings, sportId, playerId }: SessionStats): Insight[] {
  const sportSwings = useSportSwings(sportId, playerId);
  const speedSplits = useSampledSwings(sessionSwings);

  return useMemo(
    () => findInsights({ sessionSwings, sportSwings, speedSplits }),
    [sessionSwings, sportSwings, speedSplits],
  );
}
