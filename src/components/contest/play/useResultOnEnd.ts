import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useContestStore, useStores } from '@/hooks/useStores';

import { openNewContestResult } from '../navigation';

/** Opens the result of a contest that has ended, as soon as the calling screen is focused. */
export function useResultOnEnd(): void {
  const isFocused = useIsFocused();
  const { contestStore, measurementStore } = useStores();
  const activeContestId = useContestStore((state) => state.activeContest?.id);
  const lastContestIdRef = useRef(activeContestId);

  useEffect(() => {
    if (activeContestId === undefined && !isFocused) return;
    const lastContestId = lastContestIdRef.current;
    lastContestIdRef.current = activeContestId;
    if (activeContestId !== undefined || lastContestId === undefined) return;

    // The end of a contest clears the session, so a session here is one that has replaced it.
    const isSuperseded = measurementStore.getState().session !== null;
    if (!isSuperseded && contestStore.getState().contestsById.has(lastContestId)) {
      openNewContestResult(lastContestId);
    }
  }, [activeContestId, isFocused, contestStore, measurementStore]);
}
