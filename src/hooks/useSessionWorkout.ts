import type { Workout } from '@/logic/models/workout';

import { useSessionStore } from './useStores';

/** Returns undefined unless the session is a workout. */
export function useSessionWorkout(sessionId: string): Workout | undefined {
  return useSessionStore((state) => state.sessionsById.get(sessionId)?.workout);
}
