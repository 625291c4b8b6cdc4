import { useIsFocused } from 'expo-router';

import type { SpeedUnit } from '@/logic/models/settings';
import { convertFromKmh } from '@/logic/speedUnits';
import { selectStrokeSpeedKmh, type SpeedPoint } from '@/store/liveSpeed/liveSpeedStore';

import { useCurrentSession } from './useCurrentSession';
import { useLiveSpeedStore, useSwingStore } from './useStores';

const NO_POINTS: readonly SpeedPoint[] = [];

/** Returns the max speed of the current session's last swing. */
export function useHeldSpeedKmh(): number | null {
  const sessionId = useCurrentSession()?.id;
  return useSwingStore(
    ({ summaries }) =>
      summaries.findLast((swing) => swing.sessionId === sessionId)?.maxSpeedKmh ?? null,
  );
}

/** Returns the held or live speed as a whole number in `unit`. It is 0 on a hidden screen. */
export function useLiveReading(unit: SpeedUnit): number {
  const isFocused = useIsFocused();
  const heldSpeedKmh = useHeldSpeedKmh();

  return useLiveSpeedStore((state) => {
    const speedKmh = selectStrokeSpeedKmh(state) ?? heldSpeedKmh ?? 0;
    return isFocused ? Math.round(convertFromKmh(speedKmh, unit)) : 0;
  });
}

/** Returns the points of the live chart. There are none on a hidden screen. */
export function useLivePoints(): readonly SpeedPoint[] {
  const isFocused = useIsFocused();
  return useLiveSpeedStore((state) => (isFocused ? state.points : NO_POINTS));
}
