import { range } from 'd3-array';

import type { SportId } from '../models/sport';
import type { WorkoutPlan } from '../models/workout';
import {
  createSpeedSetsPlan,
  createSpeedTestPlan,
  SPEED_SET_VOLUMES,
} from '../workouts/workoutPlans';

/** For each week, the number of sets relative to the sport's ordinary speed sets. */
const SET_COUNT_OFFSETS = [-1, -1, 0, 0, 1, 1];

export const WEEK_COUNT = SET_COUNT_OFFSETS.length;
export const WORKOUTS_PER_WEEK = 3;
export const PROGRAMME_WORKOUT_COUNT = WEEK_COUNT * WORKOUTS_PER_WEEK;

export const TEST_NAMES = ['first', 'middle', 'final'] as const;
export type TestName = (typeof TEST_NAMES)[number];

export const TEST_WORKOUT_INDEXES: Record<TestName, number> = {
  first: 0,
  middle: PROGRAMME_WORKOUT_COUNT / 2 - 1,
  final: PROGRAMME_WORKOUT_COUNT - 1,
};

/** Both numbers count from 1, and `workoutNumber` counts within the week. */
export function getWorkoutPosition(workoutIndex: number): {
  weekNumber: number;
  workoutNumber: number;
} {
  return {
    weekNumber: Math.floor(workoutIndex / WORKOUTS_PER_WEEK) + 1,
    workoutNumber: (workoutIndex % WORKOUTS_PER_WEEK) + 1,
  };
}

/** Returns the workouts of the Speed builder in order. */
export function createProgrammePlans(sportId: SportId): WorkoutPlan[] {
  const volume = SPEED_SET_VOLUMES[sportId];
  return range(PROGRAMME_WORKOUT_COUNT).map((workoutIndex) => {
    if (Object.values(TEST_WORKOUT_INDEXES).includes(workoutIndex)) return createSpeedTestPlan();
    const { weekNumber } = getWorkoutPosition(workoutIndex);
    const setCount = volume.setCount + SET_COUNT_OFFSETS[weekNumber - 1];
    return createSpeedSetsPlan(sportId, { ...volume, setCount });
  });
}
