import { range, sum } from 'd3-array';

import type { SportId } from '../models/sport';
import type { WorkoutKind, WorkoutPlan, WorkoutSet, WorkoutVolume } from '../models/workout';
import { MS_PER_MINUTE } from '../timeUnits';

/** A heavier swing gets shorter sets and longer rests, so that every swing is at full effort. */
export const SPEED_SET_VOLUMES: Record<SportId, WorkoutVolume> = {
  tennis: { setCount: 4, swingCount: 5, restMs: 45_000 },
  badminton: { setCount: 4, swingCount: 6, restMs: 45_000 },
  tableTennis: { setCount: 4, swingCount: 8, restMs: 30_000 },
  baseball: { setCount: 5, swingCount: 4, restMs: 60_000 },
  golf: { setCount: 5, swingCount: 3, restMs: 60_000 },
};

/** The assumed time from one swing to the next, including the return to the stance. */
const SWING_INTERVALS_MS: Record<SportId, number> = {
  tennis: 8000,
  badminton: 6000,
  tableTennis: 5000,
  baseball: 12_000,
  golf: 15_000,
};

/** A two-handed swing can be mirrored without a change of technique. */
const TWO_SIDED_SPORT_IDS: readonly SportId[] = ['baseball', 'golf'];

const SPEED_TEST_SWING_COUNT = 5;
const WARM_UP_SET: WorkoutSet = { kind: 'warmUp', swingCount: 5, restMs: 30_000 };
const CONSISTENCY_SWING_COUNT = 10;

export const DEFAULT_CUSTOM_VOLUME: WorkoutVolume = { setCount: 3, swingCount: 5, restMs: 45_000 };

export const CUSTOM_VOLUME_RANGES = {
  setCount: { min: 1, max: 10, step: 1 },
  swingCount: { min: 1, max: 20, step: 1 },
  restMs: { min: 15_000, max: 300_000, step: 15_000 },
} as const;

function createSets(
  { setCount, swingCount, restMs }: WorkoutVolume,
  isAlternating: boolean,
): WorkoutSet[] {
  return range(setCount).map((setIndex) => ({
    kind: isAlternating && setIndex % 2 === 1 ? 'nonDominant' : 'regular',
    swingCount,
    restMs,
  }));
}

export function createSpeedTestPlan(): WorkoutPlan {
  return {
    kind: 'speedTest',
    sets: [WARM_UP_SET, { kind: 'regular', swingCount: SPEED_TEST_SWING_COUNT, restMs: 0 }],
  };
}

/** In golf and baseball, every second set is on the non-dominant side. */
export function createSpeedSetsPlan(
  sportId: SportId,
  volume: WorkoutVolume = SPEED_SET_VOLUMES[sportId],
): WorkoutPlan {
  return { kind: 'speedSets', sets: createSets(volume, TWO_SIDED_SPORT_IDS.includes(sportId)) };
}

export function createConsistencyPlan(): WorkoutPlan {
  return {
    kind: 'consistency',
    sets: [{ kind: 'regular', swingCount: CONSISTENCY_SWING_COUNT, restMs: 0 }],
  };
}

/** `customVolume` applies only to the kind `custom`. */
export function createWorkoutPlan(
  kind: WorkoutKind,
  sportId: SportId,
  customVolume: WorkoutVolume = DEFAULT_CUSTOM_VOLUME,
): WorkoutPlan {
  switch (kind) {
    case 'speedTest':
      return createSpeedTestPlan();
    case 'speedSets':
      return createSpeedSetsPlan(sportId);
    case 'consistency':
      return createConsistencyPlan();
    case 'custom':
      return { kind, sets: createSets(customVolume, false) };
  }
}

export function hasBothSides({ sets }: WorkoutPlan): boolean {
  return sets.some(({ kind }) => kind === 'nonDominant');
}

export function countPlannedSwings({ sets }: WorkoutPlan): number {
  return sum(sets, (set) => set.swingCount);
}

export function estimateWorkoutMinutes(plan: WorkoutPlan, sportId: SportId): number {
  const restMs = sum(plan.sets.slice(0, -1), (set) => set.restMs);
  const swingMs = countPlannedSwings(plan) * SWING_INTERVALS_MS[sportId];
  return Math.ceil((restMs + swingMs) / MS_PER_MINUTE);
}

/** What the player is asked to do in a set. */
export type SetInstruction = 'warmUp' | 'usualSide' | 'otherSide' | 'fullEffort' | 'steadySpeed';

export function getSetInstruction(plan: WorkoutPlan, setIndex: number): SetInstruction {
  const { kind } = plan.sets[setIndex];
  if (kind === 'warmUp') return 'warmUp';
  if (kind === 'nonDominant') return 'otherSide';
  if (hasBothSides(plan)) return 'usualSide';
  return plan.kind === 'consistency' ? 'steadySpeed' : 'fullEffort';
}

/** Returns true if the set at `setIndex` is on another side than the set before it. */
export function isSideChange({ sets }: WorkoutPlan, setIndex: number): boolean {
  return (sets[setIndex].kind === 'nonDominant') !== (sets[setIndex - 1]?.kind === 'nonDominant');
}
