import { useEffect } from 'react';
import { useStore } from 'zustand';

import { selectStrokeSpeedKmh, type LiveSpeedStore } from '@/store/liveSpeed/liveSpeedStore';

interface StrokeSpeedOptions {
  liveSpeedStore: LiveSpeedStore;
  /** The max speed of the session's last swing. A new value ends the stroke. */
  lastSpeedKmh: number | null;
  /** Keeps a hidden screen from rendering for each speed. */
  isPaused?: boolean;
}

/** Returns the live speed from a stroke's start until its result, and null at any other time. */
export function useStrokeSpeedKmh({
  liveSpeedStore,
  lastSpeedKmh,
  isPaused,
}: StrokeSpeedOptions): number | null {
  useEffect(() => {
    if (lastSpeedKmh !== null) liveSpeedStore.getState().markResult();
  }, [liveSpeedStore, lastSpeedKmh]);

  return useStore(liveSpeedStore, (state) => (isPaused ? null : selectStrokeSpeedKmh(state)));
}
