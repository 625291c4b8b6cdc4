import { useEffect } from 'react';
import { useStore } from 'zustand';

import { selectStrokeSpeedKmh, type LiveSpeedStore } from '@/store/liveSpeed/liveSpeedStore';

interface StrokeSpeedOptions {
  liveSpeedStore: LiveSpeedStore;
  /** The id of the session's last swing. A new id ends the stroke. */
  lastSwingId: string | undefined;
  /** Keeps a hidden screen from rendering for each speed. */
  isPaused?: boolean;
}

/** Returns the live speed from a stroke's start until its result, and null at any other time. */
export function useStrokeSpeedKmh({
  liveSpeedStore,
  lastSwingId,
  isPaused,
}: StrokeSpeedOptions): number | null {
  useEffect(() => {
    if (lastSwingId !== undefined) liveSpeedStore.getState().markResult();
  }, [liveSpeedStore, lastSwingId]);

  return useStore(liveSpeedStore, (state) => (isPaused ? null : selectStrokeSpeedKmh(state)));
}
