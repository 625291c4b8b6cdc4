import { useIsFocused } from 'expo-router';

import type { SpeedUnit } from '@/logic/models/settings';
import { convertFromKmh } from '@/logic/speedUnits';
import type { SpeedPoint } from '@/store/liveSpeed/liveSpeedStore';

import { useLiveSpeedStore } from './useStores';

const NO_POINTS: readonly SpeedPoint[] = [];

/** Returns the held or live speed as a whole number in `unit`. It is 0 on a hidden screen. */
export function useLiveReading(unit: SpeedUnit): number {
  const isFocused = useIsFocused();

  return useLiveSpeedStore(({ heldSpeedKmh, points }) => {
    const speedKmh = heldSpeedKmh ?? points.at(-1)?.speedKmh ?? 0;
    return isFocused ? Math.round(convertFromKmh(speedKmh, unit)) : 0;
  });
}

/** Returns the points of the live chart. There are none on a hidden screen. */
export function useLivePoints(): readonly SpeedPoint[] {
  const isFocused = useIsFocused();
  return useLiveSpeedStore((state) => (isFocused ? state.points : NO_POINTS));
}
