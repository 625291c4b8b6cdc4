import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useMeasurementStore } from '@/hooks/useStores';

import type { DevEnvironment } from './devEnvironment';

/** Longer than a simulated swing, with time to read its result. */
const SWING_INTERVAL_MS = 4500;

/** Plays swings of the selected sport while the phone measures. Calibration gets a still phone. */
export function useAutoplay({
  optionsStore,
  fakeMotionSource,
  motionPlayer,
}: DevEnvironment): void {
  const isEnabled = useStore(
    optionsStore,
    (options) => options.isSimulated && options.isAutoplayEnabled,
  );
  const sportId = useMeasurementStore(({ session }) =>
    session?.state === 'measuring' ? session.sportId : null,
  );
  const handedness = useSelectedPlayer().handed;

  useEffect(() => {
    if (!isEnabled || sportId === null) return;
    const swingOptions = { sportId, handedness };

    function playSwingIfIdle(): void {
      if (!fakeMotionSource.isPlaying()) motionPlayer.playRandomSwing(swingOptions);
    }

    playSwingIfIdle();
    const timer = setInterval(playSwingIfIdle, SWING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, sportId, handedness, fakeMotionSource, motionPlayer]);
}
