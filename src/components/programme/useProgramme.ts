// Every hook here concerns the programme of the selected player and sport.
import { useMemo } from 'react';

import { useTodayIndex } from '@/hooks/useClock';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useSessionStore } from '@/hooks/useStores';
import {
  computeProgrammeProgress,
  type ProgrammeProgress,
} from '@/logic/programme/programmeProgress';

/** Returns undefined if no programme has been started. */
export function useProgrammeId(): string | undefined {
  const sportId = useSelectedSport();
  return useSelectedPlayer().programmeIds[sportId];
}

/** Returns null if no programme has been started. */
export function useProgrammeProgress(): ProgrammeProgress | null {
  const programmeId = useProgrammeId();
  const sportId = useSelectedSport();
  const sportSwings = useSportSwings(sportId);
  const sessionsById = useSessionStore((state) => state.sessionsById);
  const todayIndex = useTodayIndex();

  return useMemo(
    () =>
      programmeId === undefined
        ? null
        : computeProgrammeProgress({ programmeId, sportId, sportSwings, sessionsById, todayIndex }),
    [programmeId, sportId, sportSwings, sessionsById, todayIndex],
  );
}
