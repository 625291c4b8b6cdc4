import { max } from 'd3-array';
import clamp from 'lodash/clamp';

import type { SwingSummary } from '../models/swing';
import type { Workout, WorkoutPlan, WorkoutRest } from '../models/workout';

export const REST_EXTENSION_MS = 15_000;

type SetMember = Pick<SwingSummary, 'set'>;

export type WorkoutEvent =
  /** `swings` are all the stored swings of the session, so a repeated event changes nothing. */
  | { type: 'swingsChanged'; swings: readonly SetMember[] }
  | { type: 'timerFired' | 'skipRest' | 'extendRest' | 'pause' | 'resume' };

export function createWorkout(plan: WorkoutPlan): Workout {
  return { plan, status: 'active', setIndex: 0, rest: null };
}

export function countSetSwings(swings: readonly SetMember[], setIndex: number): number {
  return swings.filter(({ set }) => set?.index === setIndex).length;
}

/** A clock that is set back cannot raise the result above `remainingMs`. */
export function getRemainingRestMs(
  { remainingMs, runningSinceMs }: WorkoutRest,
  nowMs: number,
): number {
  const elapsedMs = runningSinceMs === null ? 0 : nowMs - runningSinceMs;
  return clamp(remainingMs - elapsedMs, 0, remainingMs);
}

export function endWorkoutEarly(workout: Workout): Workout {
  return workout.status === 'active' ? { ...workout, status: 'endedEarly', rest: null } : workout;
}

/** Only the latest set with swings can be incomplete: a deletion reopens no set before it. */
function countFinishedSets({ sets }: WorkoutPlan, swings: readonly SetMember[]): number {
  const latestIndex = max(swings, ({ set }) => set?.index) ?? 0;
  const isFinished = countSetSwings(swings, latestIndex) >= sets[latestIndex].swingCount;
  return isFinished ? latestIndex + 1 : latestIndex;
}

function applySwings(workout: Workout, swings: readonly SetMember[], nowMs: number): Workout {
  const { sets } = workout.plan;
  const setIndex = countFinishedSets(workout.plan, swings);
  if (setIndex === sets.length) return { ...workout, status: 'completed', setIndex, rest: null };

  const isSetInProgress = setIndex < workout.setIndex || countSetSwings(swings, setIndex) > 0;
  if (isSetInProgress) return { ...workout, setIndex, rest: null };
  if (setIndex === workout.setIndex) return workout;

  const { restMs } = sets[setIndex - 1];
  return {
    ...workout,
    setIndex,
    rest: { durationMs: restMs, remainingMs: restMs, runningSinceMs: nowMs },
  };
}

function reduceRest(
  rest: WorkoutRest,
  eventType: Exclude<WorkoutEvent['type'], 'swingsChanged'>,
  nowMs: number,
): WorkoutRest | null {
  const remainingMs = getRemainingRestMs(rest, nowMs);

  switch (eventType) {
    case 'skipRest':
      return null;
    case 'extendRest':
      return {
        ...rest,
        durationMs: rest.durationMs + REST_EXTENSION_MS,
        remainingMs: rest.remainingMs + REST_EXTENSION_MS,
      };
    case 'pause':
      return remainingMs === 0 ? null : { ...rest, remainingMs, runningSinceMs: null };
    case 'resume':
    case 'timerFired':
      return remainingMs === 0 ? null : { ...rest, remainingMs, runningSinceMs: nowMs };
  }
}

/** Returns the state after `event`, which happens at the Unix time `nowMs`. */
export function reduceWorkout(workout: Workout, event: WorkoutEvent, nowMs: number): Workout {
  if (workout.status !== 'active') return workout;
  if (event.type === 'swingsChanged') return applySwings(workout, event.swings, nowMs);
  return { ...workout, rest: workout.rest && reduceRest(workout.rest, event.type, nowMs) };
}
