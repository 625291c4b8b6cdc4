import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useMeasuredSelection } from '@/hooks/useMeasuredSelection';
import { useContestStore, useMeasurementStore, useWorkoutStore } from '@/hooks/useStores';

import type { DevEnvironment } from './devEnvironment';
import { drawWorkoutStroke } from './workoutStrokes';

/** Longer than a simulated swing, with time to read its result. */
const SWING_INTERVAL_MS = 4500;

/** Plays swings while the phone measures, and follows a workout's sets and a contest's turns. */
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
  const handedness = useMeasuredSelection().player.handed;
  const workout = useWorkoutStore((state) => state.activeWorkout?.workout);
  const isBetweenTurns = useContestStore(
    ({ activeContest, phase }) => activeContest !== null && phase !== 'measuring',
  );

  useEffect(() => {
    if (!isEnabled || sportId === null || workout?.rest || isBetweenTurns) return;
    const swingOptions = { sportId, handedness };

    function playSwingIfIdle(): void {
      if (fakeMotionSource.isPlaying()) return;
      if (workout) {
        motionPlayer.playSwing(drawWorkoutStroke(workout, { ...swingOptions, seed: Date.now() }));
      } else {
        motionPlayer.playRandomSwing(swingOptions);
      }
    }

    playSwingIfIdle();
    const timer = setInterval(playSwingIfIdle, SWING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled, sportId, handedness, workout, isBetweenTurns, fakeMotionSource, motionPlayer]);
}
