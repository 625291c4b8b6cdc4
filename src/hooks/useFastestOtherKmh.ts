import { useMemo } from 'react';

import type { SportId } from '@/logic/models/sport';
import { findFastestSwing } from '@/logic/stats/records';

import { useSportSwings } from './useSportSwings';

/**
 * Returns a player's best max speed in `sportId` without the swing `swingId`, which is the baseline
 * of a record's margin. `playerId` defaults to the selected player.
 */
export function useFastestOtherKmh(
  swingId: string,
  sportId: SportId,
  playerId?: string,
): number | undefined {
  const swings = useSportSwings(sportId, playerId);

  return useMemo(
    () => findFastestSwing(swings.filter(({ id }) => id !== swingId))?.maxSpeedKmh,
    [swings, swingId],
  );
}
