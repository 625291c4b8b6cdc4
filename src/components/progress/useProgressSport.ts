import { usePathname } from 'expo-router';
import { useState } from 'react';

import { useSelectedSport } from '@/hooks/useSelectedSport';
import type { SportId } from '@/logic/models/sport';

const MEASURE_PATHNAME = '/';

interface SportOverride {
  sportId: SportId;
  /** The sport of Measure when the override was set. The watch can change it on any screen. */
  measuredSportId: SportId;
}

/**
 * Returns the sport of Measure, and a function that overrides it until the user opens Measure or
 * its sport changes.
 */
export function useProgressSport(): [SportId, (sportId: SportId) => void] {
  const measuredSportId = useSelectedSport();
  const isMeasureOpen = usePathname() === MEASURE_PATHNAME;
  const [override, setOverride] = useState<SportOverride | null>(null);
  if (override && (isMeasureOpen || override.measuredSportId !== measuredSportId)) {
    setOverride(null);
  }

  return [
    override?.sportId ?? measuredSportId,
    (sportId) => setOverride({ sportId, measuredSportId }),
  ];
}
