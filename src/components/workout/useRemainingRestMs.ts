import { useSyncExternalStore } from 'react';

import type { WorkoutRest } from '@/logic/models/workout';
import { MS_PER_S } from '@/logic/motion/physics';
import { getRemainingRestMs } from '@/logic/workouts/workoutMachine';

/** Short enough that every second of the countdown looks equally long. */
const POLL_INTERVAL_MS = 100;

function subscribeToClock(onChange: () => void): () => void {
  const pollTimer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(pollTimer);
}

/** Rounds up to a whole second, so that the caller renders once a second. */
export function useRemainingRestMs(rest: WorkoutRest): number {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.ceil(getRemainingRestMs(rest, Date.now()) / MS_PER_S) * MS_PER_S,
  );
}
