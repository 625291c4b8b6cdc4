import type { SetKind, SwingSummary } from '../models/swing';
import type { WorkoutPlan } from '../models/workout';
import { computeGroupStats, type GroupStats } from '../stats/speedStats';

export interface SetResult extends GroupStats {
  setIndex: number;
  /** Counts from the session's first swing. */
  firstSwingIndex: number;
}

const SET_KINDS_BY_SIDE = { usualSide: 'regular', otherSide: 'nonDominant' } satisfies Record<
  string,
  SetKind
>;

interface SideResult extends GroupStats {
  side: keyof typeof SET_KINDS_BY_SIDE;
}

/** `swings` are those of the workout's session, oldest first. Omits a set without swings. */
export function computeSetResults(
  { sets }: WorkoutPlan,
  swings: readonly SwingSummary[],
): SetResult[] {
  return sets.flatMap((_set, setIndex) => {
    const setSwings = swings.filter(({ set }) => set?.index === setIndex);
    if (setSwings.length === 0) return [];
    return {
      ...computeGroupStats(setSwings),
      setIndex,
      firstSwingIndex: swings.indexOf(setSwings[0]),
    };
  });
}

/** Returns the usual and the other side, without the warm-up. Empty unless both have swings. */
export function computeSideResults(swings: readonly SwingSummary[]): SideResult[] {
  const results = (['usualSide', 'otherSide'] as const).map((side) => ({
    ...computeGroupStats(swings.filter(({ set }) => set?.kind === SET_KINDS_BY_SIDE[side])),
    side,
  }));
  return results.every(({ swingCount }) => swingCount > 0) ? results : [];
}
