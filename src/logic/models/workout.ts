import type { SetKind } from './swing';

/** In display order. */
export const WORKOUT_KINDS = ['speedTest', 'speedSets', 'consistency', 'custom'] as const;
export type WorkoutKind = (typeof WORKOUT_KINDS)[number];

export interface WorkoutSet {
  kind: SetKind;
  swingCount: number;
  /** The rest after this set. That of the last set is ignored. */
  restMs: number;
}

/** The size of a workout whose sets are all equally long. */
export interface WorkoutVolume extends Omit<WorkoutSet, 'kind'> {
  setCount: number;
}

/** The position of a workout in a programme. */
interface ProgrammeReference {
  id: string;
  workoutIndex: number;
}

export interface WorkoutPlan {
  kind: WorkoutKind;
  /** Never empty. */
  sets: WorkoutSet[];
  programme?: ProgrammeReference;
}

export interface WorkoutRest {
  /** Includes the extensions. */
  durationMs: number;
  /** The time left at `runningSinceMs`, or while paused. */
  remainingMs: number;
  /** Unix time. Null while the workout is paused. */
  runningSinceMs: number | null;
}

/** The state of a workout. It has no swing count, which is derived from the stored swings. */
export interface Workout {
  plan: WorkoutPlan;
  status: 'active' | 'completed' | 'endedEarly';
  /** The set in progress, or the one that follows `rest`. Equals the number of finished sets. */
  setIndex: number;
  rest: WorkoutRest | null;
}
