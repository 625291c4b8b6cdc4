// The stored item takes precedence over an imported one with the same id, which only adds what it
// lacks. Nothing that is imported continues to run.
import union from 'lodash/union';

import { endContestEarly } from '../contests/contestMachine';
import type { Contest } from '../models/contest';
import { interruptIfMeasuring, type Session } from '../models/session';
import type { Swing } from '../models/swing';
import type { Workout } from '../models/workout';
import { endWorkoutEarly } from '../workouts/workoutMachine';

/** Returns `stored` itself if `imported` adds nothing. */
export function mergeSwing(stored: Swing | undefined, imported: Swing): Swing {
  if (!stored) return imported;
  const isNoteAdded = stored.note === null && imported.note !== null;
  return isNoteAdded ? { ...stored, note: imported.note } : stored;
}

/** `stored` can come from an earlier backup, which was made during the workout. */
function mergeWorkout(stored?: Workout, imported?: Workout): Workout | undefined {
  if (!imported) return stored;
  const isBehind =
    !stored || (stored.status === 'endedEarly' && stored.setIndex < imported.setIndex);
  return isBehind ? endWorkoutEarly(imported) : stored;
}

export function mergeSession(stored: Session | undefined, imported: Session): Session {
  return {
    ...(stored ?? interruptIfMeasuring(imported)),
    title: stored?.title ?? imported.title,
    workout: mergeWorkout(stored?.workout, imported.workout),
  };
}

export function mergeContest(stored: Contest | undefined, imported: Contest): Contest {
  if (!stored) return endContestEarly(imported);
  if (stored.status === 'active') return stored;
  return {
    ...stored,
    status: imported.status === 'completed' ? 'completed' : stored.status,
    discardedSwingIds: union(stored.discardedSwingIds, imported.discardedSwingIds),
  };
}
